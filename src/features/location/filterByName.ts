import { foldTownName } from './townName';

/** Returns the `items` with a name that contains `text`, those that begin with it first. */
export function filterByName<Item>(
  items: readonly Item[],
  getNames: (item: Item) => string[],
  text: string,
): Item[] {
  const query = foldTownName(text);
  if (query === '') return [...items];
  const candidates = items.flatMap(item => getNames(item).map(name => ({ item, name })));
  // One call folds all names far faster than one call each.
  const foldedNames = foldTownName(candidates.map(({ name }) => name).join('\n')).split('\n');
  const beginning = candidates.filter((_, index) => foldedNames[index]?.startsWith(query));
  const containing = candidates.filter((_, index) => foldedNames[index]?.includes(query));
  return [...new Set([...beginning, ...containing].map(({ item }) => item))];
}
