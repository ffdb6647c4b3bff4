import type { Meta, StoryObj } from '@storybook/react-native';
import { DEFAULT_START_TIME_MS } from '../../../../dev/fakes/platform/clock';
import { buildPing, buildViewerState } from '../../../../test/fixtures/shares';
import { ShareViewerView } from './ShareViewerScreen.view';

const meta = {
  title: 'Sharing/Watch view',
  component: ShareViewerView,
  args: {
    state: buildViewerState(),
    nowMs: DEFAULT_START_TIME_MS,
    onBack: () => {},
  },
} satisfies Meta<typeof ShareViewerView>;
export default meta;
type Story = StoryObj<typeof meta>;

const LATER_MS = DEFAULT_START_TIME_MS + 7 * 60_000;

export const Moving: Story = {};
export const NotStarted: Story = {
  args: { state: buildViewerState({ lastPing: null, displayName: '' }) },
};
export const Resting: Story = {
  args: {
    state: buildViewerState({ lastPing: buildPing({ status: 'stationary' }) }),
  },
};
export const Paused: Story = {
  args: {
    state: buildViewerState({
      lastPing: buildPing({ status: 'paused' }),
      displayName: 'Great-grandmother from the house by the river',
    }),
  },
};
export const HeadingBack: Story = {
  args: {
    state: buildViewerState({ lastPing: buildPing({ status: 'returning' }) }),
  },
};
export const NoSignal: Story = { args: { nowMs: LATER_MS } };
export const Reconnecting: Story = {
  args: {
    state: { ...buildViewerState(), isConnected: false },
    nowMs: LATER_MS,
  },
};
export const Loading: Story = { args: { state: { phase: 'loading' } } };
export const Unreachable: Story = { args: { state: { phase: 'unreachable' } } };
export const UnknownLink: Story = { args: { state: { phase: 'unknown' } } };
export const Arrived: Story = {
  args: { state: { phase: 'ended', reason: 'arrived' } },
};
export const Ended: Story = {
  args: { state: { phase: 'ended', reason: 'ended' } },
};
export const Abandoned: Story = {
  args: { state: { phase: 'ended', reason: 'abandoned' } },
};
export const Expired: Story = {
  args: { state: { phase: 'ended', reason: 'expired' } },
};
export const Revoked: Story = {
  args: { state: { phase: 'ended', reason: 'revoked' } },
};
