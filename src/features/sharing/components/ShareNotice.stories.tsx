import type { Meta, StoryObj } from '@storybook/react-native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import {
  OpenShareRowView,
  ShareButtonView,
  ShareChipView,
} from './shareControls.view';
import { ShareNoticeView } from './ShareNotice.view';
import { UnclosedLinkBannerView } from './UnclosedLinkBanner.view';

const meta = {
  title: 'Sharing/Indicators',
  component: ShareNoticeView,
  parameters: { layout: 'padded' },
  args: {
    notice: { type: 'expiring', expiresAtMs: Date.UTC(2026, 6, 15, 19) },
    isCreating: false,
    failure: null,
    onSignIn: () => {},
    onRenew: () => {},
    onDismiss: () => {},
  },
} satisfies Meta<typeof ShareNoticeView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const Expiring: Story = {};
export const SignedOut: Story = { args: { notice: { type: 'signedOut' } } };
export const OtherRoute: Story = { args: { notice: { type: 'otherRoute' } } };
export const RenewalFailed: Story = {
  args: { notice: { type: 'linkClosed' }, failure: 'unreachable' },
};
export const UnclosedLink: Story = {
  render: ({ onSignIn, onDismiss }) => (
    <>
      {(['signedOut', 'otherAccount'] as const).map(cause => (
        <UnclosedLinkBannerView
          key={cause}
          cause={cause}
          expiresAtMs={Date.UTC(2026, 6, 15, 19)}
          onSignIn={onSignIn}
          onDismiss={onDismiss}
        />
      ))}
    </>
  ),
};
export const Controls: Story = {
  render: () => (
    <>
      <View style={styles.row}>
        <ShareChipView status="off" onPress={() => {}} />
        <ShareChipView status="live" onPress={() => {}} />
        <ShareChipView status="paused" onPress={() => {}} />
        <ShareButtonView status="off" onPress={() => {}} />
        <ShareButtonView status="waiting" onPress={() => {}} />
      </View>
      <OpenShareRowView status="waiting" onPress={() => {}} />
    </>
  ),
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
