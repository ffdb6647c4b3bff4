import type { Meta, StoryObj } from '@storybook/react-native';
import {
  buildStrain,
  HIGH_HEAT_STRAIN,
  UNAVAILABLE_STRAIN,
} from '../../../../test/fixtures/strain';
import { GuardianDetailsView } from './GuardianDetails.view';

const meta = {
  title: 'Guardian/Details',
  component: GuardianDetailsView,
  args: {
    isVisible: true,
    strain: buildStrain(),
    units: 'metric',
    connectionStatus: 'connected',
    isReturning: false,
    onPairSensor: () => {},
    onEditProfile: () => {},
    onShowReturn: () => {},
    onClose: () => {},
  },
} satisfies Meta<typeof GuardianDetailsView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const Easy: Story = {};

export const SignalLost: Story = {
  args: {
    strain: buildStrain({
      total: 48,
      heat: 48,
      level: 'building',
      effort: { status: 'noHeartRate' },
    }),
    connectionStatus: 'signalLost',
  },
};

export const NoBirthYear: Story = {
  args: { strain: buildStrain({ effort: { status: 'noMaxHeartRate' } }) },
};

export const HighWhileReturning: Story = {
  args: { strain: HIGH_HEAT_STRAIN, isReturning: true },
};

export const Unavailable: Story = {
  args: { strain: UNAVAILABLE_STRAIN, connectionStatus: null },
};
