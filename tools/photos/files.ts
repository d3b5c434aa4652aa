import { mkdir, readdir, rm, rmdir } from 'node:fs/promises';
import path from 'node:path';
import { glob } from 'tinyglobby';
import writeFileAtomic from 'write-file-atomic';
import { type Photo, PHOTO_FOLDER } from './list';

/** A file appears whole or not at all, so a later run can trust any that it finds. */
export async function writeWhole(file: string, data: Buffer): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFileAtomic(file, data);
}

/** Removes photos that left the list, and the temporary files of a run that was killed. */
export async function removeUnlisted(assetsDir: string, photos: Photo[]): Promise<void> {
  const listed = new Set(photos.map(({ row }) => row.file));
  const present = await glob(`${PHOTO_FOLDER}/+([0-9])/+([0-9a-f]).avif*`, { cwd: assetsDir });
  for (const unlisted of present.filter((file) => !listed.has(file))) {
    const file = path.join(assetsDir, unlisted);
    const folder = path.dirname(file);
    await rm(file);
    if ((await readdir(folder)).length === 0) await rmdir(folder);
  }
}
