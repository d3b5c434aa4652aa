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
  needles: ['flat', 'square', 'two', 'three', 'four', 'five', 'tuft'],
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
  bark: ['smooth', 'rough', 'papery', 'shaggy', 'warty'],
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

/** Steps 2 and 3 are `group` and `leaf_shape`; the rest narrow further. */
export type Question = 'group' | Trait;
export type FurtherQuestion = Exclude<Trait, 'leaf_shape'>;

export interface Answer {
  question: Question;
  value: string;
}

const UNLOBED: LeafShape[] = ['simple_entire', 'simple_toothed', 'palmate', 'pinnate'];

interface Asking {
  /** From 0 to 1: how surely a beginner can answer on any day of the season. */
  ease: number;
  /** The leaf shapes that the question makes sense for, where not all. */
  onlyFor?: LeafShape[];
}

export const ASKING: Record<FurtherQuestion, Asking> = {
  needles: { ease: 1, onlyFor: ['needle'] },
  lobes: { ease: 1, onlyFor: ['lobed'] },
  arrangement: { ease: 1 },
  leaflets: { ease: 0.9, onlyFor: ['palmate', 'pinnate'] },
  habit: { ease: 0.9 },
  thorns: { ease: 0.9 },
  leaf_length: { ease: 0.6 },
  outline: { ease: 0.55, onlyFor: UNLOBED },
  edge: { ease: 0.5, onlyFor: ['simple_toothed', 'lobed', 'palmate', 'pinnate', 'bipinnate'] },
  height: { ease: 0.5 },
  tip: { ease: 0.45, onlyFor: UNLOBED },
  underside: { ease: 0.4, onlyFor: [...UNLOBED, 'lobed'] },
  persistence: { ease: 0.4 },
  veins: { ease: 0.35, onlyFor: ['simple_entire', 'simple_toothed'] },
  scent: { ease: 0.35 },
  bark: { ease: 0.35 },
  fruit: { ease: 0.3 },
  fruit_color: { ease: 0.15 },
  flower_color: { ease: 0.15 },
};

export const FURTHER_QUESTIONS = Object.keys(ASKING) as FurtherQuestion[];

export const isFurther = (question: Question): question is FurtherQuestion => question in ASKING;
