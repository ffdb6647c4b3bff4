import type { Meta, StoryObj } from '@storybook/react-native';
import { ShareDetailsView } from './ShareDetails.view';

const meta = {
  title: 'Sharing/Details',
  component: ShareDetailsView,
  args: {
    status: 'live',
    url: 'https://dapple.example/watch/hT3kq9ZrV0cXw7LmN2aB5g',
    watchers: 'Anna, Ben',
    expiresAtMs: Date.UTC(2026, 6, 15, 19),
    isConfirmingStop: false,
    onConfirmingStopChange: () => {},
    onSendLink: () => {},
    onSignIn: () => {},
    onStop: () => {},
    onBack: () => {},
  },
} satisfies Meta<typeof ShareDetailsView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const Live: Story = {};
export const BeforeStart: Story = { args: { status: 'waiting', watchers: '' } };
export const Paused: Story = { args: { status: 'paused' } };
export const SignedOut: Story = { args: { status: 'signedOut' } };
export const ConfirmStop: Story = { args: { isConfirmingStop: true } };
