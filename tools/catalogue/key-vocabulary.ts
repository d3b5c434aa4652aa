// How each recorded trait looks to a beginner: the key's answers for it, likeliest first.
import type { AnswerTo, Trait } from '~/lib/key/questions';
import type { BarkTraits, Color, FruitTraits, LeafTraits, LeafType, PlantTraits } from './traits';

type SeenAs<Value extends string, T extends Trait> = Record<Value, AnswerTo<T>[]>;

export interface Band<T> {
  answer: T;
  from: number;
  to: number;
}

export const LEAF_INCHES: Band<AnswerTo<'leaf_length'>>[] = [
  { answer: 'under_1', from: 0, to: 1 },
  { answer: 'from_1_to_2', from: 1, to: 2 },
  { answer: 'from_2_to_4', from: 2, to: 4 },
  { answer: 'from_4_to_8', from: 4, to: 8 },
  { answer: 'over_8', from: 8, to: Infinity },
];

export const HEIGHT_FEET: Band<AnswerTo<'height'>>[] = [
  { answer: 'knee', from: 0, to: 2 },
  { answer: 'head', from: 2, to: 6 },
  { answer: 'house', from: 6, to: 30 },
  { answer: 'tall', from: 30, to: Infinity },
];

export const LEAFLETS: Band<AnswerTo<'leaflets'>>[] = [
  { answer: 'two', from: 0, to: 2.5 },
  { answer: 'three', from: 2.5, to: 3.5 },
  { answer: 'four_to_seven', from: 3.5, to: 7.5 },
  { answer: 'eight_to_thirteen', from: 7.5, to: 13.5 },
  { answer: 'many', from: 13.5, to: Infinity },
];

export const BUNDLE: AnswerTo<'needles'>[] = ['square', 'two', 'three', 'four', 'five'];

export const LOBES: Partial<SeenAs<LeafType, 'lobes'>> = {
  'palmate-lobed': ['hand'],
  'tip-lobed': ['tip'],
  mitten: ['mitten', 'hand', 'tip'],
  tulip: ['tulip'],
};

export const THORNS: SeenAs<PlantTraits['thorns'], 'thorns'> = {
  never: ['thornless'],
  sometimes: ['thorny', 'thornless'],
  always: ['thorny'],
};

export const OUTLINE: SeenAs<LeafTraits['outline'][number], 'outline'> = {
  linear: ['narrow'],
  lance: ['narrow'],
  oblanceolate: ['wide_tip', 'narrow'],
  oblong: ['oval'],
  elliptic: ['oval'],
  ovate: ['oval'],
  obovate: ['wide_tip', 'oval'],
  wedge: ['wide_tip'],
  diamond: ['oval', 'heart'],
  round: ['round'],
  heart: ['heart'],
  triangle: ['heart'],
};

export const EDGE: SeenAs<LeafTraits['margin'][number], 'edge'> = {
  entire: ['smooth'],
  wavy: ['wavy', 'smooth'],
  fine: ['fine'],
  toothed: ['fine', 'coarse'],
  coarse: ['coarse'],
  double: ['double', 'coarse', 'fine'],
  scalloped: ['wavy', 'coarse'],
  spiny: ['spiny'],
};

export const TIP: SeenAs<LeafTraits['tip'][number], 'tip'> = {
  acute: ['pointed'],
  taper: ['pointed'],
  bristle: ['pointed'],
  round: ['blunt'],
  notched: ['blunt'],
};

export const VEINS: SeenAs<NonNullable<LeafTraits['veins']>, 'veins'> = {
  looping: ['feather'],
  straight: ['feather'],
  arcuate: ['curved', 'feather'],
  three: ['hand', 'curved', 'feather'],
  palmate: ['hand'],
  faint: [],
};

