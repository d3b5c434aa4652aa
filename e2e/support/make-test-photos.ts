// Makes a few plain AVIF files for the web build to bundle, and a catalogue that lists them.
import { copyFileSync, mkdirSync } from 'node:fs';
import { Database } from 'node-sqlite3-wasm';
import sharp from 'sharp';

const FOLDER = 'dev/test-photos';
const CATALOGUE = `${FOLDER}/catalogue.db`;

const PHOTOS = [
  { species: 'Agarita', type: 'habit', width: 720, height: 540 },
  { species: 'White oak', type: 'habit', width: 540, height: 720 },
  { species: 'White oak', type: 'bark', width: 540, height: 720 },
  { species: 'White oak', type: 'other', width: 720, height: 540 },
  { species: 'Post oak', type: 'other', width: 720, height: 540 },
];

async function make() {
  mkdirSync(FOLDER, { recursive: true });
  copyFileSync('assets/catalogue.db', CATALOGUE);
  const db = new Database(CATALOGUE);
  db.run('DELETE FROM photo');
  for (const [sort, { species, type, ...size }] of PHOTOS.entries()) {
    const file = `test-photos/${sort}.avif`;
    const background = `hsl(${60 + sort * 25}, 35%, 40%)`;
    await sharp({ create: { ...size, channels: 3, background } }).toFile(`dev/${file}`);
    db.run(
      `INSERT INTO photo (species_id, type, file, credit, page, sort)
       SELECT id, ?, ?, 'Test image, CC0', 'http://127.0.0.1/', ? FROM species WHERE english_name = ?`,
      [type, file, sort, species],
    );
  }
  db.run('UPDATE data_version SET photo_count = ?', PHOTOS.length);
  db.close();
}

void make();
