import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../../components/ui';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { getSavedRouteStore, openRepeat } from '../../routes';
import { getHistoryStore } from '../../walk';
import type { LibraryItem } from '../libraryItems';
import { exportWalkGpx, readWalkOrReport } from '../walkActions';
import { useRepeatWalk } from './useRepeatWalk';

export interface LibraryActions {
  openItem(item: LibraryItem): void;
  repeatItem(item: LibraryItem): void;
  renameItem(item: LibraryItem, name: string): void;
  deleteItem(item: LibraryItem): void;
  setFavourite(routeId: string, isFavourite: boolean): void;
  exportGpx(walkId: string): void;
  planRoute(): void;
}

export function useLibraryActions(): LibraryActions {
  const services = useServices();
  const navigation = useNavigation();
  const repeatWalk = useRepeatWalk();
  const savedRoutes = getSavedRouteStore(services).getState();
  const history = getHistoryStore(services).getState();

  function repeatItem(item: LibraryItem) {
    if (item.type === 'walk') {
      repeatWalk(item.id);
      return;
    }
    openRepeat(services, item.route);
    navigation.navigate('RoutePreview');
  }

  /** Resolves to the function that undoes the removal, when that is possible. */
  async function removeItem(
    item: LibraryItem,
  ): Promise<(() => void) | undefined> {
    if (item.type === 'route') {
      await savedRoutes.remove(item.id);
      return () => savedRoutes.restore(item.route);
    }
    const record = await history.removeWalk(item.id);
    return record ? () => history.saveWalk(record) : undefined;
  }

  return {
    repeatItem,
    openItem: item =>
      item.type === 'walk'
        ? navigation.navigate('WalkSummary', { walkId: item.id })
        : repeatItem(item),
    async renameItem(item, name) {
      if (item.type === 'route') {
        await savedRoutes.rename(item.id, name);
      } else if (await readWalkOrReport(services, item.id)) {
        await history.renameWalk(item.id, name);
      }
    },
    async deleteItem(item) {
      const onUndo = await removeItem(item);
      showToast({ message: t('library:deleted', { name: item.name }), onUndo });
    },
    setFavourite: savedRoutes.setFavourite,
    exportGpx: walkId => exportWalkGpx(services, walkId),
    planRoute: () => navigation.navigate('Tabs', { screen: 'Plan' }),
  };
}
