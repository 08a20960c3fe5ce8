export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Keeps the first item for each key. */
export function uniqueBy<Item>(items: Iterable<Item>, keyOf: (item: Item) => unknown): Item[] {
  const seen = new Set();
  return [...items].filter((item) => seen.size < seen.add(keyOf(item)).size);
}

export function chunked<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export interface ListEdit {
  add?: readonly string[];
  remove?: readonly string[];
}

/** Lists travel as additions and removals, so that two phones adding one item each keep both. */
export function editList(
  items: readonly string[],
  { add = [], remove = [] }: ListEdit,
  keyOf: (item: string) => string = (item) => item,
): string[] {
  const dropped = new Set(remove.map(keyOf));
  return uniqueBy([...items.filter((item) => !dropped.has(keyOf(item))), ...add], keyOf);
}

/** The edit that turns one list into another. */
export function diffList(
  before: readonly string[],
  after: readonly string[],
): { add: string[]; remove: string[] } {
  return { add: editList(after, { remove: before }), remove: editList(before, { remove: after }) };
}

/** Orders ISO times, ids and folded text. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Drops the keys that a partial edit left undefined, so that spreading it erases nothing. */
export function definedOnly<Value extends object>(value: Value): Partial<Value> {
  return Object.fromEntries(
    Object.entries(value).filter(([, field]) => field !== undefined),
  ) as Partial<Value>;
}
