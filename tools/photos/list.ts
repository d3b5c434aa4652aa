import { createHash } from 'node:crypto';
import path from 'node:path';
import { z } from 'zod';
import { PICTURE_TYPES } from '~/lib/pictures';
import { ContentError, readEach } from '../catalogue/content-error';
import { conform } from '../catalogue/read-yaml';
import type { PhotoRow } from '../catalogue/tables';
import { readCsv } from './read-csv';

export const PHOTO_FOLDER = 'photos';
const FILE_NAME_LENGTH = 12;

/** Only licences that let the app be given away or sold. */
const OPEN_LICENCE = /^(Public domain|CC0( 1\.0)?|CC BY(-SA)?( \d\.\d( [A-Z]{2})?)?)$/;

const webAddress = z.url({
  protocol: /^https?$/,
  error: ({ input }) => `"${input}" is not an http:// or https:// address`,
});

const rowSchema = z
  .object({
    species: z.string(),
    type: z.string().toLowerCase().pipe(z.enum(PICTURE_TYPES)),
    address: webAddress,
    page: webAddress,
    author: z.string(),
    licence: z.string().regex(OPEN_LICENCE, {
      error: ({ input }) =>
        `"${input}" is not Public domain, CC0, CC BY or CC BY-SA (as in "CC BY-SA 4.0")`,
    }),
  })
  .refine(({ author, licence }) => author !== '' || !licence.startsWith('CC BY'), {
    path: ['author'],
    error: 'is empty, but this licence requires a credit',
  });

export interface NamedSpecies {
  id: number;
  latin: string;
}

export interface Photo {
  latin: string;
  address: string;
  row: PhotoRow;
}

export const addressHash = (address: string): string =>
  createHash('sha256').update(address).digest('hex');

/** Reads photos.csv, or throws a ContentError that lists all that is wrong with it. */
export function readPhotoList(contentDir: string, species: NamedSpecies[]): Photo[] {
  const file = path.join(contentDir, 'photos.csv');
  const idOf = new Map(species.map(({ latin, id }) => [latin, id]));
  const lineOf = new Map<string, number>();
  const rows = readCsv(file, Object.keys(rowSchema.shape));

  return readEach([...rows.entries()], ([sort, { line, cells }]) => {
    const where = `${file}: line ${line}`;
    const {
      species: latin,
      type,
      address,
      page,
      author,
      licence,
    } = conform(rowSchema, cells, where);
    const id = idOf.get(latin);
    if (id === undefined) {
      throw new ContentError([`${where}: species: "${latin}" is not a Latin name in the guide`]);
    }
    if (lineOf.has(address)) {
      throw new ContentError([`${where}: address: is already on line ${lineOf.get(address)}`]);
    }
    lineOf.set(address, line);

    const name = addressHash(address).slice(0, FILE_NAME_LENGTH);
    const credit = [author, licence].filter(Boolean).join(', ');
    return {
      latin,
      address,
      row: { species_id: id, type, file: `${PHOTO_FOLDER}/${id}/${name}.avif`, credit, page, sort },
    };
  });
}
