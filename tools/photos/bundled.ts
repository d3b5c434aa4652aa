import { existsSync } from 'node:fs';
import path from 'node:path';
import type { PhotoRow } from '../catalogue/tables';
import { type NamedSpecies, readPhotoList } from './list';

/** The listed photos whose files are really among the assets, in display order. */
export function bundledPhotos(
  contentDir: string,
  assetsDir: string,
  species: NamedSpecies[],
): PhotoRow[] {
  return readPhotoList(contentDir, species)
    .map(({ row }) => row)
    .filter(({ file }) => existsSync(path.join(assetsDir, file)));
}
