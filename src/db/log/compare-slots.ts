import type { Database } from '../database';

export async function readCompareSet(db: Database): Promise<number[]> {
  const slots = await db.getAllAsync<{ id: number }>(
    'SELECT species_id AS id FROM compare_slot ORDER BY position',
    [],
  );
  return slots.map(({ id }) => id);
}

/** Replaces the set with what `change` makes of it, and returns both. */
export async function changeCompareSet(db: Database, change: (ids: number[]) => number[]) {
  const before = await readCompareSet(db);
  const after = change(before);
  await db.runAsync('DELETE FROM compare_slot', []);
  await db.runAsync(
    'INSERT INTO compare_slot (position, species_id) SELECT key, value FROM json_each(?)',
    [JSON.stringify(after)],
  );
  return { before, after };
}
