import RouteOff from 'lucide-react-native/icons/route-off';
import { EmptyState, Screen } from '../../../components/ui';
import { useTranslation } from '../../../i18n';

/** Stands in for Route Preview when its route is gone, as after deleting local data. */
export function MissingRouteView({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation(['routes', 'ui']);
  return (
    <Screen>
      <EmptyState
        icon={RouteOff}
        title={t('preview.missing.title')}
        message={t('preview.missing.message')}
        action={{ label: t('ui:back'), onPress: onBack }}
      />
    </Screen>
  );
}
