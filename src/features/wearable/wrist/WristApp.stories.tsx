import type { Meta, StoryObj } from '@storybook/react-native';
import { StyleSheet, View } from 'react-native';
import {
  buildSnapshot,
  buildWalk,
  NEXT_WALK,
} from '../../../../test/fixtures/wearable';
import type { WalkSnapshot } from '../protocol/messages';
import { WristAppView, type WristAppViewProps } from './WristApp.view';

/** The smallest round Wear OS screen, and a large one. */
const DIAMETERS = [192, 227];

function Watches(props: WristAppViewProps) {
  return (
    <View style={styles.stage}>
      {DIAMETERS.map(diameter => (
        <View key={diameter} style={styles.bezel}>
          <View style={[styles.display, { width: diameter, height: diameter }]}>
            <WristAppView {...props} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16 },
  bezel: { padding: 8, borderRadius: 999, backgroundColor: '#2A3140' },
  display: { borderRadius: 999, overflow: 'hidden' },
});

const meta = {
  title: 'Wearable/Watch',
  component: Watches,
  args: {
    connection: 'connected',
    snapshot: buildSnapshot({ walk: buildWalk() }),
    pendingCommand: null,
    notice: null,
    page: 'figures',
    onPageChange: () => {},
    onAction: () => {},
    onDismissNotice: () => {},
  },
} satisfies Meta<typeof Watches>;
export default meta;

type Story = StoryObj<typeof meta>;

const createWalkStory = (changes: Partial<WalkSnapshot>): Story => ({
  args: { snapshot: buildSnapshot({ walk: buildWalk(changes) }) },
});

export const Connecting: Story = {
  args: { connection: 'connecting', snapshot: null },
};
export const Disconnected: Story = {
  args: { connection: 'disconnected', snapshot: null },
};
export const DisconnectedDuringWalk: Story = {
  args: { connection: 'disconnected' },
};
export const Incompatible: Story = {
  args: { connection: 'incompatible', snapshot: null },
};
export const NoRoute: Story = { args: { snapshot: buildSnapshot() } };
export const Ready: Story = {
  args: { snapshot: buildSnapshot({ nextWalk: NEXT_WALK }) },
};
export const ReadyLongName: Story = {
  args: {
    snapshot: buildSnapshot({
      nextWalk: {
        ...NEXT_WALK,
        name: 'To Hauptbahnhof Nordausgang by the river and the museums',
        durationS: 5400,
      },
    }),
  },
};
export const Walking: Story = {};
export const JustStarted = createWalkStory({
  distanceM: 0,
  speedMps: null,
  heartRateBpm: null,
  guardianLevel: 'unavailable',
  strain: 0,
});
export const Paused = createWalkStory({
  state: 'paused',
  guardianLevel: 'building',
  strain: 52,
});
export const Returning = createWalkStory({
  state: 'returning',
  guardianLevel: 'high',
  strain: 74,
  heartRateBpm: 148,
});
export const CyclingImperial: Story = {
  args: {
    snapshot: buildSnapshot({
      units: 'imperial',
      walk: buildWalk({
        isCycling: true,
        distanceM: 26_500,
        speedMps: 4.6,
        heartRateBpm: 132,
      }),
    }),
  },
};
export const GuardianPrompt = createWalkStory({ isPromptOpen: true });
export const Stops: Story = { args: { page: 'stops' } };
export const FindingStop: Story = {
  args: {
    pendingCommand: {
      id: 1,
      action: { type: 'addStop', choice: 'water' },
      walkId: 'walk-1',
      stateRevision: 1,
    },
  },
};
export const StopAdded: Story = {
  args: {
    notice: { status: 'stop_added', name: 'Café Linden', addedDurationS: 240 },
  },
};
export const StopOnTheWay: Story = {
  args: {
    notice: { status: 'stop_added', name: 'The toilets', addedDurationS: 0 },
  },
};
export const StopOffline: Story = { args: { notice: { status: 'offline' } } };
export const NothingNearby: Story = {
  args: { notice: { status: 'nothing_nearby' } },
};
export const NeedsPhone: Story = {
  args: { notice: { status: 'needs_phone' } },
};
export const Failed: Story = { args: { notice: { status: 'failed' } } };
export const EndConfirmation: Story = { args: { page: 'endConfirmation' } };
export const HomeConfirmation: Story = { args: { page: 'homeConfirmation' } };
export const WalkEnded: Story = {
  args: { notice: { status: 'walk_ended', walk: buildWalk() } },
};
