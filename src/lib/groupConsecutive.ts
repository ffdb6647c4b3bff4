/** Splits `items` into runs of neighbours that have the same key. No run is empty. */
export function groupConsecutive<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs[runs.length - 1];
    if (run && getKey(run[0]) === getKey(item)) {
      run.push(item);
    } else {
      runs.push([item]);
    }
  }
  return runs;
}
