import { difference, uniq } from 'es-toolkit';

export const COMPARE_LIMIT = 16;

/** Inserts the species that the set lacks: all of them, or none if they would not all fit. */
export function withAdded(set: number[], ids: number[], at = set.length): number[] {
  const added = difference(uniq(ids), set);
  if (set.length + added.length > COMPARE_LIMIT) return set;
  return [...set.slice(0, at), ...added, ...set.slice(at)];
}
