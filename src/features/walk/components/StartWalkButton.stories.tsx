import type { Meta, StoryObj } from '@storybook/react-native';
import { LocationNeededDialog } from './StartWalkButton';

const ignoreEvent = () => {};

const meta = {
  title: 'Walk/Location needed',
  component: LocationNeededDialog,
  args: {
    onAllow: ignoreEvent,
    onOpenSettings: ignoreEvent,
    onCancel: ignoreEvent,
  },
} satisfies Meta<typeof LocationNeededDialog>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Denied: Story = { args: { result: 'permission_denied' } };

export const Blocked: Story = { args: { result: 'permission_blocked' } };
