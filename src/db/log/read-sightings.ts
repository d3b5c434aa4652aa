import type { PlacedSighting } from '~/lib/map/clusters';
import type { Sighting, SightingFilter } from '~/lib/sightings/sighting';
import type { Database } from '../database';
import { LogError } from './log-error';
import { selectSightings } from './sighting-rows';

/** Names live in the catalogue, so a sort by name arrives as species ids in order. */
export type SightingOrder = 'date' | 'place' | { speciesIds: number[] };

const NEWEST_FIRST = 'observed_ms DESC, created_at DESC, sighting.id';
const ORDER_BY = { date: NEWEST_FIRST, place: `place_key = '', place_key, ${NEWEST_FIRST}` };

function matching({ listId, speciesId }: SightingFilter) {
  const given = Object.entries({ list_id: listId, species_id: speciesId }).filter(
    ([, value]) => value !== null,
  );
  return {
    where: `WHERE ${given.map(([column]) => `${column} = ?`).join(' AND ') || 'true'}`,
    params: given.map(([, value]) => value),
  };
}

export function countBySpecies(db: Database, filter: SightingFilter) {
  const { where, params } = matching(filter);
  return db.getAllAsync<{ id: number; count: number }>(
    `SELECT species_id AS id, count(*) AS count FROM sighting ${where} GROUP BY 1 ORDER BY 1`,
    params,
  );
}

/** As many of the logged species, in order, as it takes to fill `limit` rows. Unknown ones go last. */
async function leadingSpecies(
  db: Database,
  filter: SightingFilter,
  order: number[],
  limit: number,
) {
  const logged = await countBySpecies(db, filter);
  const ranks = new Map(order.map((id, rank) => [id, rank]));
  const rankOf = (id: number) => ranks.get(id) ?? order.length;

  const leading: number[] = [];
  let rows = 0;
  for (const { id, count } of logged.sort((a, b) => rankOf(a.id) - rankOf(b.id))) {
    if (rows >= limit) break;
    leading.push(id);
    rows += count;
  }
  return leading;
}

/** The first `limit` sightings, so that a long log opens as quickly as a short one. */
export async function readSightings(
  db: Database,
  filter: SightingFilter,
  order: SightingOrder,
  limit: number,
): Promise<Sighting[]> {
  const { where, params } = matching(filter);
  if (typeof order === 'string') {
    return selectSightings(db, `${where} ORDER BY ${ORDER_BY[order]} LIMIT ?`, [...params, limit]);
  }
  const species = await leadingSpecies(db, filter, order.speciesIds, limit);
  return selectSightings(
    db,
    `JOIN json_each(?) AS ranked ON species_id = ranked.value
     ${where} ORDER BY ranked.key, ${NEWEST_FIRST} LIMIT ?`,
    [JSON.stringify(species), ...params, limit],
  );
}

export const readSightingsById = (db: Database, ids: string[]): Promise<Sighting[]> =>
  selectSightings(
    db,
    `WHERE sighting.id IN (SELECT value FROM json_each(?)) ORDER BY ${NEWEST_FIRST}`,
    [JSON.stringify(ids)],
  );

export async function readSighting(db: Database, id: string): Promise<Sighting> {
  const [sighting] = await readSightingsById(db, [id]);
  if (!sighting) throw new LogError('sightingGone');
  return sighting;
}

export async function countSightings(db: Database, filter: SightingFilter): Promise<number> {
  const { where, params } = matching(filter);
  const [row] = await db.getAllAsync<{ count: number }>(
    `SELECT count(*) AS count FROM sighting ${where}`,
    params,
  );
  return row?.count ?? 0;
}

export function readPlacedSightings(
  db: Database,
  filter: SightingFilter,
): Promise<PlacedSighting[]> {
  const { where, params } = matching(filter);
  return db.getAllAsync(
    `SELECT id, species_id AS speciesId, lat, lon FROM sighting ${where} AND lat IS NOT NULL`,
    params,
  );
}

export async function readUnplacedIds(db: Database, filter: SightingFilter): Promise<string[]> {
  const { where, params } = matching(filter);
  const rows = await db.getAllAsync<{ id: string }>(
    `SELECT id FROM sighting ${where} AND lat IS NULL`,
    params,
  );
  return rows.map(({ id }) => id);
}
