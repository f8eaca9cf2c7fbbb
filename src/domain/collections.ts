/** Groups `items` by key, in first-seen order. Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Orders by code unit: chronological for dates, and much faster than `localeCompare` on Hermes. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function getFirstItem<Item>(items: readonly Item[]): Item {
  const item = items[0];
  if (item === undefined) throw new Error('Expected items to hold at least one element');
  return item;
}

export function getLastItem<Item>(items: readonly Item[]): Item {
  return getFirstItem(items.slice(-1));
}
