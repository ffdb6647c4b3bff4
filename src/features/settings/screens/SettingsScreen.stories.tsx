import type { Meta, StoryObj } from '@storybook/react-native';
import {
  HISTORY_NOW_MS,
  SAMPLE_WALKS,
} from '../../../../test/fixtures/history';
import { DEFAULT_PROFILE_SETTINGS } from '../../profile';
import { AboutSection } from '../components/AboutSection';
import { DataSection } from '../components/DataSection';
import { GuidanceSection } from '../components/GuidanceSection';
import { SettingsView } from './SettingsScreen.view';

const ignoreEvent = () => {};

const meta = {
  title: 'Settings/Screen',
  component: SettingsView,
  parameters: { tab: 'Settings' },
  args: {
    profile: {
      ...DEFAULT_PROFILE_SETTINGS,
      id: 'profile-1',
      persona: 'pet',
      dogBreedId: 28,
      isDailyNoticeOn: true,
    },
    openSheet: null,
    notice: {
      isNoticeBlocked: false,
      onNoticeChange: ignoreEvent,
      onOpenSystemSettings: ignoreEvent,
    },
    data: {
      walks: SAMPLE_WALKS,
      nowMs: HISTORY_NOW_MS,
      hasActiveWalk: false,
      isExporting: false,
      isDeleting: false,
      onExport: ignoreEvent,
      onExportWalk: ignoreEvent,
      onDelete: ignoreEvent,
    },
    onOpenSheetChange: ignoreEvent,
    onProfileChange: ignoreEvent,
    onOpenUrl: ignoreEvent,
  },
} satisfies Meta<typeof SettingsView>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const Persona: Story = { args: { openSheet: 'persona' } };
export const Season: Story = { args: { openSheet: 'season' } };
export const Units: Story = { args: { openSheet: 'units' } };
export const NoticeTime: Story = { args: { openSheet: 'noticeHour' } };
export const ExportWalk: Story = { args: { openSheet: 'exportWalk' } };
export const DeleteData: Story = { args: { openSheet: 'deleteData' } };
export const Credits: Story = { args: { openSheet: 'credits' } };

export const NotificationsBlocked: Story = {
  parameters: { layout: 'padded' },
  render: args => (
    <GuidanceSection {...args} {...args.notice} isNoticeBlocked />
  ),
};

export const DataAndAbout: Story = {
  parameters: { layout: 'padded' },
  render: args => (
    <>
      <DataSection {...args} {...args.data} units="metric" />
      <AboutSection {...args} />
    </>
  ),
};

export const DataActionsUnavailable: Story = {
  parameters: { layout: 'padded' },
  render: args => (
    <DataSection
      {...args}
      {...args.data}
      units="metric"
      walks={[]}
      hasActiveWalk
      isExporting
    />
  ),
};