// Bloom rubs off and thin hair wears away, so either may pass for plain green.
export const UNDERSIDE: SeenAs<LeafTraits['underside'][number], 'underside'> = {
  green: ['green'],
  pale: ['pale', 'green'],
  hairy: ['hairy', 'green'],
  'white-felt': ['pale', 'hairy'],
  rusty: ['hairy'],
};

export const SCENT: SeenAs<LeafTraits['scent'], 'scent'> = {
  none: ['unscented'],
  faint: ['unscented', 'scented'],
  strong: ['scented'],
};

// Any young trunk is smooth, and any old one rough at its foot.
export const BARK: SeenAs<NonNullable<BarkTraits['type']>, 'bark'> = {
  smooth: ['smooth', 'rough', 'papery'],
  lenticelled: ['smooth', 'rough', 'papery', 'warty'],
  striped: ['smooth', 'rough'],
  ringed: ['smooth', 'rough'],
  peeling: ['papery', 'shaggy', 'smooth', 'rough'],
  mottled: ['papery', 'smooth', 'rough'],
  furrowed: ['rough', 'smooth'],
  interlacing: ['rough', 'smooth'],
  ribbed: ['rough', 'smooth'],
  blocky: ['rough', 'warty', 'smooth'],
  plated: ['rough', 'shaggy', 'smooth'],
  scaly: ['rough', 'shaggy', 'papery', 'smooth'],
  thatched: ['rough', 'shaggy', 'smooth'],
  shaggy: ['shaggy', 'rough', 'smooth'],
  fibrous: ['shaggy', 'papery', 'rough', 'smooth'],
  warty: ['warty', 'rough', 'smooth'],
};

export const FRUIT: SeenAs<FruitTraits['type'], 'fruit'> = {
  cone: ['cone'],
  'globe-cone': ['cone'],
  'berry-cone': ['fleshy', 'cone'],
  conelet: ['cone', 'dry'],
  'seed-cone': ['cone', 'dry'],
  spindle: ['cone', 'dry', 'winged'],
  acorn: ['acorn'],
  husk: ['nut'],
  bur: ['nut'],
  'leafy-husk': ['nut'],
  'paired-samara': ['winged'],
  samara: ['winged'],
  wafer: ['winged'],
  winged: ['winged'],
  bracted: ['winged', 'nut', 'dry'],
  hops: ['dry', 'winged', 'nut'],
  pod: ['pod'],
  bladder: ['pod', 'dry'],
  berry: ['fleshy'],
  aggregate: ['fleshy'],
  ball: ['dry'],
  capsule: ['dry'],
  follicles: ['dry'],
  'fluffy-catkin': ['dry'],
  tuft: ['dry'],
  plume: ['dry'],
  nutlets: ['dry'],
};

export const FRUIT_COLOR: SeenAs<Color, 'fruit_color'> = {
  white: ['white'],
  cream: ['white', 'yellow'],
  yellow: ['yellow'],
  'yellow-green': ['green', 'yellow'],
  green: ['green'],
  orange: ['yellow', 'red'],
  red: ['red'],
  wine: ['red', 'dark'],
  pink: ['red'],
  magenta: ['dark', 'red'],
  lavender: ['dark'],
  purple: ['dark'],
  blue: ['dark'],
  black: ['dark'],
  gray: ['white', 'brown'],
  tan: ['brown'],
  brown: ['brown'],
  'red-brown': ['brown', 'red'],
};

export const FLOWER_COLOR: SeenAs<Color, 'flower_color'> = {
  white: ['white'],
  cream: ['white', 'yellow'],
  yellow: ['yellow'],
  'yellow-green': ['green', 'yellow'],
  green: ['green'],
  orange: ['red', 'yellow'],
  red: ['red'],
  wine: ['red', 'purple'],
  pink: ['pink'],
  magenta: ['pink', 'purple'],
  lavender: ['purple', 'pink'],
  purple: ['purple'],
  blue: ['purple'],
  black: ['purple'],
  gray: ['green', 'white'],
  tan: ['green'],
  brown: ['green'],
  'red-brown': ['green', 'red'],
};
