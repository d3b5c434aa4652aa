import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { SingleBar } from 'cli-progress';
import { ContentError } from '../catalogue/content-error';
import { readSpecies } from '../catalogue/read-species';
import { ARCHIVES } from './archives';
import { buildPhotos } from './build';
import { RunFailure } from './errors';
import { readPhotoList } from './list';

const CONTENT_DIR = 'catalogue';

const USAGE = `Downloads the photos in catalogue/photos.csv and encodes them for the app.

npm run photos -- [options]
  --offline       download nothing; build from the cache, without writing to it
  --cache <dir>   where the originals are kept (default .cache/photos)
  --assets <dir>  where photos/ is written (default assets)
  --strict        fail if too many are missing or they are too large for a store build`;

async function main() {
  const { values: flags } = parseArgs({
    options: {
      offline: { type: 'boolean', default: false },
      cache: { type: 'string', default: '.cache/photos' },
      assets: { type: 'string', default: 'assets' },
      strict: { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (flags.help) return console.log(USAGE);
  if (existsSync('.env')) process.loadEnvFile();

  await buildPhotos(readPhotoList(CONTENT_DIR, readSpecies(CONTENT_DIR)), {
    archives: ARCHIVES,
    contact: process.env.PHOTO_CONTACT,
    cacheDir: flags.cache,
    assetsDir: flags.assets,
    offline: flags.offline,
    strict: flags.strict,
    log: console.log,
    progress: new SingleBar({
      format: '{bar} {value} of {total} photos, {eta_formatted} left',
      etaBuffer: 100,
      // A build server's log gets a line every half minute.
      noTTYOutput: true,
      notTTYSchedule: 30_000,
    }),
  });
}

main().catch((error) => {
  // Node's own errors, such as a mistyped flag or a full disk, carry a code and a clear message.
  const isWorded = error instanceof RunFailure || error instanceof ContentError || 'code' in error;
  console.error(isWorded ? error.message : error);
  // Exits at once, as downloads may still be queued.
  process.exit(1);
});
