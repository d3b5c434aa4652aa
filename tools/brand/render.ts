// Renders the app's icons and splash from assets/brand/seed.svg.
import sharp from 'sharp';
import { PALETTES } from '~/theme/colors';

const FOLDER = 'assets/brand';

/** The seed fits the circle inside its SVG. `share` is that circle's width against the image's. */
const IMAGES = [
  { name: 'icon', size: 1024, share: 0.96, onPaper: true },
  // A launcher may crop all but the middle 66 of 108 parts.
  { name: 'adaptive-icon', size: 1024, share: 0.56, onPaper: false },
  // Android crops a splash to a circle too.
  { name: 'splash', size: 1024, share: 0.9, onPaper: false },
  { name: 'favicon', size: 48, share: 1, onPaper: true },
];

async function render({ name, size, share, onPaper }: (typeof IMAGES)[number]) {
  const margin = Math.round((size * (1 - share)) / 2);
  const background = onPaper ? PALETTES.light.paper : 'transparent';
  await sharp(`${FOLDER}/seed.svg`)
    .resize(size - 2 * margin)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background })
    .flatten(onPaper && { background })
    .toFile(`${FOLDER}/${name}.png`);
}

void Promise.all(IMAGES.map(render));
