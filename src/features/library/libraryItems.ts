import { format } from 'date-fns/format';
import { createFuzzySearch } from '../../lib/fuzzySearch';
import type { SavedRoute } from '../routes';
import type { WalkEntry } from '../walk';

export type LibrarySection = 'routes' | 'walks';

export type LibraryItem =
  | { type: 'route'; id: string; name: string; route: SavedRoute }
  | { type: 'walk'; id: string; name: string; walk: WalkEntry };

export type LibraryRow =
  LibraryItem | { type: 'heading'; id: string; title: string };

/** Favourites first, each group newest first. */
export function listRouteItems(routes: readonly SavedRoute[]): LibraryItem[] {
  return [
    ...routes.filter(route => route.favourite),
    ...routes.filter(route => !route.favourite),
  ].map(route => ({
    type: 'route',
    id: route.id,
    name: route.name,
    route,
  }));
}

export function listWalkItems(walks: readonly WalkEntry[]): LibraryItem[] {
  return walks.map(walk => ({
    type: 'walk',
    id: walk.id,
    name: walk.name,
    walk,
  }));
}

/** Puts a heading before the first walk of each month. `items` must be in date order. */
export function insertMonthHeadings(
  items: readonly LibraryItem[],
): LibraryRow[] {
  let previousMonthIndex = -1;
  return items.flatMap((item): LibraryRow[] => {
    if (item.type !== 'walk') {
      return [item];
    }
    const date = new Date(item.walk.startedAtMs);
    const monthIndex = date.getFullYear() * 12 + date.getMonth();
    const isFirstOfMonth = monthIndex !== previousMonthIndex;
    previousMonthIndex = monthIndex;
    return isFirstOfMonth
      ? [
          {
            type: 'heading',
            id: String(monthIndex),
            title: format(date, 'MMMM yyyy'),
          },
          item,
        ]
      : [item];
  });
}

/** Returns a filter that keeps the order of `items`. Repeats share a name, so each name is matched once. */
export function createNameFilter(
  items: readonly LibraryItem[],
): (query: string) => LibraryItem[] {
  const searchNames = createFuzzySearch(
    [...new Set(items.map(item => item.name))],
    name => [name],
  );
  return query => {
    const matchingNames = new Set(searchNames(query));
    return items.filter(item => matchingNames.has(item.name));
  };
}
