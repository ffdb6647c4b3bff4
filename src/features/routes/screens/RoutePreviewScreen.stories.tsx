import type { Meta, StoryObj } from '@storybook/react-native';
import Navigation from 'lucide-react-native/icons/navigation';
import Share2 from 'lucide-react-native/icons/share-2';
import recordings from '../../../../test/fixtures/sampleTownPlans.json';
import type { Route, RoutePlan, RouteRequest } from '../../../api';
import { Advisory, Button, IconButton } from '../../../components/ui';
import { createRouteChoices } from '../candidates';
import { MissingRouteView } from '../components/MissingRoute.view';
import { RoutePreviewView } from './RoutePreviewScreen.view';

const NOW_MS = Date.parse('2026-07-15T13:00:00Z');
const ignoreEvent = () => {};

/** Reads a response of the dev server, so that the route follows the sample town's streets. */
function getRouteArgs(
  name: keyof typeof recordings,
  getChanges: (plan: RoutePlan) => Partial<RoutePlan> = () => ({}),
) {
  const { request, plan } = recordings[name] as {
    request: RouteRequest;
    plan: RoutePlan;
  };
  const choices = createRouteChoices(
    request,
    { ...plan, ...getChanges(plan) },
    null,
  );
  return { choices, selected: choices.candidates[0] };
}

function removeElevation(route: Route): Route {
  return {
    ...route,
    maxGradePct: null,
    elevationProfile: [],
    segments: route.segments.map(segment => ({
      ...segment,
      gradePct: null,
      isOverGradeCap: false,
    })),
  };
}

const meta = {
  title: 'Routes/Preview',
  component: RoutePreviewView,
  args: {
    ...getRouteArgs('summer'),
    freshness: { status: 'current' },
    isRepeat: false,
    isSaved: false,
    isExpanded: false,
    units: 'metric',
    nowMs: NOW_MS,
    startAction: <Button icon={Navigation} label="Start" />,
    shareAction: (
      <IconButton variant="square" icon={Share2} label="Share with watchers" />
    ),
    onBack: ignoreEvent,
    onSelect: ignoreEvent,
    onToggleSaved: ignoreEvent,
    onExpandedChange: ignoreEvent,
    onEditDeparture: ignoreEvent,
    onRetry: ignoreEvent,
    onUpdate: ignoreEvent,
  },
} satisfies Meta<typeof RoutePreviewView>;

export default meta;
type Story = StoryObj<typeof meta>;

const detour = getRouteArgs('strollerDetour');
const repeat = {
  ...getRouteArgs('summer', plan => ({
    routes: plan.routes.slice(0, 1),
    shortestRoute: undefined,
    weatherHours: [],
  })),
  isRepeat: true,
  isSaved: true,
};
const storedAtMs = Date.parse('2026-07-12T08:30:00Z');

export const Summer: Story = {};
export const SummerDetails: Story = { args: { isExpanded: true } };
export const Winter: Story = { args: getRouteArgs('winter') };
export const AfterDark: Story = { args: getRouteArgs('night') };
export const LoopInImperialUnits: Story = {
  args: { ...getRouteArgs('loop'), units: 'imperial' },
};
export const ShadeGeometryOnly: Story = {
  args: getRouteArgs('summer', () => ({
    notices: ['shade_geometry_only'],
    weatherHours: [],
  })),
};
export const StaleForecast: Story = {
  args: getRouteArgs('summer', () => ({ notices: ['weather_stale'] })),
};
export const StrollerFlagged: Story = { args: getRouteArgs('strollerFlagged') };
export const StrollerFlaggedDetails: Story = {
  args: { ...getRouteArgs('strollerFlagged'), isExpanded: true },
};
export const StrollerLongDetour: Story = { args: detour };
export const StrollerFlaggedShortest: Story = {
  args: {
    ...detour,
    selected: detour.choices.flaggedShortest ?? detour.selected,
  },
};
export const SeniorSteps: Story = { args: getRouteArgs('seniorSteps') };
export const SlopesUnknown: Story = {
  args: {
    ...getRouteArgs('strollerFlagged', plan => ({
      routes: [removeElevation(plan.routes[0])],
      shortestRoute: undefined,
      notices: ['grades_unknown'],
    })),
    isExpanded: true,
  },
};
export const SeveralAdvisories: Story = {
  args: {
    ...getRouteArgs('strollerFlagged', ({ notices }) => ({
      notices: [...notices, 'weather_stale'],
    })),
    advisories: (
      <Advisory
        title="This heat may be too much"
        message="Strain may be high after about 22 min. Try a shorter route or another hour."
      />
    ),
  },
};
export const Outdated: Story = { args: { freshness: { status: 'outdated' } } };
export const MissingRoute: Story = {
  render: () => <MissingRouteView onBack={ignoreEvent} />,
};
export const RepeatWithNewSteps: Story = {
  args: {
    ...getRouteArgs('strollerDetour', plan => ({
      routes: plan.routes.slice(0, 1),
      shortestRoute: undefined,
    })),
    isRepeat: true,
    freshness: { status: 'stored', storedAtMs, cause: 'steps' },
  },
};
export const RepeatUpdating: Story = {
  args: { ...repeat, freshness: { status: 'updating' } },
};
export const RepeatOffline: Story = {
  args: {
    ...repeat,
    freshness: { status: 'stored', storedAtMs, cause: 'unreachable' },
  },
};
export const RepeatMapChanged: Story = {
  args: {
    ...repeat,
    freshness: { status: 'stored', storedAtMs, cause: 'changed' },
  },
};
