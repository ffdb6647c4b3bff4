/** Keeps each item that is at least `minGap` from every one kept so far. List `items` most important first. */
export function thinByGap<Item>(
  items: readonly Item[],
  getPosition: (item: Item) => number,
  minGap: number,
): Item[] {
  const kept: Item[] = [];
  for (const item of items) {
    const position = getPosition(item);
    if (
      kept.every(other => Math.abs(position - getPosition(other)) >= minGap)
    ) {
      kept.push(item);
    }
  }
  return kept;
}
