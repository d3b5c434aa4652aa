import { TEXT_RULES } from '~/lib/sightings/limits';
import type { Database } from '../database';

export async function readNote(db: Database, speciesId: number): Promise<string> {
  const [note] = await db.getAllAsync<{ text: string }>(
    'SELECT text FROM species_note WHERE species_id = ?',
    [speciesId],
  );
  return note?.text ?? '';
}

/** An empty note is deleted, not stored. */
export async function writeNote(db: Database, speciesId: number, typed: string): Promise<void> {
  const text = TEXT_RULES.speciesNote.tidy(typed);
  if (text === '') {
    await db.runAsync('DELETE FROM species_note WHERE species_id = ?', [speciesId]);
  } else {
    await db.runAsync(
      'INSERT OR REPLACE INTO species_note (species_id, text, updated_at) VALUES (?, ?, ?)',
      [speciesId, text, new Date().toISOString()],
    );
  }
}
