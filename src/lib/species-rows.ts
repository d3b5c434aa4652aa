// A virtualized list takes one flat array, so galleries, letters and families all become rows.
import { chunk, groupBy } from 'es-toolkit';
import { initialOf, sortByName } from './ordering';
import type { NameMatch } from './search/near-misses';
import type { SearchResult } from './search/search';
import { FREQUENCIES, type Family, type Frequency, type NameOrder, type Species } from './species';

export type SpeciesRow =
  | { kind: 'tiles'; species: Species[] }
  | ({ kind: 'species'; first: boolean; last: boolean } & NameMatch)
  | { kind: 'letter'; letter: string }
  | { kind: 'frequency'; frequency: Frequency }
  | { kind: 'family'; family: Family; count: number; open: boolean }
  | { kind: 'hidden'; count: number }
  | { kind: 'byOtherName' | 'nearMisses' | 'nothing' };

const cardRows = (matches: NameMatch[], underHeader = false): SpeciesRow[] =>
  matches.map(({ species, via }, index) => ({
    kind: 'species',
    species,
    via,
    first: index === 0 && !underHeader,
    last: index === matches.length - 1,
  }));

export const plainRows = (species: Species[], underHeader = false): SpeciesRow[] =>
  cardRows(
    species.map((one) => ({ species: one })),
    underHeader,
  );

export const galleryRows = (species: Species[], columns: number): SpeciesRow[] =>
  chunk(species, columns).map((row) => ({ kind: 'tiles', species: row }));

/** A gallery that leads with what a walker is likeliest to meet, each part in the order given. */
export const likeliestFirstRows = (species: Species[], columns: number): SpeciesRow[] =>
  FREQUENCIES.flatMap((frequency) => {
    const tiles = galleryRows(
      species.filter((one) => one.frequency === frequency),
      columns,
    );
    return tiles.length > 0 ? [{ kind: 'frequency', frequency }, ...tiles] : [];
  });

export const alphabetRows = (species: Species[], order: NameOrder): SpeciesRow[] =>
  Object.entries(groupBy(species, (one) => initialOf(one, order))).flatMap(([letter, members]) => [
    { kind: 'letter', letter },
    ...plainRows(members),
  ]);

interface FamilyView {
  order: NameOrder;
  /** A search opens every family, so that its matches show. */
  searching: boolean;
  flipped: string[];
}

export function familyRows(species: Species[], families: Family[], view: FamilyView): SpeciesRow[] {
  const members = groupBy(species, (one) => one.family);
  return sortByName(families, view.order).flatMap((family) => {
    const own = members[family.latin] ?? [];
    const flipped = view.flipped.includes(family.latin);
    if (own.length === 0 && !flipped) return [];
    const open = view.searching !== flipped;
    return [
      { kind: 'family', family, count: own.length, open },
      ...(open ? plainRows(own, true) : []),
    ];
  });
}

/** What follows a search's own matches: other names, near misses, and what the state hides. */
export function searchExtraRows({
  matches,
  byOtherName,
  nearMisses,
  hiddenByState,
}: SearchResult): SpeciesRow[] {
  const group = (kind: 'byOtherName' | 'nearMisses', found: NameMatch[]): SpeciesRow[] =>
    found.length > 0 ? [{ kind }, ...cardRows(found)] : [];
  const rows = [...group('byOtherName', byOtherName), ...group('nearMisses', nearMisses)];
  if (hiddenByState > 0) rows.push({ kind: 'hidden', count: hiddenByState });
  return rows.length + matches.length > 0 ? rows : [{ kind: 'nothing' }];
}
