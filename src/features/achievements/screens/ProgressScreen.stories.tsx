import type { Meta, StoryObj } from '@storybook/react-native';
import {
  buildDailyWalks,
  HISTORY_NOW_MS,
  SAMPLE_WALKS,
} from '../../../../test/fixtures/history';
import type { WalkEntry } from '../../walk';
import { getWeekActivity } from '../activity';
import { findNewAwards, getTotals, listBadges } from '../badges';
import { BadgeGrid, BadgeSheet } from '../components/BadgeGrid';
import { NewBadgeCard } from '../components/NewBadges';
import { RingsCard } from '../components/RingsCard';
import { ProgressView } from './ProgressScreen.view';

const ignoreEvent = () => {};

function buildProgress(walks: WalkEntry[]) {
  const totals = getTotals(walks);
  return {
    totals,
    week: getWeekActivity(walks, HISTORY_NOW_MS),
    badges: listBadges(totals, findNewAwards(walks, [])),
  };
}

const COMPLETE_PROGRESS = buildProgress(
  buildDailyWalks(120, { distanceM: 5200, durationS: 3900 }),
);

const meta = {
  title: 'Progress/Screen',
  component: ProgressView,
  parameters: { tab: 'Progress' },
  args: {
    ...buildProgress(SAMPLE_WALKS),
    nowMs: HISTORY_NOW_MS,
    units: 'metric',
    onPlanRoute: ignoreEvent,
  },
} satisfies Meta<typeof ProgressView>;

export default meta;

type Story = StoryObj<typeof meta>;

const renderGrid: Story['render'] = ({ badges, units }) => (
  <BadgeGrid badges={badges} units={units} onSelect={ignoreEvent} />
);

function createSheetStory(badgeIndex: number): Story {
  return {
    render: args => (
      <>
        <ProgressView {...args} />
        <BadgeSheet
          badge={args.badges[badgeIndex]}
          units={args.units}
          isVisible
          onClose={ignoreEvent}
        />
      </>
    ),
  };
}

export const InProgress: Story = {};
export const FirstRun: Story = { args: buildProgress([]) };
export const RingsClosedImperial: Story = {
  args: { ...COMPLETE_PROGRESS, units: 'imperial' },
};
export const EarnedBadge = createSheetStory(1);
export const UnearnedBadge = createSheetStory(5);
export const SomeBadges: Story = {
  render: renderGrid,
  parameters: { layout: 'padded' },
};
export const AllBadges: Story = {
  args: COMPLETE_PROGRESS,
  render: renderGrid,
  parameters: { layout: 'padded' },
};
export const CardsOfOtherScreens: Story = {
  parameters: { layout: 'padded' },
  render: ({ badges, units }) => (
    <>
      <RingsCard onPress={ignoreEvent} />
      <NewBadgeCard badge={badges[1]} nextBadge={badges[2]} units={units} />
      <NewBadgeCard
        badge={COMPLETE_PROGRESS.badges[6]}
        nextBadge={null}
        units={units}
      />
    </>
  ),
};
