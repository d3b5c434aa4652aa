import type { Picture } from '~/lib/pictures';
import type { SpeciesDetail } from '~/lib/species';
import type { Database } from '../database';

const PHOTOS = `
  SELECT 'photo' AS kind, type, file, credit AS caption, page
  FROM photo WHERE species_id = ? ORDER BY sort`;

const DRAWINGS = `
  SELECT 'drawing' AS kind, type, file, caption, NULL AS page FROM drawing WHERE species_id = ?`;

/** A species' account and pictures, photos first; null if it has left the catalogue. */
export async function readDetail(db: Database, id: number): Promise<SpeciesDetail | null> {
  const [row] = await db.getAllAsync<Record<`${'account' | 'caution' | 'similar'}_json`, string>>(
    'SELECT account_json, caution_json, similar_json FROM species WHERE id = ?',
    [id],
  );
  if (!row) return null;
  return {
    account: JSON.parse(row.account_json),
    caution: JSON.parse(row.caution_json),
    similar: JSON.parse(row.similar_json),
    pictures: [
      ...(await db.getAllAsync<Picture>(PHOTOS, [id])),
      ...(await db.getAllAsync<Picture>(DRAWINGS, [id])),
    ],
  };
}
