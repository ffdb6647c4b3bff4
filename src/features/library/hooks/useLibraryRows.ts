import { useDeferredValue, useMemo } from 'react';
import type { SavedRoute } from '../../routes';
import type { WalkEntry } from '../../walk';
import {
  createNameFilter,
  insertMonthHeadings,
  listRouteItems,
  listWalkItems,
  type LibraryRow,
  type LibrarySection,
} from '../libraryItems';

/** The rows of `section` that match `query`. Filtering yields to typing. */
export function useLibraryRows(
  routes: SavedRoute[],
  walks: WalkEntry[],
  section: LibrarySection,
  query: string,
): LibraryRow[] {
  const deferredQuery = useDeferredValue(query);
  const filterItems = useMemo(
    () =>
      createNameFilter(
        section === 'routes' ? listRouteItems(routes) : listWalkItems(walks),
      ),
    [routes, walks, section],
  );
  return useMemo(
    () => insertMonthHeadings(filterItems(deferredQuery)),
    [filterItems, deferredQuery],
  );
}
