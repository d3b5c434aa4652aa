import { z } from 'zod';

/** A word list written as one string, so that a vocabulary reads at a glance. */
type Words<S extends string> = S extends `${infer Word} ${infer Rest}` ? Word | Words<Rest> : S;

const oneOf = <const S extends string>(...lines: S[]) =>
  z.enum(lines.join(' ').split(' ') as [Words<S>, ...Words<S>[]]);

const asList = (value: unknown) => (value === undefined || Array.isArray(value) ? value : [value]);

/** One value or several, the usual one first. */
const oneOrMore = <T extends z.ZodType>(item: T) => z.preprocess(asList, z.tuple([item], item));
const anyOf = <T extends z.ZodType>(item: T) => z.preprocess(asList, z.array(item).default([]));

const size = z.number().positive();
const count = z.int().positive();
const fraction = z.number().min(0).max(1);
const range = (item: z.ZodNumber) =>
  z
    .preprocess(
      (value) => (typeof value === 'number' ? [value, value] : value),
      z.tuple([item, item]),
    )
    .refine(([least, most]) => least <= most, 'give the smaller number first');

const foliageColor = oneOf('green dark light yellow-green blue-green gray-green blue silver');
const woodColor = oneOf(
  'white light-gray gray dark-gray gray-brown brown dark-brown red-brown',
  'cinnamon orange tan yellow green red purple',
);
const color = oneOf(
  'white cream yellow yellow-green green orange red wine pink magenta',
  'lavender purple blue black gray tan brown red-brown',
);

const plant = z.strictObject({
  habit: oneOrMore(oneOf('tree shrub')),
  form: oneOf(
    'round spreading oval vase columnar pyramidal flame irregular flat-topped weeping spire tiered',
    'upright bushy arching thicket mound mat open broom wands',
    'palm palmetto yucca column-cactus cholla',
  ),
  height_ft: range(size),
  spread: size.optional(),
  bare_trunk: fraction.optional(),
  stems: count.optional(),
  density: oneOf('sparse medium dense').default('medium'),
  thorns: oneOf('never sometimes always').default('never'),
  details: anyOf(oneOf('crooked layered drooping buttressed massive stilt-roots skirt')),
});

const leaf = z.strictObject({
  type: oneOrMore(
    oneOf(
      'simple pinnate-lobed palmate-lobed tip-lobed tulip mitten',
      'trifoliate palmate pinnate bipinnate',
      'bundle flat four-sided tuft two-ranked scale spray awl',
      'heath fan feather sword jointed spines leafless',
    ),
  ),
  arrangement: anyOf(oneOf('alternate opposite whorled')),
  persistence: anyOf(oneOf('evergreen deciduous')),
  length_in: range(size).optional(),
  outline: anyOf(
    oneOf(
      'linear lance oblanceolate oblong elliptic ovate obovate wedge diamond round heart triangle',
    ),
  ),
  ratio: size.optional(),
  margin: anyOf(oneOf('entire wavy fine toothed coarse double scalloped spiny')),
  tip: anyOf(oneOf('acute taper bristle round notched')),
  base: oneOf('wedge round flat heart oblique eared').optional(),
  veins: oneOf('looping straight arcuate three palmate faint').optional(),
  stalk: z.number().min(0).max(2).optional(),
  lobes: range(count).optional(),
  lobe_tip: anyOf(oneOf('round pointed bristle')),
  sinus: fraction.optional(),
  leaflets: range(count).optional(),
  leaflet_in: size.optional(),
  pinnae: range(count).optional(),
  bundle: anyOf(z.int().min(1).max(5)),
  color: foliageColor,
  underside: anyOf(oneOf('green pale hairy white-felt rusty')),
  autumn: color.optional(),
  scent: oneOf('none faint strong').default('none'),
  details: anyOf(
    oneOf(
      'glossy fleshy rolled clustered graded winged-stalk red-stalk spiny-stalk',
      'combed twisted drooping banded threads arched lobed thumbed',
    ),
  ),
});

const cluster = oneOf('single axil head umbel flat raceme spike panicle');
const posture = oneOf('erect hanging');

const flower = z.strictObject({
  color: anyOf(color),
  type: oneOf(
    'open star saucer cup bract bell urn tube funnel lipped pea',
    'brush globe daisy ribbon catkin',
  ).optional(),
  size_in: size.optional(),
  cluster: cluster.default('single'),
  petals: count.optional(),
  count: count.optional(),
  eye: color.optional(),
  posture: posture.optional(),
  details: anyOf(oneOf('bare-twig long-stamens loose lacecap')),
});

const fruit = z.strictObject({
  type: oneOf(
    'cone globe-cone berry-cone conelet seed-cone spindle',
    'acorn husk bur leafy-husk',
    'paired-samara samara wafer winged bracted hops bladder pod',
    'berry aggregate ball',
    'capsule follicles fluffy-catkin tuft plume nutlets',
  ),
  also: anyOf(oneOf('cone acorn nut winged pod fleshy dry')),
  color: oneOrMore(color),
  size_in: size,
  ratio: size.optional(),
  cluster: cluster.default('single'),
  count: count.optional(),
  posture: posture.optional(),
  cup: fraction.optional(),
  wing_angle: z.number().min(0).max(180).optional(),
  parts: count.optional(),
  scales: oneOf('thin papery thick prickle hooked').optional(),
  seed_color: color.optional(),
  stalk_color: color.optional(),
  details: anyOf(
    oneOf(
      'stalked warty fringed spiny hairy bloom crown calyx cupped beaked horned notched ribbed',
      'bracts curved twisted coiled beaded plump pear lopsided closed sprouting smoky',
    ),
  ),
});

const bark = z.strictObject({
  color: woodColor,
  type: oneOf(
    'smooth lenticelled peeling furrowed interlacing plated blocky scaly shaggy',
    'mottled fibrous warty striped ringed thatched ribbed',
  ).optional(),
  inner: woodColor.optional(),
  twig: woodColor.optional(),
  relief: oneOf('fine medium coarse').default('medium'),
  details: anyOf(oneOf('scars curls thorns blisters fluted')),
});

export const traitSchemas = { plant, leaf, flower, fruit, bark };

export type Color = z.infer<typeof color>;
export type FoliageColor = z.infer<typeof foliageColor>;
export type WoodColor = z.infer<typeof woodColor>;
export type PlantTraits = z.infer<typeof plant>;
export type LeafTraits = z.infer<typeof leaf>;
export type FlowerTraits = z.infer<typeof flower>;
export type FruitTraits = z.infer<typeof fruit>;
export type BarkTraits = z.infer<typeof bark>;
export type LeafType = LeafTraits['type'][number];
export type Traits = { [Part in keyof typeof traitSchemas]: z.infer<(typeof traitSchemas)[Part]> };
