import { TEXT_RULES } from '~/lib/sightings/limits';
import type { Position, Sighting } from '~/lib/sightings/sighting';
import { foldText } from '~/lib/text';
import type { Database, SqlValue } from '../database';

type SightingRow = Omit<Sighting, 'position'> & {
  source: Position['source'] | 'none';
  lat: number;
  lon: number;
  accuracyM: number | null;
};

function toSighting({ source, lat, lon, accuracyM, ...rest }: SightingRow): Sighting {
  if (source === 'none') return { ...rest, position: null };
  return {
    ...rest,
    position: source === 'gps' ? { source, lat, lon, accuracyM } : { source, lat, lon },
  };
}

/** `clauses` is the SQL that follows `FROM sighting`. */
export async function selectSightings(
  db: Database,
  clauses: string,
  params: SqlValue[],
): Promise<Sighting[]> {
  const rows = await db.getAllAsync<SightingRow>(
    `SELECT sighting.id, species_id AS speciesId, list_id AS listId, observed_at AS observedAt,
       (SELECT name FROM sighting_list WHERE sighting_list.id = list_id) AS listName,
       place_name AS placeName, position_source AS source, lat, lon, accuracy_m AS accuracyM,
       note, created_at AS createdAt, updated_at AS updatedAt
     FROM sighting ${clauses}`,
    params,
  );
  return rows.map(toSighting);
}

export async function putSighting(db: Database, sighting: Sighting): Promise<void> {
  const { position } = sighting;
  const row = {
    id: sighting.id,
    species_id: sighting.speciesId,
    list_id: sighting.listId,
    observed_at: sighting.observedAt,
    observed_ms: Date.parse(sighting.observedAt),
    place_name: TEXT_RULES.placeName.tidy(sighting.placeName),
    // SQLite folds ASCII only, so the sort key is made here.
    place_key: foldText(sighting.placeName),
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    accuracy_m: position?.source === 'gps' ? position.accuracyM : null,
    position_source: position?.source ?? 'none',
    note: TEXT_RULES.note.tidy(sighting.note),
    created_at: sighting.createdAt,
    updated_at: sighting.updatedAt,
  };
  const columns = Object.keys(row);
  await db.runAsync(
    `INSERT OR REPLACE INTO sighting (${columns}) VALUES (${columns.map(() => '?')})`,
    Object.values(row),
  );
}
