import { v4 as uuid } from 'uuid';
import { TEXT_RULES } from '~/lib/sightings/limits';
import { GENERAL_LIST, type CountedList, type SightingList } from '~/lib/sightings/sighting';
import { foldText } from '~/lib/text';
import type { Database } from '../database';
import { LogError } from './log-error';

const LIST_COLUMNS = 'id, name, created_at AS createdAt';

export const readLists = (db: Database): Promise<CountedList[]> =>
  db.getAllAsync(
    `SELECT ${LIST_COLUMNS}, (SELECT count(*) FROM sighting WHERE list_id = list.id) AS count
     FROM sighting_list AS list ORDER BY name_key`,
    [],
  );

async function findList(db: Database, column: 'id' | 'name_key', value: string) {
  const sql = `SELECT ${LIST_COLUMNS} FROM sighting_list WHERE ${column} = ?`;
  return (await db.getAllAsync<SightingList>(sql, [value]))[0];
}

export async function readLastUsedListName(db: Database): Promise<string> {
  const [list] = await db.getAllAsync<{ name: string }>(
    'SELECT name FROM sighting_list WHERE use_order > 0 ORDER BY use_order DESC LIMIT 1',
    [],
  );
  return list?.name ?? GENERAL_LIST;
}

export async function markListUsed(db: Database, id: string): Promise<void> {
  await db.runAsync(
    'UPDATE sighting_list SET use_order = (SELECT max(use_order) + 1 FROM sighting_list) WHERE id = ?',
    [id],
  );
}

/** This very list if it still exists, else the one that has its name, else the list stored anew. */
export async function ensureList(db: Database, list: SightingList): Promise<SightingList> {
  const key = foldText(list.name);
  const existing = (await findList(db, 'id', list.id)) ?? (await findList(db, 'name_key', key));
  if (existing) return existing;
  await db.runAsync(
    'INSERT INTO sighting_list (id, name, name_key, created_at) VALUES (?, ?, ?, ?)',
    [list.id, list.name, key, list.createdAt],
  );
  return list;
}

/** The list of this name, whatever its case, accents or spacing; made if there is none. */
export const listNamed = (db: Database, name: string): Promise<SightingList> =>
  ensureList(db, {
    id: uuid(),
    name: TEXT_RULES.listName.tidy(name),
    createdAt: new Date().toISOString(),
  });

export async function renameList(db: Database, id: string, name: string): Promise<void> {
  const key = foldText(name);
  const holder = await findList(db, 'name_key', key);
  if (holder && holder.id !== id) throw new LogError('listNameTaken');
  await db.runAsync('UPDATE sighting_list SET name = ?, name_key = ? WHERE id = ?', [
    TEXT_RULES.listName.tidy(name),
    key,
    id,
  ]);
}

export async function deleteListAndSightings(db: Database, id: string): Promise<void> {
  await db.runAsync('DELETE FROM sighting WHERE list_id = ?', [id]);
  await db.runAsync('DELETE FROM sighting_list WHERE id = ?', [id]);
}

/** Deletes a list and moves its sightings to General. General itself is left as it is. */
export async function dissolveList(db: Database, id: string): Promise<void> {
  const general = await listNamed(db, GENERAL_LIST);
  if (general.id === id) return;
  await db.runAsync('UPDATE sighting SET list_id = ?, updated_at = ? WHERE list_id = ?', [
    general.id,
    new Date().toISOString(),
    id,
  ]);
  await deleteListAndSightings(db, id);
}
