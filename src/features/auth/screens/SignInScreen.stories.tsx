import type { Meta, StoryObj } from '@storybook/react-native';
import { SignInView } from './SignInScreen.view';

const meta = {
  title: 'Auth/Sign in',
  component: SignInView,
  args: {
    purpose: 'share',
    step: 'email',
    email: '',
    code: '',
    failure: null,
    pendingMethod: null,
    canUsePasskey: true,
    onEmailChange: () => {},
    onCodeChange: () => {},
    onSendMail: () => {},
    onSubmitCode: () => {},
    onUsePasskey: () => {},
    onRetryLink: () => {},
    onRestart: () => {},
    onBack: () => {},
  },
} satisfies Meta<typeof SignInView>;
export default meta;
type Story = StoryObj<typeof meta>;

const email = 'walker@example.com';

export const ToCloseLink: Story = { args: { purpose: 'closeShare' } };
export const ToShare: Story = {};
export const ToDeleteAccount: Story = {
  args: { purpose: 'deleteAccount', canUsePasskey: false },
};
export const Sending: Story = {
  args: { purpose: 'general', email, pendingMethod: 'mail' },
};
export const InvalidEmail: Story = {
  args: { email: 'walker.example.com', failure: 'emailInvalid' },
};
export const Offline: Story = { args: { email, failure: 'unreachable' } };
export const PasskeyPrompt: Story = { args: { pendingMethod: 'passkey' } };
export const PasskeyMissing: Story = { args: { failure: 'passkeyMissing' } };
export const CheckMail: Story = { args: { step: 'code', email } };
export const WrongCode: Story = {
  args: {
    step: 'code',
    email: 'a.very.long.address.of.a.keen.walker@mail.example.com',
    code: '482913',
    failure: 'codeInvalid',
  },
};
export const RateLimited: Story = {
  args: { step: 'code', email, failure: 'rateLimited' },
};
export const VerifyingLink: Story = {
  args: { step: 'link', pendingMethod: 'link' },
};
export const ExpiredLink: Story = {
  args: { step: 'link', failure: 'linkExpired' },
};
export const LinkOffline: Story = {
  args: { step: 'link', failure: 'unreachable' },
};
