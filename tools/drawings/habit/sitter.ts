import type { LeafType, PlantTraits } from '../../catalogue/traits';
import {
  FOLIAGE,
  FRAME,
  lerp,
  mix,
  seededRandom,
  shaded,
  sunlit,
  WOOD,
  type Random,
  type Subject,
} from '../canvas';
import { figureFor, type Figure } from './stage/figures';

export type Form = PlantTraits['form'];

/**
 * A plant posed for its picture, with its foot at the origin. It is built at nearly its size in the
 * frame, so that the grain of foliage and the weight of twigs look alike on every tile.
 */
export interface Sitter extends Subject {
  form: Form;
  feet: number;
  height: number;
  width: number;
  figure: Figure;
  green: string;
  wood: string;
  random: Random;
}

const ROOM = 0.92 * FRAME;
/** The top of a height range is exceptional, so a typical plant is short of the middle. */
const TYPICAL = 0.45;
const USUAL_SPREAD = 0.9;
const SPREADS: Partial<Record<Form, number>> = {
  spreading: 1.25,
  oval: 0.65,
  columnar: 0.32,
  pyramidal: 0.5,
  flame: 0.4,
  spire: 0.3,
  tiered: 0.45,
  upright: 0.75,
  bushy: 1.1,
  arching: 1.3,
  thicket: 1.4,
  mound: 1.6,
  mat: 3.5,
  open: 1.2,
  broom: 1.2,
  palm: 0.4,
  palmetto: 1.3,
  yucca: 0.6,
  'column-cactus': 0.4,
};

const SHRUB_FORMS: Partial<Record<Form, Form>> = {
  round: 'bushy',
  spreading: 'bushy',
  pyramidal: 'bushy',
  oval: 'upright',
  vase: 'upright',
  columnar: 'upright',
  flame: 'upright',
  spire: 'upright',
  irregular: 'open',
  'flat-topped': 'open',
  tiered: 'open',
  weeping: 'arching',
};

/** From afar, mottled bark takes on the color of its patches. */
const woodColor = ({ bark }: Subject) =>
  bark.type === 'mottled' && bark.inner
    ? mix(WOOD[bark.color], WOOD[bark.inner], 0.65)
    : WOOD[bark.color];

export function pose(subject: Subject): Sitter {
  const { plant, leaf, id } = subject;
  const random = seededRandom(id);
  const form = (isShrub(subject) && SHRUB_FORMS[plant.form]) || plant.form;
  const feet = lerp(...plant.height_ft, TYPICAL);
  const spread = plant.spread ?? SPREADS[form] ?? USUAL_SPREAD;
  const figure = figureFor(feet);
  const figureShare = figure.feet / feet;
  const height = ROOM / Math.max(1, figureShare, spread + figureShare * figure.clearance);
  // Needles shade one another, so a conifer is darker than any one of them.
  const gloom = isConifer(subject) && leaf.color !== 'dark' ? 0.1 : 0;
  const green = shaded(
    sunlit(FOLIAGE[leaf.color], random.between(0, 0.1)),
    gloom + random.between(0, 0.06),
  );
  return {
    ...subject,
    form,
    feet,
    height,
    width: height * spread,
    figure,
    green,
    wood: woodColor(subject),
    random,
  };
}

export const isShrub = ({ plant }: Subject): boolean => plant.habit[0] === 'shrub';

export const grows = ({ plant }: Subject, detail: PlantTraits['details'][number]): boolean =>
  plant.details.includes(detail);

export const bears = ({ leaf }: Subject, ...types: LeafType[]): boolean =>
  types.includes(leaf.type[0]);

export const hasSingleNeedles = (subject: Subject): boolean =>
  bears(subject, 'flat', 'four-sided', 'tuft', 'two-ranked');

export const isLeafless = (subject: Subject): boolean =>
  bears(subject, 'leafless', 'jointed', 'spines');

export const isConifer = (subject: Subject): boolean =>
  hasSingleNeedles(subject) || bears(subject, 'bundle', 'scale', 'spray', 'awl');

export const byDensity = <T>({ plant }: Subject, sparse: T, medium: T, dense: T): T =>
  ({ sparse, medium, dense })[plant.density];

/** A typical leaf's true length at the scale of the picture. */
export function leafLength({ leaf, feet, height }: Sitter): number {
  const inches = leaf.length_in ? lerp(...leaf.length_in, 0.5) : 0;
  return (inches / 12 / feet) * height;
}
