import type { SpeciesKey } from './key/questions';
import type { Picture } from './pictures';
import type { Spellings } from './search/spelling';

export const GROUPS = ['conifer', 'deciduous'] as const;
export type Group = (typeof GROUPS)[number];

/** How often a walker meets a species within its own range, likeliest first. */
export const FREQUENCIES = ['common', 'occasional', 'scarce'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export type NameOrder = 'english' | 'latin';

/** Anything with two names: a species or a family. */
export interface Named {
  english: string;
  latin: string;
}

/** What lists, search and the key need of a species. Every one is held in memory. */
export interface Species extends Named {
  id: number;
  family: string;
  group: Group;
  frequency: Frequency;
  rare: boolean;
  harmsOnTouch: boolean;
  states: string[];
  otherNames: string[];
  synonyms: string[];
  spellings: Spellings;
  key: SpeciesKey;
  /** Paths under assets/, for tiles and rows. */
  habitPhoto: string | null;
  habitDrawing: string;
  leafDrawing: string;
}

export interface Family extends Named {
  knowBy: string;
}

export interface UsState {
  code: string;
  name: string;
  /** An SVG path within `RANGE_MAP_SIZE`. */
  outline: string;
}

export const RANGE_MAP_SIZE = { width: 975, height: 610 };

export const ACCOUNT_SECTIONS = [
  'description',
  'size',
  'leaves',
  'flowers',
  'fruit',
  'bark',
  'twigs',
  'habitat',
] as const;
export type AccountSection = (typeof ACCOUNT_SECTIONS)[number];

/** Gravest first. Only `touch` is also shown on tiles and rows. */
export const CAUTIONS = ['touch', 'poison', 'irritant', 'animals'] as const;
export type Caution = (typeof CAUTIONS)[number];

export interface LookAlike {
  id: number;
  difference: string;
}

/** The rest of a species, read when its page opens. */
export interface SpeciesDetail {
  account: Record<AccountSection | 'look_for', string>;
  caution: Partial<Record<Caution, string>>;
  similar: LookAlike[];
  pictures: Picture[];
}

/** A null state stands for "All states". */
export const growsIn = (species: Species, state: string | null): boolean =>
  state === null || species.states.includes(state);

export const nativeTo = (species: Species[], state: string | null): Species[] =>
  state === null ? species : species.filter((one) => growsIn(one, state));
