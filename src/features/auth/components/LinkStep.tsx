import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ActivityIndicator } from 'react-native';
import { EmptyState, Screen } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { useTheme } from '../../../theme';
import type { StepProps } from './stepProps';

export function LinkStep({
  header,
  failure,
  onRestart,
  onRetryLink,
}: StepProps) {
  const { t } = useTranslation(['auth', 'common']);
  const { colors } = useTheme();
  const restartAction = { label: t('link.requestNew'), onPress: onRestart };
  return (
    <Screen testID="sign-in-screen" header={header}>
      {failure === null && (
        <EmptyState
          illustration={
            <ActivityIndicator size="large" color={colors.primary} />
          }
          title={t('link.verifying')}
        />
      )}
      {failure === 'linkExpired' && (
        <EmptyState
          icon={ClockAlert}
          tone="warning"
          title={t('link.expiredTitle')}
          message={t('link.expiredMessage')}
          action={restartAction}
        />
      )}
      {failure !== null && failure !== 'linkExpired' && (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title={t('link.failedTitle')}
          message={t(`failures.${failure}`)}
          action={{ label: t('common:tryAgain'), onPress: onRetryLink }}
          secondaryAction={restartAction}
        />
      )}
    </Screen>
  );
}
