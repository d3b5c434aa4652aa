import { uniq } from 'es-toolkit';
import type { AnswerTo, SpeciesKey } from '~/lib/key/questions';
import * as seenAs from './key-vocabulary';
import { leafShapes } from './leaf-shapes';
import type { LeafTraits, PlantTraits, Traits } from './traits';

/** From this length over width, any blade looks narrow; below it, any looks oval. */
const NARROW_RATIO = 3;
/** Sizes are judged by eye, and ranges are for ordinary plants. */
const LEEWAY = 1.15;

/** The bands that a range reaches into, starting with the one that holds `usual`. */
function bandsOver<T>(bands: seenAs.Band<T>[], least: number, usual: number, most: number): T[] {
  const reached = bands.filter(({ from, to }) => least < to && most > from);
  const holding = bands.filter(({ from, to }) => usual >= from && usual <= to);
  return uniq([...holding, ...reached]).map(({ answer }) => answer);
}

function leafLengths({ length_in }: LeafTraits): AnswerTo<'leaf_length'>[] {
  if (!length_in) return [];
  const [least, most] = length_in;
  return bandsOver(seenAs.LEAF_INCHES, least, (least + most) / 2, most);
}

/** Any plant may be young, so height only rules out species that never grow so tall. */
const heights = ({ height_ft: [least, most] }: PlantTraits) =>
  bandsOver(seenAs.HEIGHT_FEET, 0, Math.sqrt(least * most), most * LEEWAY);

function needles(leaf: LeafTraits): AnswerTo<'needles'>[] {
  if (leaf.type.includes('bundle')) return leaf.bundle.flatMap((n) => seenAs.BUNDLE[n - 1] ?? []);
  // A larch's newest shoots bear their needles singly.
  if (leaf.type.includes('tuft')) return ['tuft', 'flat', 'square'];
  if (leaf.type.includes('four-sided'))
    return leaf.type.length > 1 ? ['square', 'flat'] : ['square'];
  if (!leafShapes(leaf).includes('needle')) return [];
  if (!leaf.type.includes('heath')) return ['flat'];
  return leaf.details.includes('clustered') ? ['tuft', 'flat', 'square'] : ['flat', 'square'];
}

const lobes = (leaf: LeafTraits): AnswerTo<'lobes'>[] =>
  leaf.type.flatMap((type) =>
    type === 'pinnate-lobed'
      ? leaf.lobe_tip.map((tip) => (tip === 'round' ? 'rounded' : 'pointed'))
      : (seenAs.LOBES[type] ?? []),
  );

const leaflets = (leaf: LeafTraits): AnswerTo<'leaflets'>[] =>
  leaf.type.flatMap((type) => {
    if (type === 'trifoliate') return 'three';
    if (!leaf.leaflets || (type !== 'pinnate' && type !== 'palmate')) return [];
    const [least, most] = leaf.leaflets;
    return bandsOver(seenAs.LEAFLETS, least, Math.round((least + most) / 2), most);
  });

function outlines({ outline, ratio, base }: LeafTraits): AnswerTo<'outline'>[] {
  const answers = outline.flatMap((shape) => seenAs.OUTLINE[shape]);
  if (answers.length === 0) return [];
  if (ratio && ratio >= NARROW_RATIO) answers.push('narrow');
  if (ratio && ratio <= NARROW_RATIO && answers.includes('narrow')) answers.push('oval');
  if (base === 'heart') answers.push('heart');
  return answers;
}

/** Every answer that an honest observer might give for a species, the usual one first. */
export function keyAnswers({ plant, leaf, flower, fruit, bark }: Traits): SpeciesKey {
  return {
    leaf_shape: leafShapes(leaf),
    needles: needles(leaf),
    arrangement: leaf.arrangement,
    habit: plant.habit,
    lobes: uniq(lobes(leaf)),
    leaflets: uniq(leaflets(leaf)),
    thorns: seenAs.THORNS[plant.thorns],
    leaf_length: leafLengths(leaf),
    outline: uniq(outlines(leaf)),
    edge: uniq(leaf.margin.flatMap((margin) => seenAs.EDGE[margin])),
    tip: uniq(leaf.tip.flatMap((tip) => seenAs.TIP[tip])),
    veins: leaf.veins ? seenAs.VEINS[leaf.veins] : [],
    underside: uniq(leaf.underside.flatMap((underside) => seenAs.UNDERSIDE[underside])),
    scent: seenAs.SCENT[leaf.scent],
    persistence: leaf.persistence,
    bark: bark.type ? seenAs.BARK[bark.type] : [],
    height: heights(plant),
    fruit: uniq([...seenAs.FRUIT[fruit.type], ...fruit.also]),
    fruit_color: uniq(fruit.color.flatMap((color) => seenAs.FRUIT_COLOR[color])),
    flower_color: uniq(flower.color.flatMap((color) => seenAs.FLOWER_COLOR[color])),
  };
}
