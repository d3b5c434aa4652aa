import path from 'node:path';
import { bundledPhotos } from '../photos/bundled';
import { readContent } from './read-content';
import { toTables } from './tables';
import { writeDatabase } from './write-database';
import { writeDrawings } from './write-drawings';

/** Checks the content, then writes the drawings and the database. Faulty content writes nothing. */
export function buildCatalogue(contentDir: string, assetsDir: string) {
  const content = readContent(contentDir);
  const photos = bundledPhotos(contentDir, assetsDir, content.species);
  const drawings = writeDrawings(assetsDir, content.species);
  writeDatabase(path.join(assetsDir, 'catalogue.db'), toTables(content, drawings, photos));
  return { species: content.species.length, drawings: drawings.length, photos: photos.length };
}
