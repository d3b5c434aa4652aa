import type {
  Fix,
  Position,
  Sighting,
  SightingFields,
  SightingList,
} from '~/lib/sightings/sighting';
import type { Database } from '../database';
import { ensureList, listNamed, markListUsed } from './lists';
import { readSighting, readSightingsById } from './read-sightings';
import { putSighting } from './sighting-rows';

/** All that it takes to undo a deletion, even if the list has gone in the meantime. */
export interface DeletedSighting {
  sighting: Sighting;
  list: SightingList;
}

async function chooseList(db: Database, name: string): Promise<string> {
  const { id } = await listNamed(db, name);
  await markListUsed(db, id);
  return id;
}

export async function addSighting(
  db: Database,
  id: string,
  fields: SightingFields,
): Promise<Sighting> {
  const now = new Date().toISOString();
  const listId = await chooseList(db, fields.listName);
  const added = { ...fields, id, listId, createdAt: now, updatedAt: now };
  await putSighting(db, added);
  return added;
}

/** Touches only the given fields. */
export async function changeSighting(
  db: Database,
  id: string,
  changes: Partial<SightingFields>,
): Promise<Sighting> {
  const stored = await readSighting(db, id);
  if (Object.keys(changes).length === 0) return stored;
  const listId =
    changes.listName === undefined ? stored.listId : await chooseList(db, changes.listName);
  const changed = { ...stored, ...changes, listId, updatedAt: new Date().toISOString() };
  await putSighting(db, changed);
  return changed;
}

/** Gives a sighting the fix that was on its way when it was saved, unless it has a position by now. */
export async function attachFirstFix(db: Database, id: string, fix: Fix): Promise<Position | null> {
  const [stored] = await readSightingsById(db, [id]);
  if (stored?.position !== null) return null;
  return (await changeSighting(db, id, { position: { ...fix, source: 'gps' } })).position;
}

export async function deleteSighting(db: Database, id: string): Promise<DeletedSighting> {
  const sighting = await readSighting(db, id);
  const list = await listNamed(db, sighting.listName);
  await db.runAsync('DELETE FROM sighting WHERE id = ?', [id]);
  return { sighting, list };
}

export async function restoreSighting(
  db: Database,
  { sighting, list }: DeletedSighting,
): Promise<void> {
  await putSighting(db, { ...sighting, listId: (await ensureList(db, list)).id });
}
