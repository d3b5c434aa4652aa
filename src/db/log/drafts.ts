import type { Draft } from '~/lib/sightings/draft';
import type { Database } from '../database';

export async function readDraft(db: Database): Promise<Draft | null> {
  const [row] = await db.getAllAsync<{ json: string }>('SELECT json FROM draft', []);
  return row ? JSON.parse(row.json) : null;
}

export async function writeDraft(db: Database, draft: Draft): Promise<void> {
  await db.runAsync('INSERT OR REPLACE INTO draft (id, json) VALUES (1, ?)', [
    JSON.stringify(draft),
  ]);
}

export async function clearDraft(db: Database): Promise<void> {
  await db.runAsync('DELETE FROM draft', []);
}
