import { leafShapes } from '../leaf-shapes';
import { genusOf, type SpeciesRecord } from '../record';
import type { LeafTraits, LeafType } from '../traits';
import { causesOf, type Rule } from './rule';

const LOBED: LeafType[] = ['pinnate-lobed', 'palmate-lobed', 'tip-lobed'];
const MANY_LEAFLETS: LeafType[] = ['palmate', 'pinnate', 'bipinnate'];
const OUTLINED: LeafType[] = ['simple', 'trifoliate', ...MANY_LEAFLETS];
const BARE_STEMS: LeafType[] = ['jointed', 'spines', 'leafless'];
const CONIFER_FRUIT = ['cone', 'globe-cone', 'berry-cone'];

function missingLeafFacts(leaf: LeafTraits): Rule[] {
  const is = (...types: LeafType[]) => leaf.type.some((type) => types.includes(type));
  const hasLeaves = !BARE_STEMS.includes(leaf.type[0]);
  const needs: [boolean, keyof LeafTraits][] = [
    [hasLeaves, 'length_in'],
    [hasLeaves, 'arrangement'],
    [hasLeaves, 'persistence'],
    [is(...OUTLINED, ...LOBED), 'outline'],
    [is(...OUTLINED, ...LOBED), 'margin'],
    [is(...OUTLINED), 'tip'],
    [is(...LOBED), 'lobes'],
    [is(...LOBED), 'lobe_tip'],
    [is(...LOBED), 'sinus'],
    [is(...MANY_LEAFLETS), 'leaflets'],
    [is('pinnate', 'bipinnate'), 'leaflet_in'],
    [is('bipinnate'), 'pinnae'],
    [is('bundle'), 'bundle'],
  ];
  return needs.map(([needed, field]) => [
    needed && [leaf[field] ?? []].flat().length === 0,
    `a ${leaf.type.join(' or ')} leaf needs leaf.${field}`,
  ]);
}

/** Traits that are missing, or that contradict each other or the species' kin. */
export function traitFaults(record: SpeciesRecord): string[] {
  const { leaf, fruit, flower, bark, plant } = record;
  const genus = genusOf(record);
  const conifer = record.group === 'conifer';
  const bearsAcorns = genus === 'Quercus' || genus === 'Notholithocarpus';
  return causesOf([
    ...missingLeafFacts(leaf),
    [
      conifer && !['needle', 'scale'].includes(leafShapes(leaf).join()),
      'a conifer has either needles or scales, and no other leaf',
    ],
    [(genus === 'Pinus') !== leaf.type.includes('bundle'), 'pines, and only pines, have bundles'],
    [bearsAcorns !== (fruit.type === 'acorn'), 'oaks and tanoak, and only they, have acorns'],
    [fruit.type === 'acorn' && fruit.cup === undefined, 'an acorn needs fruit.cup'],
    [genus === 'Acer' && fruit.type !== 'paired-samara', 'a maple has paired samaras'],
    [
      ['Acer', 'Fraxinus', 'Aesculus', 'Viburnum'].includes(genus) &&
        leaf.arrangement[0] !== 'opposite',
      `${genus} has opposite leaves`,
    ],
    [record.family === 'Pinaceae' && fruit.type !== 'cone', 'the pine family has cones'],
    [!conifer && CONIFER_FRUIT.includes(fruit.type), `only a conifer has a ${fruit.type}`],
    [flower.type !== undefined && !flower.size_in, 'a flower with a type needs flower.size_in'],
    [plant.habit[0] === 'tree' && !bark.type, 'a tree needs bark.type'],
    [plant.habit[0] === 'tree' && plant.height_ft[1] < 10, 'a tree reaches at least 10 ft'],
    [
      ['Toxicodendron', 'Metopium', 'Hippomane'].includes(genus) && !record.caution.touch,
      `${genus} needs caution.touch`,
    ],
  ]);
}
