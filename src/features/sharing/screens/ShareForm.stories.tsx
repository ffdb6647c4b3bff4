import type { Meta, StoryObj } from '@storybook/react-native';
import { ShareFormView } from './ShareForm.view';

const meta = {
  title: 'Sharing/Form',
  component: ShareFormView,
  args: {
    fields: { watchers: 'Anna, Ben', displayName: 'Mum' },
    errors: {},
    isSignedIn: true,
    hasLinkForOtherRoute: false,
    isCreating: false,
    failure: null,
    onFieldsChange: () => {},
    onConfirm: () => {},
    onBack: () => {},
  },
} satisfies Meta<typeof ShareFormView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const Filled: Story = {};
export const SignedOut: Story = {
  args: { isSignedIn: false, fields: { watchers: '', displayName: '' } },
};
export const OtherRoute: Story = { args: { hasLinkForOtherRoute: true } };
export const Creating: Story = { args: { isCreating: true } };
export const Offline: Story = { args: { failure: 'unreachable' } };
export const Invalid: Story = {
  args: {
    fields: { watchers: 'A, B, C, D, E, F, G, H, I, J, K', displayName: 'Mum' },
    errors: { watchers: 'tooManyLabels' },
  },
};
