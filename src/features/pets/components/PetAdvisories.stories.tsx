import type { Meta, StoryObj } from '@storybook/react-native';
import {
  buildPlannedRoute,
  buildWeatherHour,
} from '../../../../test/fixtures/routes';
import { PetAdvisories } from './PetAdvisories';

const PUG_ID = 76;

function buildPetRoute(tempC: number | null) {
  return buildPlannedRoute({
    persona: 'pet',
    weatherHours: [buildWeatherHour({ tempC, feelsC: tempC })],
  });
}

const meta = {
  title: 'Pets/Advisories',
  component: PetAdvisories,
  parameters: { layout: 'padded' },
  args: { planned: buildPetRoute(29) },
} satisfies Meta<typeof PetAdvisories>;

export default meta;

type Story = StoryObj<typeof meta>;

export const HeatAndAsphalt: Story = {};
export const FlatFacedBreedImperial: Story = {
  args: { planned: buildPetRoute(22) },
  parameters: { profile: { dogBreedId: PUG_ID, units: 'imperial' } },
};
export const Mild: Story = { args: { planned: buildPetRoute(15) } };
export const NoForecast: Story = { args: { planned: buildPetRoute(null) } };
