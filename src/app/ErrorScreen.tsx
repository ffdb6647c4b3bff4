import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { EmptyState, Screen } from '../components/ui';
import { useTranslation } from '../i18n';

/** Replaces the app after a failed start-up or a rendering error. */
export function ErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('crash.title')}
        message={t('crash.body')}
        action={{ label: t('tryAgain'), onPress: onRetry }}
      />
    </Screen>
  );
}
