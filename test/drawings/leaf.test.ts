import { median } from 'd3-array';
import * as fc from 'fast-check';
import { traitSchemas } from '../../tools/catalogue/traits';
import {
  boundsOf,
  FRAME,
  plate,
  point,
  seededRandom,
  solid,
  WOOD,
} from '../../tools/drawings/canvas';
import { drawLeaf, foliagePart } from '../../tools/drawings/leaf';
import { leafletCutter } from '../../tools/drawings/leaf/blade/leaflet';
import { pinnateLobed } from '../../tools/drawings/leaf/blade/pinnate-lobed';
import { expectPhoneSafe } from './phone-safe';
import { altered, named, species } from './plates';

test('every species has a small leaf drawing that phones can decode', () => {
  const drawings = species.map(drawLeaf);
  for (const { svg, caption } of drawings) {
    expectPhoneSafe(svg);
    expect(caption).toMatch(/^[A-Z].*\.$/);
  }
  expect(median(drawings, ({ svg }) => svg.length)).toBeLessThan(12_000);
});

test('the same traits give the same bytes, whatever the species is called', () => {
  const oak = named('Quercus alba');
  expect(drawLeaf({ ...oak, latin: 'Acer rubrum', name: 'Red maple' })).toEqual(drawLeaf(oak));
});

test('any mix of the vocabulary can be drawn, with any optional field left out', () => {
  const words = (list) => fc.constantFrom(...list.split(' '));
  const leaves = fc.record(
    {
      type: fc.constantFrom(...new Set(species.flatMap(({ leaf }) => leaf.type))),
      color: words('green silver'),
      arrangement: words('alternate opposite whorled'),
      length_in: fc.constantFrom(0.2, 1, 5, 30),
      outline: words(
        'linear lance oblanceolate oblong elliptic ovate obovate wedge diamond round heart triangle',
      ),
      margin: words('entire wavy fine toothed coarse double scalloped spiny'),
      tip: words('acute taper bristle round notched'),
      base: words('wedge round flat heart oblique eared'),
      veins: words('looping straight arcuate three palmate faint'),
      lobe_tip: words('round pointed bristle'),
      lobes: fc.integer({ min: 2, max: 11 }),
      leaflets: fc.integer({ min: 2, max: 11 }),
      sinus: fc.constantFrom(0, 0.3, 0.7, 1),
    },
    { requiredKeys: ['type', 'color'] },
  );
  fc.assert(
    fc.property(leaves, (leaf) => {
      expectPhoneSafe(drawLeaf({ ...species[0], leaf: traitSchemas.leaf.parse(leaf) }).svg);
    }),
    { seed: 1, numRuns: 250 },
  );
});

test.each([
  ['Acer saccharum', 'The small leaf shows fall color. The bar is'],
  ['Magnolia grandiflora', 'The small leaf shows the underside.'],
  ['Toxicodendron radicans', 'Leaflets vary, and may have no lobes.'],
  ['Pinus strobus', 'A bundle of five needles'],
  ['Pinus resinosa', 'A bundle of two needles'],
])('the caption for %s says what is shown', (latin, words) => {
  expect(drawLeaf(named(latin)).caption).toContain(words);
});

test('a stem of unrecorded size has no scale bar', () => {
  expect(drawLeaf(named('Carnegiea gigantea')).caption).not.toContain('bar is');
});

test('the scale bar is as long as its caption says', () => {
  const tenInchesWide = [solid([[point(0, 0), point(10, 0), point(5, 1)]], '#000000')];
  const { svg, caption } = plate(tenInchesWide, [], { margin: 0 });
  expect(caption).toBe('The bar is 1 in.');
  expect(svg).toMatch(new RegExp(`l 0 (\\d+) ${FRAME / 10} 0 0 -\\1"`));
});

test('an oak has as many lobes as its record gives', () => {
  for (const lobes of [5, 7, 11]) {
    const { leaf } = altered('Quercus rubra', 'leaf', { lobes: [lobes, lobes] });
    const half = pinnateLobed({ leaf, random: seededRandom(1), side: 1, prominence: 1 });
    expect(half.ribs.length * 2 + 1).toBe(lobes);
  }
});

test.each([
  ['Toxicodendron radicans', 'end', [true, true]],
  ['Toxicodendron radicans', 'right', [false, true]],
  ['Toxicodendron diversilobum', 'right', [true, true]],
  ['Toxicodendron vernix', 'end', [false, false]],
])('on %s, the halves of the %s leaflet are lobed: %j', (latin, which, halves) => {
  const { leaf } = named(latin);
  const cutter = leafletCutter(leaf, which === 'end' ? 0 : 1);
  const isLobed = (side) =>
    cutter({ leaf, random: seededRandom(1), side, prominence: 1 }).lobed === true;
  expect([-1, 1].map(isLobed)).toEqual(halves);
});

test('a sprig has wood in the recorded color, and a compound leaf has none', () => {
  const withPurpleTwigs = (latin) => ({
    ...named(latin),
    bark: { ...named(latin).bark, twig: 'purple' },
  });
  expect(drawLeaf(withPurpleTwigs('Arctostaphylos uva-ursi')).svg).toContain(WOOD.purple);
  expect(drawLeaf(withPurpleTwigs('Fraxinus americana')).svg).not.toContain(WOOD.purple);
});

test('foliage for other drawings rises from the origin for one unit', () => {
  const oneOfEachType = new Map(species.map((record) => [record.leaf.type[0], record]));
  for (const record of oneOfEachType.values()) {
    const { left, right, bottom, top } = boundsOf(foliagePart(record));
    expect(top).toBeCloseTo(1);
    expect(Math.abs(bottom)).toBeLessThan(0.2);
    expect(left * right).toBeLessThan(0);
  }
});
