import type { PictureType, PlantPart } from '~/lib/pictures';
import { keyAnswers } from './key-answers';
import type { Content } from './read-content';
import { stateOutlines } from './state-outlines';

export type DrawingRow = { species_id: number; type: PlantPart; file: string; caption: string };
export type PhotoRow = {
  species_id: number;
  type: PictureType;
  file: string;
  credit: string;
  page: string;
  sort: number;
};

/** Rows by table name, as schema.sql has them. Lists and objects are stored as JSON. */
export type Tables = Record<string, Record<string, unknown>[]>;

function speciesRows({ species, families }: Content) {
  const idOf = new Map(species.map(({ latin, id }) => [latin, id]));
  return species.map((record) => {
    const key = keyAnswers(record);
    return {
      id: record.id,
      english_name: record.name,
      latin_name: record.latin,
      family_latin: record.family,
      family_english: families[record.family]?.name,
      group: record.group,
      leaf_shape: key.leaf_shape[0],
      habit: record.plant.habit[0],
      rare: record.rare,
      frequency: record.frequency,
      max_height_ft: record.plant.height_ft[1],
      range_states: record.states,
      other_names: record.other_names,
      synonyms: record.synonyms,
      key_json: key,
      caution_json: record.caution,
      similar_json: Object.entries(record.similar).map(([latin, difference]) => ({
        id: idOf.get(latin),
        difference,
      })),
      account_json: record.account,
    };
  });
}

export function toTables(content: Content, drawings: DrawingRow[], photos: PhotoRow[]): Tables {
  const { species, families, states, glossary, edition } = content;
  const outlines = stateOutlines();
  return {
    species: speciesRows(content),
    photo: photos,
    drawing: drawings,
    family: Object.entries(families).map(([latin, { name, know_by }]) => ({
      latin,
      english: name,
      know_by,
    })),
    state: Object.entries(states).map(([code, name]) => ({
      code,
      name,
      outline: outlines.get(name),
    })),
    glossary: Object.entries(glossary).map(([term, entry]) => ({ term, ...entry })),
    data_version: [
      { version: edition.version, species_count: species.length, photo_count: photos.length },
    ],
  };
}
