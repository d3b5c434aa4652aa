import { GROUPS, type Named, type NameOrder, type Species } from './species';
import { foldText } from './text';

const sortKey = (name: string): string => foldText(name).replace(/-/g, ' ').replace(/[.']/g, '');

/** A to Z by whichever name is shown first, word by word. */
export function sortByName<T extends Named>(items: T[], order: NameOrder): T[] {
  return items
    .map((item) => ({ item, key: sortKey(item[order]) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

export const initialOf = (named: Named, order: NameOrder): string => named[order].charAt(0);

/** Conifers, then the rest, each in the order given. */
export const conifersFirst = (species: Species[]): Species[] =>
  GROUPS.flatMap((group) => species.filter((one) => one.group === group));
