/** Every question that a species answers in `key_json`, with its possible answers. */
export const TRAIT_ANSWERS = {
  leaf_shape: [
    'simple_entire',
    'simple_toothed',
    'lobed',
    'palmate',
    'pinnate',
    'bipinnate',
    'needle',
    'scale',
    'other',
  ],
  needles: ['single', 'two', 'three', 'four', 'five', 'tuft'],
  arrangement: ['alternate', 'opposite', 'whorled'],
  habit: ['tree', 'shrub'],
  lobes: ['rounded', 'pointed', 'hand', 'tip', 'mitten', 'tulip'],
  leaflets: ['two', 'three', 'four_to_seven', 'eight_to_thirteen', 'many'],
  thorns: ['thorny', 'thornless'],
  leaf_length: ['under_1', 'from_1_to_2', 'from_2_to_4', 'from_4_to_8', 'over_8'],
  outline: ['narrow', 'oval', 'wide_tip', 'round', 'heart'],
  edge: ['smooth', 'fine', 'coarse', 'double', 'wavy', 'spiny'],
  tip: ['pointed', 'blunt'],
  veins: ['feather', 'curved', 'hand'],
  underside: ['green', 'pale', 'hairy'],
  scent: ['scented', 'unscented'],
  persistence: ['evergreen', 'deciduous'],
  height: ['knee', 'head', 'house', 'tall'],
  fruit: ['cone', 'acorn', 'nut', 'winged', 'pod', 'fleshy', 'dry'],
  fruit_color: ['red', 'yellow', 'dark', 'white', 'green', 'brown'],
  flower_color: ['white', 'yellow', 'red', 'pink', 'purple', 'green'],
} as const;

export type Trait = keyof typeof TRAIT_ANSWERS;
export type AnswerTo<T extends Trait> = (typeof TRAIT_ANSWERS)[T][number];
export type LeafShape = AnswerTo<'leaf_shape'>;

/** All that an honest observer might answer for one species. An empty list means unknown. */
export type SpeciesKey = { [T in Trait]: AnswerTo<T>[] };
