/** Groups `items` by key, in the order of each key's first item. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

type AwaitedFields<Fields> = {[Name in keyof Fields]: Awaited<Fields[Name]>};

/** `Promise.all` for the fields of an object. */
export async function awaitFields<Fields extends object>(
  fields: Fields,
): Promise<AwaitedFields<Fields>> {
  const values = await Promise.all(Object.values(fields));
  return Object.fromEntries(
    Object.keys(fields).map((name, index) => [name, values[index]]),
  ) as AwaitedFields<Fields>;
}
