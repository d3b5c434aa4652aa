import * as fc from 'fast-check';
import { traitSchemas } from '../../tools/catalogue/traits';
import { ACCENT, boundsOf, seededRandom } from '../../tools/drawings/canvas';
import { roundBody } from '../../tools/drawings/canvas/body';
import { drawFruit } from '../../tools/drawings/fruit';
import { acornCup } from '../../tools/drawings/fruit/acorn-cup';
import { cone } from '../../tools/drawings/fruit/cone';
import { pairedSamara } from '../../tools/drawings/fruit/samara';
import { expectPhoneSafe } from './phone-safe';
import { altered, anyTraits, expectSmallPlates, named, species } from './plates';

const POSE = { heading: 0, facing: 1, prominence: 1, index: 0 };

function fruitOf(latin, changes) {
  const subject = altered(latin, 'fruit', changes);
  return { ...subject.fruit, subject, random: seededRandom(1), ripe: ACCENT.brown };
}

test('every species has a small fruit drawing that phones can decode', () => {
  expectSmallPlates(species.map(drawFruit));
});

test('a fruit is drawn from its traits, not its name', () => {
  const pine = named('Pinus ponderosa');
  expect(drawFruit({ ...pine, latin: 'Ilex opaca', name: 'Holly' })).toEqual(drawFruit(pine));
});

test('any mix of the fruit vocabulary can be drawn', () => {
  const fruits = anyTraits(traitSchemas.fruit, {
    ratio: fc.constantFrom(0.7, 1, 2, 3.5),
    parts: fc.integer({ min: 1, max: 12 }),
    cup: fc.constantFrom(0, 0.5, 1),
    wing_angle: fc.constantFrom(0, 90, 180),
  });
  fc.assert(
    fc.property(fruits, (fruit) =>
      expectPhoneSafe(drawFruit({ ...named('Nyssa sylvatica'), fruit }).svg),
    ),
    { seed: 1, numRuns: 120 },
  );
});

test.each([0.2, 0.5, 0.85])('a cup recorded as %d of an acorn covers that much of it', (cup) => {
  const drawn = acornCup(fruitOf('Quercus rubra', { cup }), roundBody({ ratio: 1.3 }), false);
  expect(boundsOf(drawn).top).toBeCloseTo(cup, 1);
});

test.each([1.3, 1.8, 2.4])('a cone recorded as %d times its width is drawn so', (ratio) => {
  const { left, right, bottom, top } = boundsOf(
    cone(fruitOf('Pinus resinosa', { ratio })).draw(POSE),
  );
  expect(Math.abs((top - bottom) / (right - left) / ratio - 1)).toBeLessThan(0.15);
});

test('a maple’s wings spread as their recorded angle grows', () => {
  const span = (wing_angle) =>
    boundsOf(pairedSamara(fruitOf('Acer rubrum', { wing_angle })).draw(POSE)).right;
  expect(span(40)).toBeLessThan(span(100));
  expect(span(180)).toBeCloseTo(1, 1);
});

test.each([
  ['Quercus rubra', 'details', [[], ['warty'], ['fringed'], ['hairy'], ['spiny'], ['stalked']]],
  ['Pinus serotina', 'details', [[], ['closed'], ['closed', 'lopsided']]],
  ['Simmondsia chinensis', 'details', [[], ['closed']]],
  ['Pinus strobus', 'scales', ['thin', 'papery', 'thick', 'prickle', 'hooked']],
  ['Prunus serotina', 'cluster', ['axil', 'head', 'umbel', 'flat', 'raceme', 'spike', 'panicle']],
])('%s looks different for each value of %s', (latin, field, values) => {
  const pictures = values.map(
    (value) => drawFruit(altered(latin, 'fruit', { [field]: value })).svg,
  );
  expect(new Set(pictures).size).toBe(values.length);
});

test.each([
  ['Quercus alba', 'Green acorns are unripe. The foliage is not to scale.'],
  ['Carya ovata', 'The green husk is unripe.'],
  ['Rhizophora mangle', 'A long seedling grows from each fruit.'],
  ['Aesculus glabra', 'A seed lies beside it.'],
  ['Rhus typhina', 'Only part of the cluster is shown. One fruit is enlarged.'],
  ['Carnegiea gigantea', 'The stem is not to scale.'],
])('the caption for the fruit of %s explains the picture', (latin, words) => {
  expect(drawFruit(named(latin)).caption).toContain(words);
});
