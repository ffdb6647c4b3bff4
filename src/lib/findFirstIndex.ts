/**
 * Binary search. `isMatch` must be false for a prefix of `items` and true for the rest.
 * Returns `items.length` when no item matches.
 */
export function findFirstIndex<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isMatch(items[middle])) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}
