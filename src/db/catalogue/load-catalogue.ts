import { indexCatalogue, type Catalogue, type CatalogueContent } from '~/lib/catalogue';
import { spellNames } from '~/lib/search/spelling';
import type { Family, Species, UsState } from '~/lib/species';
import type { Database } from '../database';

type JsonColumn = 'states' | 'otherNames' | 'synonyms' | 'key';
type FlagColumn = 'rare' | 'harmsOnTouch';
type SpeciesRow = Omit<Species, JsonColumn | FlagColumn | 'spellings'> &
  Record<JsonColumn, string> &
  Record<FlagColumn, number>;

const SPECIES = `
  SELECT id, english_name AS english, latin_name AS latin, family_latin AS family, "group",
    frequency, rare, range_states AS states, other_names AS otherNames, synonyms, key_json AS key,
    json_extract(caution_json, '$.touch') IS NOT NULL AS harmsOnTouch,
    (SELECT file FROM photo WHERE species_id = species.id AND type = 'habit' ORDER BY sort)
      AS habitPhoto,
    (SELECT file FROM drawing WHERE species_id = species.id AND type = 'habit') AS habitDrawing,
    (SELECT file FROM drawing WHERE species_id = species.id AND type = 'leaf') AS leafDrawing
  FROM species`;

function toSpecies(row: SpeciesRow): Species {
  const otherNames: string[] = JSON.parse(row.otherNames);
  const synonyms: string[] = JSON.parse(row.synonyms);
  return {
    ...row,
    rare: Boolean(row.rare),
    harmsOnTouch: Boolean(row.harmsOnTouch),
    states: JSON.parse(row.states),
    key: JSON.parse(row.key),
    otherNames,
    synonyms,
    spellings: spellNames(row, [...otherNames, ...synonyms]),
  };
}

/** Reads everything but the accounts and pictures. */
export async function loadCatalogue(db: Database): Promise<Catalogue> {
  // expo-sqlite has no read-only flag.
  await db.execAsync('PRAGMA query_only = ON');
  const all = <Row>(sql: string) => db.getAllAsync<Row>(sql, []);

  const [dataVersion] = await all<CatalogueContent['dataVersion']>(
    'SELECT version, species_count AS speciesCount, photo_count AS photoCount FROM data_version',
  );
  if (!dataVersion) throw new Error('The species data has no version.');
  const glossary = await all<{ term: string; forms: string; meaning: string }>(
    'SELECT term, forms, meaning FROM glossary ORDER BY term COLLATE NOCASE',
  );
  return indexCatalogue({
    dataVersion,
    species: (await all<SpeciesRow>(SPECIES)).map(toSpecies),
    families: await all<Family>('SELECT latin, english, know_by AS knowBy FROM family'),
    states: await all<UsState>('SELECT code, name, outline FROM state ORDER BY name'),
    glossary: glossary.map((entry) => ({ ...entry, forms: JSON.parse(entry.forms) })),
  });
}
