import { parseArgs } from 'node:util';
import { buildCatalogue } from './build';
import { ContentError } from './content-error';

const { values: folders } = parseArgs({
  options: {
    content: { type: 'string', default: 'catalogue' },
    assets: { type: 'string', default: 'assets' },
  },
});

try {
  const { species, drawings, photos } = buildCatalogue(folders.content, folders.assets);
  console.log(`Catalogue: ${species} species, ${drawings} drawings, ${photos} photos.`);
  if (photos === 0) console.log('To add the photos, run `npm run photos`.');
} catch (error) {
  if (!(error instanceof ContentError)) throw error;
  console.error(`${error.message}\n\nThe catalogue was not rebuilt.`);
  process.exitCode = 1;
}
