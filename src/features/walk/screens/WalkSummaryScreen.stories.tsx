import type { Meta, StoryObj } from '@storybook/react-native';
import { NAVIGATION_START_MS } from '../../../../test/fixtures/navigation';
import {
  simulateWalk,
  type RecordingName,
} from '../../../../test/fixtures/walkData';
import type { EndReason } from '../core/types';
import { buildWalkRecord } from '../history/buildWalkRecord';
import { WalkSummaryView } from './WalkSummaryScreen.view';

const ignoreEvent = () => {};

function buildRecord(
  name: RecordingName,
  reason: EndReason = 'arrived',
  distanceM = Infinity,
) {
  const data = simulateWalk(name, navigation =>
    navigation.walkPlanned(0, distanceM),
  );
  return buildWalkRecord(data, { reason, atMs: data.nowMs });
}

const meta = {
  title: 'Walk/Summary',
  component: WalkSummaryView,
  args: {
    record: { ...buildRecord('summer'), avgHr: 98 },
    units: 'metric',
    nowMs: NAVIGATION_START_MS,
    isFavourite: false,
    onToggleFavourite: ignoreEvent,
    onDelete: ignoreEvent,
    onDone: ignoreEvent,
  },
} satisfies Meta<typeof WalkSummaryView>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Arrived: Story = {};

const loop = buildRecord('loop');

export const FavouriteLoopWithStop: Story = {
  args: {
    record: {
      ...loop,
      name: 'The long way round past the river, the museum and Linden Park',
      stops: [
        {
          id: 'stop-1',
          name: 'Café Linden',
          kind: 'category',
          lat: 50.90255,
          lng: -1.00263,
          reachedAtMs: loop.startedAtMs + 600_000,
        },
      ],
    },
    isFavourite: true,
    units: 'imperial',
  },
};

export const EndedEarly: Story = {
  args: { record: buildRecord('loop', 'ended', 700) },
};

export const EndedAtOnce: Story = {
  args: { record: buildRecord('summer', 'ended', 0) },
};

export const Abandoned: Story = {
  args: { record: buildRecord('summer', 'abandoned', 400) },
};

export const Winter: Story = { args: { record: buildRecord('winter') } };

export const Night: Story = { args: { record: buildRecord('night') } };

export const Loading: Story = { args: { record: undefined } };

export const Unreadable: Story = { args: { record: null } };
