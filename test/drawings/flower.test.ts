import { hsl } from 'd3-color';
import * as fc from 'fast-check';
import { traitSchemas } from '../../tools/catalogue/traits';
import { ACCENT, seededRandom } from '../../tools/drawings/canvas';
import { drawFlower } from '../../tools/drawings/flower';
import { open } from '../../tools/drawings/flower/flat-faced';
import { expectPhoneSafe } from './phone-safe';
import { altered, anyTraits, expectSmallPlates, named, species } from './plates';

/** The white marks in one large open flower. */
function whitePetals(petals) {
  const subject = altered('Rosa carolina', 'flower', { petals });
  const paints = { petal: ACCENT.white, center: ACCENT.yellow };
  return open({ ...subject.flower, ...paints, subject, random: seededRandom(1) })
    .draw({ heading: 0, facing: 1, prominence: 1, index: 0 })
    .filter(({ fill }) => fill?.colors?.includes(ACCENT.white));
}

test('every recorded flower has a small drawing that phones can decode', () => {
  expectSmallPlates(species.filter(({ flower }) => flower.type).map(drawFlower));
});

test('no flower is drawn where no type is recorded', () => {
  const unrecorded = species.filter(({ flower }) => !flower.type);
  expect(new Set(unrecorded.map(drawFlower))).toEqual(new Set([undefined]));
});

test('a flower is drawn from its traits, not its name', () => {
  const rose = named('Rosa carolina');
  expect(drawFlower({ ...rose, latin: 'Salix nigra', name: 'Willow' })).toEqual(drawFlower(rose));
});

test('any mix of the flower vocabulary can be drawn', () => {
  const flowers = anyTraits(traitSchemas.flower, { petals: fc.integer({ min: 1, max: 12 }) });
  fc.assert(
    fc.property(flowers, (flower) =>
      expectPhoneSafe(drawFlower({ ...named('Nyssa sylvatica'), flower }).svg),
    ),
    { seed: 1, numRuns: 120 },
  );
});

test.each([4, 5, 6])('a flower recorded with %d petals has that many', (petals) => {
  expect(whitePetals(petals).flatMap(({ paths }) => paths)).toHaveLength(petals);
});

test('white petals have a dark outline', () => {
  expect(whitePetals(5).map(({ stroke }) => hsl(stroke).l < 0.5)).toEqual(Array(5).fill(true));
});

test('a flower on a bare twig is drawn without the leaves', () => {
  const withLeaves = (details, color) => {
    const redbud = altered('Cercis canadensis', 'flower', { details });
    return drawFlower({ ...redbud, leaf: { ...redbud.leaf, color } }).svg;
  };
  expect(withLeaves(['bare-twig'], 'green')).toBe(withLeaves(['bare-twig'], 'silver'));
  expect(withLeaves([], 'green')).not.toBe(withLeaves([], 'silver'));
});
