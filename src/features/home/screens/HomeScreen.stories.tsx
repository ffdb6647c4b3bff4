import type { Meta, StoryObj } from '@storybook/react-native';
import {
  HISTORY_NOW_MS,
  SAMPLE_ROUTES,
  SAMPLE_WALKS,
} from '../../../../test/fixtures/history';
import {
  buildHourPlan,
  THREE_HOURS_AGO,
} from '../../../../test/fixtures/hourPlan';
import type { Services } from '../../../services';
import { getHistoryStore } from '../../walk';
import { HomeView } from './HomeScreen.view';

const [planned] = SAMPLE_ROUTES;

const meta = {
  title: 'Home/Home',
  component: HomeView,
  parameters: {
    tab: 'Home',
    prepareServices: (services: Services) =>
      getHistoryStore(services).getState().saveWalk(SAMPLE_WALKS[0]),
  },
  args: {
    hourPlan: { status: 'ready', plan: buildHourPlan() },
    favourite: { planned, isCurrent: true },
    walks: SAMPLE_WALKS.slice(0, 3),
    nowMs: HISTORY_NOW_MS,
    units: 'metric',
    seasonOverride: 'auto',
    onRetry: () => {},
    onNewRoute: () => {},
    onOpenPlanner: () => {},
    onRepeatFavourite: () => {},
    onOpenProgress: () => {},
    onOpenLibrary: () => {},
    onOpenWalk: () => {},
    onRepeatWalk: () => {},
  },
} satisfies Meta<typeof HomeView>;
export default meta;
type Story = StoryObj<typeof HomeView>;

export const Summer: Story = {};

export const Winter: Story = {
  args: {
    hourPlan: {
      status: 'ready',
      plan: buildHourPlan({ weighting: 'winter' }, 4),
    },
    favourite: {
      planned: { ...planned, weighting: 'winter' },
      isCurrent: true,
    },
  },
};

export const FirstRun: Story = {
  args: { favourite: null, walks: [] },
  parameters: { prepareServices: () => {} },
};

export const Loading: Story = { args: { hourPlan: { status: 'loading' } } };

export const StaleWithLongName: Story = {
  args: {
    hourPlan: {
      status: 'ready',
      plan: buildHourPlan({
        notices: ['weather_stale'],
        forecastFetchedAt: THREE_HOURS_AGO,
      }),
    },
    favourite: {
      planned: {
        ...planned,
        name: 'The long way round the park, past the tea rooms and home',
      },
      isCurrent: true,
    },
  },
};

export const OfflineWithForecast: Story = {
  args: {
    hourPlan: {
      status: 'ready',
      plan: buildHourPlan({
        isStored: true,
        forecastFetchedAt: THREE_HOURS_AGO,
      }),
    },
    favourite: { planned, isCurrent: false },
  },
};

export const Offline: Story = {
  args: {
    hourPlan: { status: 'unavailable', problem: 'offline' },
    favourite: { planned, isCurrent: false },
  },
};

export const OutsideCoverage: Story = {
  args: {
    hourPlan: { status: 'unavailable', problem: 'outsideCoverage' },
    favourite: null,
  },
};

export const LocationOff: Story = {
  args: {
    hourPlan: { status: 'unavailable', problem: 'locationOff' },
    favourite: null,
  },
};

export const LocationOffWithFavourite: Story = {
  args: { onAllowLocation: () => {} },
};

export const AfterDarkInImperial: Story = {
  args: {
    nowMs: HISTORY_NOW_MS + 8 * 3_600_000,
    hourPlan: {
      status: 'ready',
      plan: buildHourPlan({ hours: buildHourPlan().hours.slice(8) }),
    },
    favourite: {
      planned: { ...planned, notices: ['sun_down'] },
      isCurrent: true,
    },
    units: 'imperial',
  },
  parameters: { profile: { units: 'imperial' } },
};
