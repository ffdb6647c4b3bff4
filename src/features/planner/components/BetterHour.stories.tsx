import type { Meta, StoryObj } from '@storybook/react-native';
import { HISTORY_NOW_MS } from '../../../../test/fixtures/history';
import { buildHourPlan } from '../../../../test/fixtures/hourPlan';
import {
  buildPlannedRoute,
  buildWeatherHour,
} from '../../../../test/fixtures/routes';
import type { Services } from '../../../services';
import { PetAdvisories } from '../../pets';
import { getBuilderStore } from '../../routes';
import { BetterHourButton, BetterHourHint } from './BetterHour';

const departureAt = new Date(HISTORY_NOW_MS).toISOString();
const planned = buildPlannedRoute({
  departureAt,
  persona: 'pet',
  weatherHours: [
    buildWeatherHour({ time: departureAt, tempC: 32, feelsC: 33 }),
  ],
});

function servePlan(plan = buildHourPlan()) {
  return (services: Services) => {
    services.weatherSource.rankHours = async () => plan;
    getBuilderStore(services).setState({ lastPlanned: planned });
  };
}

const meta = {
  title: 'Planner/Better hour',
  component: BetterHourHint,
  parameters: { layout: 'padded', prepareServices: servePlan() },
  args: { onPress: () => {} },
} satisfies Meta<typeof BetterHourHint>;
export default meta;
type Story = StoryObj<typeof meta>;

export const Hint: Story = {};

export const HintWithNoBetterHour: Story = {
  parameters: {
    prepareServices: servePlan(buildHourPlan({ weighting: 'winter' }, 4)),
  },
};

export const ButtonInAdvisory: Story = {
  render: () => (
    <PetAdvisories planned={planned}>
      <BetterHourButton planned={planned} onChoose={() => {}} />
    </PetAdvisories>
  ),
};
