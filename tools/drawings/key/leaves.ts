import { place, point, type Part } from '../canvas';
import { foliagePart } from '../leaf';
import type { Cutter } from '../leaf/blade';
import { mitten } from '../leaf/blade/mitten';
import { bipinnateLeaf } from '../leaf/broad/bipinnate';
import { palmateLeaf } from '../leaf/broad/palmate';
import { pinnateLeaf } from '../leaf/broad/pinnate';
import { singleLeaf } from '../leaf/broad/single';
import { frond, type Build } from '../leaf/conifer/frond';
import { palmAndCactus } from './plants';
import { typical, type Icons, type Sketch } from './typical';

export type Leaf = Sketch<'leaf'>;

/** Prominences. A plain blade has fewer veins, and fewer and larger teeth. */
export const DETAIL = { plain: 0.5, full: 1 };

const leaning = (part: Part, heading = 24): Part => place(part, { heading });

export const oneLeaf = (leaf: Leaf = {}, cutter?: Cutter): Part =>
  singleLeaf(typical({ leaf }), DETAIL.plain, cutter);

const palmate = (leaflets: number, ratio: number): Part =>
  palmateLeaf(typical({ leaf: { type: 'palmate', leaflets, ratio, stalk: 0.7 } }), DETAIL.full);

const pinnate = (leaflets: number, leaflet_in: number, ratio = 2.2): Part =>
  pinnateLeaf(typical({ leaf: { type: 'pinnate', leaflets, leaflet_in, ratio } }), DETAIL.full);

const ROUND_LOBED: Leaf = {
  type: 'pinnate-lobed',
  outline: 'obovate',
  ratio: 1.45,
  lobes: 7,
  lobe_tip: 'round',
  sinus: 0.6,
};
const HAND_LOBED: Leaf = {
  type: 'palmate-lobed',
  outline: 'round',
  ratio: 0.95,
  base: 'heart',
  lobes: 5,
  lobe_tip: 'pointed',
  sinus: 0.55,
  stalk: 0.35,
};
const TWICE_DIVIDED: Leaf = {
  type: 'bipinnate',
  pinnae: 6,
  leaflets: 12,
  leaflet_in: 0.11,
  ratio: 2,
  tip: 'round',
};
const STOUT_SCALES: Build = {
  length: 18,
  width: 1.25,
  waist: 0.68,
  branchGap: 1.25,
  branchAngle: 42,
  disorder: 0.08,
  flare: 21,
};

export const leafShape: Icons<'leaf_shape'> = () => ({
  simple_entire: leaning(oneLeaf({ outline: 'ovate' })),
  simple_toothed: leaning(oneLeaf({ outline: 'ovate', margin: 'coarse', veins: 'straight' })),
  lobed: [
    ...leaning(oneLeaf(ROUND_LOBED), -22),
    ...place(oneLeaf(HAND_LOBED), { at: point(0.16, -0.32), heading: 20, scale: 0.72 }),
  ],
  palmate: [
    ...leaning(palmate(5, 2.6), -4),
    ...place(palmate(3, 1.9), { at: point(0.3, -0.2), heading: 26, scale: 0.56 }),
  ],
  pinnate: leaning(pinnate(9, 0.31), 36),
  bipinnate: leaning(bipinnateLeaf(typical({ leaf: TWICE_DIVIDED }), DETAIL.full)),
  needle: leaning(foliagePart(typical({ leaf: { type: 'bundle', length_in: 3, color: 'dark' } }))),
  scale: leaning(frond(typical(), STOUT_SCALES, STOUT_SCALES.length, true)),
  other: palmAndCactus(),
});

export const lobes: Icons<'lobes'> = () => ({
  rounded: oneLeaf(ROUND_LOBED),
  pointed: oneLeaf({
    ...ROUND_LOBED,
    outline: 'elliptic',
    ratio: 1.25,
    lobe_tip: 'bristle',
    margin: ['coarse', 'entire'],
  }),
  hand: oneLeaf(HAND_LOBED),
  tip: oneLeaf({
    type: 'tip-lobed',
    outline: 'wedge',
    ratio: 2.1,
    lobes: 3,
    lobe_tip: 'round',
    sinus: 0.32,
    stalk: 0.06,
  }),
  mitten: oneLeaf({ type: 'mitten' }, mitten),
  tulip: oneLeaf({ type: 'tulip', ratio: 0.95, stalk: 0.3 }),
});

export const leaflets: Icons<'leaflets'> = () => ({
  two: palmate(2, 1.9),
  three: palmate(3, 1.9),
  four_to_seven: leaning(pinnate(5, 0.45), 36),
  eight_to_thirteen: leaning(pinnate(11, 0.27), 36),
  many: leaning(pinnate(21, 0.2, 3), 36),
});

export const outline: Icons<'outline'> = () => ({
  narrow: oneLeaf({ outline: 'lance', ratio: 5, stalk: 0.08 }),
  oval: oneLeaf(),
  wide_tip: oneLeaf({ outline: 'wedge', tip: 'round', ratio: 1.8 }),
  round: oneLeaf({ outline: 'round', tip: 'round', ratio: 1, stalk: 0.28 }),
  heart: oneLeaf({ outline: 'heart', tip: 'taper', ratio: 1.05, stalk: 0.32 }),
});
