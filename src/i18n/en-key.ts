import type { AnswerTo, Trait } from '~/lib/key/questions';
import type { Group } from '~/lib/species';

export interface QuestionWording<Value extends string = string> {
  ask: string;
  hint: string;
  /** What a chip puts before the answer, where the answer alone would be unclear. */
  topic?: string;
  answers: Record<Value, string>;
}

export const questions: { group: QuestionWording<Group> } & {
  [T in Trait]: QuestionWording<AnswerTo<T>>;
} = {
  group: {
    ask: 'Kind of plant',
    hint: 'Deciduous covers evergreen broadleaves too. Conifer covers larch and baldcypress.',
    answers: { conifer: 'Conifer', deciduous: 'Deciduous' },
  },
  leaf_shape: {
    ask: 'Leaf shape',
    hint: 'Leaflets are wholly separate: three or more from one point (palmate), in rows (pinnate) or in rows of rows (bipinnate). A maple leaf is lobed.',
    answers: {
      simple_entire: 'Smooth',
      simple_toothed: 'Toothed',
      lobed: 'Lobed',
      palmate: 'Palmate leaflets',
      pinnate: 'Pinnate leaflets',
      bipinnate: 'Bipinnate leaflets',
      needle: 'Needles',
      scale: 'Scales or tiny awls',
      other: 'Palm, cactus or other',
    },
  },
  needles: {
    ask: 'How many needles to a bundle?',
    hint: 'Look where they join the twig. An angular needle rolls between your fingers; a flat one will not.',
    topic: 'Needles',
    answers: {
      flat: 'Single and flat',
      square: 'Single and angular',
      two: 'Two',
      three: 'Three',
      four: 'Four',
      five: 'Five',
      tuft: 'Tufts of many',
    },
  },
  arrangement: {
    ask: 'How do the leaves sit on the twig?',
    hint: 'Go by whole leaves on a long twig, not by leaflets.',
    topic: 'Leaves',
    answers: {
      alternate: 'Singly (alternate)',
      opposite: 'In pairs (opposite)',
      whorled: 'In rings (whorled)',
    },
  },
  habit: {
    ask: 'Is it a tree or a shrub?',
    hint: 'A tree has one main trunk, even when young. A shrub has several stems from the ground.',
    answers: { tree: 'Tree', shrub: 'Shrub' },
  },
  lobes: {
    ask: 'What are the lobes like?',
    hint: 'Pick a typical leaf that grew in good light.',
    topic: 'Lobes',
    answers: {
      rounded: 'Rounded, along the sides',
      pointed: 'Pointed, along the sides',
      hand: 'Spread like a hand',
      tip: 'Only at the tip',
      mitten: 'Like a mitten',
      tulip: 'Four, with a flat top',
    },
  },
  leaflets: {
    ask: 'How many leaflets to a leaf?',
    hint: 'Count from the bud at the base of the stalk to the tip.',
    topic: 'Leaflets',
    answers: {
      two: 'Two',
      three: 'Three',
      four_to_seven: '4 to 7',
      eight_to_thirteen: '8 to 13',
      many: '14 or more',
    },
  },
  thorns: {
    ask: 'Are there thorns or prickles?',
    hint: 'Check several twigs and the trunk. Spiny leaves do not count.',
    answers: { thorny: 'Thorns', thornless: 'No thorns' },
  },
  leaf_length: {
    ask: 'How long is a typical leaf?',
    hint: 'Judge by eye: the blade, the needle, or all the leaflets together. A phone is about 6 in long.',
    topic: 'Leaf',
    answers: {
      under_1: 'Under 1 in',
      from_1_to_2: '1 to 2 in',
      from_2_to_4: '2 to 4 in',
      from_4_to_8: '4 to 8 in',
      over_8: 'Over 8 in',
    },
  },
  outline: {
    ask: 'What is the leaf’s outline?',
    hint: 'If it has leaflets, go by one leaflet.',
    topic: 'Outline',
    answers: {
      narrow: 'Long and narrow',
      oval: 'Oval',
      wide_tip: 'Widest near the tip',
      round: 'Round',
      heart: 'Heart or triangle',
    },
  },
  edge: {
    ask: 'What is the leaf’s edge like?',
    hint: 'On a lobed leaf, look along the edge of one lobe.',
    topic: 'Edge',
    answers: {
      smooth: 'No teeth',
      fine: 'Fine teeth',
      coarse: 'Large teeth',
      double: 'Teeth on the teeth',
      wavy: 'Wavy or rounded',
      spiny: 'Spiny',
    },
  },
  tip: {
    ask: 'What is the leaf’s tip like?',
    hint: 'If it has leaflets, go by one leaflet.',
    topic: 'Tip',
    answers: { pointed: 'Pointed', blunt: 'Blunt or notched' },
  },
  veins: {
    ask: 'How do the veins run?',
    hint: 'They show best from below.',
    topic: 'Veins',
    answers: {
      feather: 'Like a feather',
      curved: 'Curving to the tip',
      hand: 'Fanning from the base',
    },
  },
  underside: {
    ask: 'What is the leaf like beneath?',
    hint: 'Go by a full-grown leaf: many are downy when young.',
    topic: 'Beneath',
    answers: { green: 'Green', pale: 'Whitish', hairy: 'Hairy or rusty' },
  },
  scent: {
    ask: 'Does a crushed leaf smell strongly?',
    hint: 'Skip this if there is any chance of poison ivy, poison oak or poison sumac.',
    answers: { scented: 'Strong smell', unscented: 'Little or no smell' },
  },
  persistence: {
    ask: 'Does it keep its leaves all year?',
    hint: 'Evergreen leaves are usually stiff, and last year’s stay on the older part of the twig.',
    answers: { evergreen: 'Evergreen', deciduous: 'Drops its leaves' },
  },
  bark: {
    ask: 'What is the trunk’s bark like?',
    hint: 'Go by the oldest one nearby.',
    topic: 'Bark',
    answers: {
      smooth: 'Smooth',
      rough: 'Ridged or scaly',
      papery: 'Papery or patchy',
      shaggy: 'Long, loose strips',
      warty: 'Corky warts',
    },
  },
  height: {
    ask: 'How tall is it?',
    hint: 'Go by the tallest one nearby.',
    topic: 'Height',
    answers: { knee: 'Under 2 ft', head: '2 to 6 ft', house: '6 to 30 ft', tall: 'Over 30 ft' },
  },
  fruit: {
    ask: 'What kind of fruit does it bear?',
    hint: 'Look on the ground beneath it too.',
    answers: {
      cone: 'Cone',
      acorn: 'Acorn',
      nut: 'Nut or bur',
      winged: 'Winged seed',
      pod: 'Pod',
      fleshy: 'Berry or fleshy',
      dry: 'Other dry fruit',
    },
  },
  fruit_color: {
    ask: 'What color is the ripe fruit or cone?',
    hint: 'Most fruit is green until it ripens. If it may be unripe, choose Not sure.',
    topic: 'Fruit',
    answers: {
      red: 'Red or pink',
      yellow: 'Yellow or orange',
      dark: 'Blue to black',
      white: 'White or gray',
      green: 'Green',
      brown: 'Brown',
    },
  },
  flower_color: {
    ask: 'What color are the flowers?',
    hint: 'Go by the main color of a fresh flower.',
    topic: 'Flowers',
    answers: {
      white: 'White',
      yellow: 'Yellow',
      red: 'Red or orange',
      pink: 'Pink',
      purple: 'Purple or blue',
      green: 'Green or brown',
    },
  },
};
