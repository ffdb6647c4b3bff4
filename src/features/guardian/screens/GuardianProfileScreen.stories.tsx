import type { Meta, StoryObj } from '@storybook/react-native';
import { GuardianProfileView } from './GuardianProfileScreen.view';

const meta = {
  title: 'Guardian/Age and contact',
  component: GuardianProfileView,
  args: {
    values: {
      birthYear: '',
      maxHeartRateBpm: '',
      contactName: '',
      phoneNumber: '',
    },
    errors: {},
    onChange: () => {},
    onSave: () => {},
    onBack: () => {},
  },
} satisfies Meta<typeof GuardianProfileView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const Empty: Story = {};

export const Invalid: Story = {
  args: {
    values: {
      birthYear: '49',
      maxHeartRateBpm: '135',
      contactName: 'My daughter',
      phoneNumber: '',
    },
    errors: {
      birthYear: 'Enter a four-digit year from 1912 to 2017.',
      phoneNumber: 'Add this person’s phone number.',
    },
  },
};
