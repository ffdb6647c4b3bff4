import type { Meta, StoryObj } from '@storybook/react-native';
import {
  HISTORY_NOW_MS,
  SAMPLE_ROUTES,
} from '../../../../test/fixtures/history';
import {
  buildHourPlan,
  THREE_HOURS_AGO,
} from '../../../../test/fixtures/hourPlan';
import {
  buildWeatherHour,
  ROUTE_START,
} from '../../../../test/fixtures/routes';
import type { RankedHour } from '../../../api';
import type { LoadedHourPlan } from '../hourPlanSource';
import { HourPlannerView } from './HourPlannerScreen.view';

function buildState(
  overrides: Partial<LoadedHourPlan>,
  changeHour = (hour: RankedHour) => hour,
  peakFeelsC?: number,
) {
  const plan = buildHourPlan(overrides, peakFeelsC);
  return {
    status: 'ready',
    plan: { ...plan, hours: plan.hours.map(changeHour) },
  } as const;
}

const meta = {
  title: 'Planner/Hour planner',
  component: HourPlannerView,
  args: {
    target: { kind: 'route', planned: SAMPLE_ROUTES[0] },
    state: buildState({}),
    nowMs: HISTORY_NOW_MS,
    units: 'metric',
    onChoose: () => {},
    onRetry: () => {},
    onPlanRoute: () => {},
    onBack: () => {},
  },
} satisfies Meta<typeof HourPlannerView>;
export default meta;
type Story = StoryObj<typeof HourPlannerView>;

export const Summer: Story = {};

export const WinterNearbyInImperial: Story = {
  args: {
    target: {
      kind: 'area',
      location: ROUTE_START,
      persona: 'walker',
      name: null,
    },
    state: buildState({ weighting: 'winter' }, undefined, 4),
    units: 'imperial',
  },
};

export const StaleWithRain: Story = {
  args: {
    state: buildState(
      { notices: ['weather_stale'], forecastFetchedAt: THREE_HOURS_AGO },
      hour =>
        hour.rank === 2 || hour.rank === 3
          ? {
              ...hour,
              weather: buildWeatherHour({
                precipitationProbabilityPct: 80,
                isThunderstorm: hour.rank === 3,
              }),
            }
          : hour,
    ),
  },
};

export const NoForecast: Story = {
  args: {
    state: buildState({ forecastFetchedAt: null }, hour => ({
      ...hour,
      weather: undefined,
    })),
  },
};

export const CyclistWithoutLights: Story = {
  args: {
    state: buildState({}, hour =>
      (hour.rank ?? 0) > 4 ? { ...hour, rank: null, isDaylight: false } : hour,
    ),
  },
};

export const Loading: Story = { args: { state: { status: 'loading' } } };
export const Offline: Story = {
  args: { state: { status: 'unavailable', problem: 'offline' } },
};
export const Failed: Story = {
  args: { state: { status: 'unavailable', problem: 'failed' } },
};
export const RouteChanged: Story = {
  args: { state: { status: 'unavailable', problem: 'routeChanged' } },
};
export const LocationOff: Story = {
  args: {
    target: null,
    state: { status: 'unavailable', problem: 'locationOff' },
  },
};
export const NoPosition: Story = {
  args: {
    target: null,
    state: { status: 'unavailable', problem: 'noPosition' },
  },
};
export const OutsideCoverage: Story = {
  args: { state: { status: 'unavailable', problem: 'outsideCoverage' } },
};
export const OfflineWithForecast: Story = {
  args: {
    state: buildState({ isStored: true, forecastFetchedAt: THREE_HOURS_AGO }),
  },
};
