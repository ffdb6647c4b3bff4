import Fuse from 'fuse.js';

/** Accepts about one wrong letter in four. */
const MATCH_THRESHOLD = 0.3;

/**
 * Returns a search over `items` that tolerates typos, case, accents and extra spaces.
 * It returns the matches best first, and every item for a blank query.
 */
export function createFuzzySearch<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => string[],
): (query: string) => readonly Item[] {
  const index = new Fuse(items, {
    keys: [{ name: 'texts', getFn: getTexts }],
    threshold: MATCH_THRESHOLD,
    ignoreDiacritics: true,
    ignoreLocation: true,
  });
  return query => {
    const pattern = query.trim().replace(/\s+/g, ' ');
    return pattern === ''
      ? items
      : index.search(pattern).map(result => result.item);
  };
}
