import { median } from 'd3-array';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { traitSchemas } from '../../tools/catalogue/traits';
import { ACCENT } from '../../tools/drawings/canvas';
import { drawHabit } from '../../tools/drawings/habit';
import { FIGURE_COLORS } from '../../tools/drawings/habit/stage';
import { expectPhoneSafe } from './phone-safe';
import { named, species } from './plates';

const oak = named('Quercus alba');
const grownAs = (plant, flower = {}) =>
  drawHabit({
    ...oak,
    plant: traitSchemas.plant.parse(plant),
    flower: traitSchemas.flower.parse(flower),
  });

const SIDE = 500;

/** The rendered picture as rows of '#' where a solid pixel passes the test, and ' ' elsewhere. */
async function rowsWhere({ svg }, passes) {
  const pixels = await sharp(Buffer.from(svg)).resize(SIDE).raw().toBuffer();
  const marks = Array.from({ length: SIDE * SIDE }, (_, at) =>
    pixels[4 * at + 3] === 255 && passes(pixels.subarray(4 * at, 4 * at + 3)) ? '#' : ' ',
  );
  return marks
    .join('')
    .match(new RegExp(`.{${SIDE}}`, 'g'))
    .filter((row) => row.includes('#'));
}

test('every species has a small habit drawing that phones can decode, with a stated scale', () => {
  const drawings = species.map(drawHabit);
  drawings.forEach(({ svg }) => expectPhoneSafe(svg));
  expect(drawings.filter(({ caption }) => !/The (figure|boot|hand) is \d/.test(caption))).toEqual(
    [],
  );
  expect(median(drawings, ({ svg }) => svg.length)).toBeLessThan(22_000);
});

test('the id varies the picture, and the name does not', () => {
  expect(drawHabit({ ...oak, latin: 'Acer rubrum' })).toEqual(drawHabit(oak));
  expect(drawHabit({ ...oak, id: 1 }).svg).not.toBe(drawHabit(oak).svg);
});

test('any form can be drawn with any foliage, with any optional field left out', () => {
  const plants = fc.record(
    {
      habit: fc.constantFrom('tree', 'shrub'),
      form: fc.constantFrom(...traitSchemas.plant.shape.form.options),
      height_ft: fc.constantFrom(0.3, 3, 12, 200),
      spread: fc.constantFrom(0.2, 0.7, 1.2, 5),
      bare_trunk: fc.constantFrom(0, 0.4, 1),
      stems: fc.constantFrom(1, 2, 30),
      density: fc.constantFrom('sparse', 'dense'),
      details: fc.subarray(['crooked', 'layered', 'drooping', 'massive', 'stilt-roots', 'skirt']),
    },
    { requiredKeys: ['habit', 'form', 'height_ft'] },
  );
  const drawsSafely = fc.property(plants, fc.nat(species.length - 1), (plant, index) =>
    expectPhoneSafe(drawHabit({ ...species[index], plant: traitSchemas.plant.parse(plant) }).svg),
  );
  fc.assert(drawsSafely, { seed: 1, numRuns: 120 });
});

test('the figure stands at the left, true to scale', async () => {
  const drawing = grownAs({ habit: 'tree', form: 'round', height_ft: 18 });
  const figure = await rowsWhere(
    drawing,
    (rgb) => `#${rgb.toString('hex')}` === FIGURE_COLORS.large,
  );
  const whole = await rowsWhere(drawing, () => true);
  expect(Math.max(...figure.map((row) => row.lastIndexOf('#')))).toBeLessThan(SIDE / 2);
  expect(figure.length / whole.length).toBeCloseTo(6 / 18, 1);
});

test('a shrub recorded with a tree form still has many stems from the ground', async () => {
  const stemsOf = async (habit) => {
    const drawing = grownAs({ habit, form: 'oval', height_ft: 15 });
    const wood = await rowsWhere(drawing, ([red, green, blue]) => red > green && red - blue < 30);
    return wood.at(-20).split(/ {3,}/).filter(Boolean).length;
  };
  expect(await stemsOf('tree')).toBe(1);
  expect(await stemsOf('shrub')).toBeGreaterThanOrEqual(4);
});

test.each([
  [0.5, 'The hand is 7 in long.'],
  [3, 'The boot is 1 ft tall.'],
  [8, 'The figure is 6 ft tall.'],
])('a shrub of %d ft is captioned "%s"', (height_ft, note) => {
  expect(grownAs({ habit: 'shrub', form: 'mound', height_ft }).caption).toContain(note);
});

test('only showy flowers that open among the leaves of a low plant fleck it', () => {
  const shrub = { habit: 'shrub', form: 'bushy', height_ft: 6 };
  const rose = { type: 'open', color: 'pink', size_in: 2 };
  expect(grownAs(shrub, rose).caption).toContain('flowers');
  expect(grownAs(shrub, rose).svg).toContain(ACCENT.pink);
  expect(grownAs(shrub, { ...rose, details: 'bare-twig' })).toEqual(grownAs(shrub));
  expect(grownAs(shrub, { ...rose, type: 'catkin' })).toEqual(grownAs(shrub));
  expect(grownAs({ ...shrub, height_ft: 80 }, rose).svg).not.toContain(ACCENT.pink);
});
