import type { Meta, StoryObj } from '@storybook/react-native';
import { AccountSettingsView } from './AccountSettingsSection.view';

const meta = {
  title: 'Auth/Account',
  component: AccountSettingsView,
  parameters: { layout: 'padded' },
  args: {
    email: 'walker@example.com',
    canUsePasskey: true,
    isAddingPasskey: false,
    isSigningOut: false,
    isConfirmingDeletion: false,
    isDeleting: false,
    deletionFailure: null,
    shouldDeleteLocalData: false,
    onSignIn: () => {},
    onAddPasskey: () => {},
    onSignOut: () => {},
    onRequestDeletion: () => {},
    onShouldDeleteLocalDataChange: () => {},
    onDelete: () => {},
    onCancelDeletion: () => {},
  },
} satisfies Meta<typeof AccountSettingsView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const SignedIn: Story = {};
export const SignedOut: Story = { args: { email: null } };
export const AddingPasskey: Story = {
  args: {
    email: 'a.very.long.address.of.a.keen.walker@mail.example.com',
    isAddingPasskey: true,
  },
};
export const ConfirmDeletion: Story = { args: { isConfirmingDeletion: true } };
export const DeletionFailed: Story = {
  args: {
    isConfirmingDeletion: true,
    shouldDeleteLocalData: true,
    deletionFailure: 'unreachable',
  },
};
