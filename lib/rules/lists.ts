/** Keeps the order of the items, and of the keys as they first appear. */
export function groupedBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const byId = <Item extends { id: string }>(items: readonly Item[]) =>
  new Map<string | null, Item>(items.map((item) => [item.id, item]));

/** For plain data whose keys were written in one order. */
export const isSame = (a: unknown, b: unknown) =>
  a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

const isPlain = (value: unknown): value is Record<string, unknown> =>
  Array.isArray(value) || (typeof value === 'object' && value?.constructor === Object);

/** `fresh`, with the old object in place of each part that has not changed, so that what shows it need not redraw. */
export function sharedWith<Value>(old: unknown, fresh: Value): Value {
  if (!isPlain(old) || !isPlain(fresh) || Array.isArray(old) !== Array.isArray(fresh)) return fresh;
  const parts = Object.entries(fresh).map(([key, part]) => [key, sharedWith(old[key], part)] as const);
  if (
    parts.length === Object.keys(old).length &&
    parts.every(([key, part]) => key in old && part === old[key])
  )
    return old as Value;
  return (Array.isArray(fresh) ? parts.map(([, part]) => part) : Object.fromEntries(parts)) as Value;
}
