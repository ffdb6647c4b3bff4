import type { Meta, StoryObj } from '@storybook/react-native';
import { OnboardingView } from './OnboardingScreen.view';

const meta = {
  title: 'Onboarding/Onboarding',
  component: OnboardingView,
  args: {
    step: 'welcome',
    choices: { persona: 'pet', dogBreedId: null, units: 'metric' },
    onChange: () => {},
    onAllowLocation: () => {},
    onNext: () => {},
    onBack: () => {},
  },
} satisfies Meta<typeof OnboardingView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const Welcome: Story = {};
export const Location: Story = { args: { step: 'location' } };
export const Persona: Story = { args: { step: 'persona' } };
export const Dog: Story = { args: { step: 'dog' } };
export const Units: Story = { args: { step: 'units' } };
