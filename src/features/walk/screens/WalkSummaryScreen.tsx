import { useQuery } from '@tanstack/react-query';
import { showToast } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { useNow, useServices } from '../../../services';
import { useUnits } from '../../profile';
import { getSavedRouteStore, useSavedRoutes } from '../../routes';
import { getHistoryStore } from '../history/historyStore';
import {
  WalkSummaryView,
  type WalkSummaryViewProps,
} from './WalkSummaryScreen.view';

interface WalkSummaryScreenProps extends Pick<
  WalkSummaryViewProps,
  'renderExtras' | 'onDone'
> {
  walkId: string;
}

export function WalkSummaryScreen({
  walkId,
  renderExtras,
  onDone,
}: WalkSummaryScreenProps) {
  const { t } = useTranslation('walk');
  const services = useServices();
  const history = getHistoryStore(services).getState();
  const { data, isError } = useQuery({
    queryKey: ['walk', walkId],
    queryFn: () => history.readWalk(walkId),
    // The walk can be renamed or deleted elsewhere, and reading it again is cheap.
    gcTime: 0,
  });
  const record = isError ? null : data;
  const isFavourite = useSavedRoutes().some(
    ({ id, favourite }) => favourite && id === record?.routeId,
  );

  function toggleFavourite() {
    if (record) {
      const planned = { ...record.planned, name: record.name };
      getSavedRouteStore(services)
        .getState()
        .save(planned, { favourite: !isFavourite });
    }
  }

  async function deleteWalk() {
    onDone();
    const removed = await history.removeWalk(walkId);
    showToast({
      message: t('summary.deleted'),
      onUndo: removed ? () => history.saveWalk(removed) : undefined,
    });
  }

  return (
    <WalkSummaryView
      record={record}
      units={useUnits()}
      nowMs={useNow()}
      isFavourite={isFavourite}
      renderExtras={renderExtras}
      onToggleFavourite={toggleFavourite}
      onDelete={deleteWalk}
      onDone={onDone}
    />
  );
}
