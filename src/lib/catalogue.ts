import { termMarker, type GlossaryEntry } from './glossary';
import { sortByName } from './ordering';
import type { Family, Species, UsState } from './species';

export interface CatalogueContent {
  species: Species[];
  families: Family[];
  states: UsState[];
  glossary: GlossaryEntry[];
  dataVersion: { version: string; speciesCount: number; photoCount: number };
}

/** Sorts and indexes the content once, so that no screen has to. */
export function indexCatalogue({
  species,
  families,
  states,
  glossary,
  dataVersion,
}: CatalogueContent) {
  return {
    sorted: { english: sortByName(species, 'english'), latin: sortByName(species, 'latin') },
    species: new Map(species.map((one) => [one.id, one])),
    families: new Map(families.map((family) => [family.latin, family])),
    states: new Map(states.map((state) => [state.code, state])),
    glossary,
    markTerms: termMarker(glossary),
    dataVersion,
  };
}

export type Catalogue = ReturnType<typeof indexCatalogue>;
