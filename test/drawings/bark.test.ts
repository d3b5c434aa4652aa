import { mean, median } from 'd3-array';
import sharp from 'sharp';
import { traitSchemas } from '../../tools/catalogue/traits';
import { drawBark } from '../../tools/drawings/bark';
import { expectPhoneSafe } from './phone-safe';
import { species } from './plates';

const trees = species.filter(({ plant }) => plant.habit[0] === 'tree');
const TYPES = traitSchemas.bark.shape.type.unwrap().options;
const barkOf = (bark) =>
  drawBark({ ...trees[0], bark: traitSchemas.bark.parse({ color: 'gray', ...bark }) }).svg;

async function brightness(svg, left) {
  const strip = { left, top: 0, width: 100, height: 1000 };
  return mean(await sharp(Buffer.from(svg)).extract(strip).removeAlpha().raw().toBuffer());
}

test('every tree has a small bark drawing that phones can decode', () => {
  const pictures = trees.map((tree) => drawBark(tree).svg);
  pictures.forEach(expectPhoneSafe);
  expect(median(pictures, ({ length }) => length)).toBeLessThan(22_000);
});

test('a plant that is usually a shrub has none, nor has bark of no recorded type', () => {
  expect(species.filter((record) => !trees.includes(record) && drawBark(record))).toEqual([]);
  expect(drawBark({ ...trees[0], bark: { ...trees[0].bark, type: undefined } })).toBeUndefined();
});

test('each type has its own picture, which is the same every time', () => {
  const draw = () => TYPES.map((type) => barkOf({ type }));
  const pictures = draw();
  expect(new Set(pictures).size).toBe(TYPES.length);
  expect(draw()).toEqual(pictures);
});

test('every type shows any detail, and stays small in its busiest relief', () => {
  const relief = 'fine';
  for (const type of TYPES) {
    const plain = barkOf({ type, relief });
    for (const details of ['scars', 'curls', 'thorns', 'blisters', 'fluted']) {
      const svg = barkOf({ type, relief, details });
      expectPhoneSafe(svg);
      expect(svg === plain).toBe(type === 'ribbed' && details === 'thorns');
    }
  }
});

test('the trunk is lit from the left, in its recorded color', async () => {
  const gray = barkOf({ type: 'smooth' });
  const white = barkOf({ type: 'smooth', color: 'white' });
  expect(await brightness(gray, 280)).toBeGreaterThan((await brightness(gray, 700)) + 25);
  expect(await brightness(white, 280)).toBeGreaterThan((await brightness(gray, 280)) + 50);
});
