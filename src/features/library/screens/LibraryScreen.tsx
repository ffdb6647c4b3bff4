import { EmptyState, Header, Screen } from '../../../components/ui';
import { useTranslation } from '../../../i18n';

export function LibraryScreen() {
  const { t } = useTranslation('library');
  return (
    <Screen header={<Header title={t('title')} />}>
      <EmptyState title={t('empty.title')} />
    </Screen>
  );
}
