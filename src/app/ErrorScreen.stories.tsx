import type { Meta, StoryObj } from '@storybook/react-native';
import { ErrorScreen } from './ErrorScreen';

const meta = {
  title: 'App/Error',
  component: ErrorScreen,
  args: { onRetry: () => {} },
} satisfies Meta<typeof ErrorScreen>;

export default meta;

export const Default: StoryObj<typeof meta> = {};
