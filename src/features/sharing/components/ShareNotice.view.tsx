import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatTime } from '../../../lib/format';
import { shadows, spacing, useIsLargeText } from '../../../theme';
import type { LapseReason } from '../core/shareState';
import type { ShareFailure } from '../hooks/useCreateShare';

export interface ShareNoticeViewProps {
  notice:
    | { type: 'signedOut' | LapseReason }
    | { type: 'expiring'; expiresAtMs: number };
  isCreating: boolean;
  failure: ShareFailure | null;
  onSignIn: () => void;
  onRenew: () => void;
  onDismiss: () => void;
}

export function ShareNoticeView({
  notice,
  failure,
  ...props
}: ShareNoticeViewProps) {
  const { t } = useTranslation('sharing');
  // Under large text the message would cover the map that the walker is following.
  const isLargeText = useIsLargeText();
  const isSignedOut = notice.type === 'signedOut';
  const title =
    notice.type === 'expiring'
      ? t('notices.expiringTitle', { time: formatTime(notice.expiresAtMs) })
      : t(`notices.${notice.type}Title`);
  return (
    <Banner
      tone="warning"
      icon={notice.type === 'expiring' ? Timer : undefined}
      title={title}
      message={isLargeText ? undefined : t(`notices.${notice.type}Message`)}
      style={styles.banner}
    >
      {failure && (
        <Text role="alert" variant="detail" color="danger">
          {t(`failures.${failure}`)}
        </Text>
      )}
      <View style={styles.actions}>
        <Button
          size="small"
          variant="secondary"
          label={t(isSignedOut ? 'notices.signIn' : 'notices.renew')}
          isLoading={props.isCreating}
          onPress={isSignedOut ? props.onSignIn : props.onRenew}
        />
        <Button
          size="small"
          variant="plain"
          label={t('notices.dismiss')}
          onPress={props.onDismiss}
        />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { boxShadow: shadows.floating },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
