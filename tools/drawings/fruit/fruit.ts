import type { Color, FruitTraits } from '../../catalogue/traits';
import {
  ACCENT,
  clamp,
  has,
  mix,
  point,
  warp,
  WOOD,
  type Part,
  type Random,
  type Subject,
} from '../canvas';
import { paintBody, roundBody, type Body, type Proportions } from '../canvas/body';
import { bySize, type Pose, type Unit } from '../cluster/unit';

/** A fruit as it is being drawn. */
export interface Fruit extends FruitTraits {
  subject: Subject;
  random: Random;
  /** Its ripe color, as paint. */
  ripe: string;
}

export interface FruitUnit extends Unit {
  /** It stands upright where the record gives no posture. */
  stands?: boolean;
  /** Its stalk is as woody as the twig. */
  woody?: boolean;
  /** Two are shown where the record gives no count. */
  paired?: boolean;
  /** Something to lay beside the twig at the same scale, such as a seed. */
  aside?: Part;
  note?: string;
}

export type FruitMaker = (fruit: Fruit) => FruitUnit;

export const GREEN_STALK = mix(WOOD.green, WOOD.tan, 0.55);

/** A stalk's length as a share of the fruit's: small fruit has the longer stalk for its size. */
export const stalkOf = (fruit: Fruit): number =>
  has(fruit, 'stalked')
    ? clamp(0.8 / fruit.size_in, 0.6, 2)
    : clamp(0.22 / fruit.size_in, 0.14, fruit.cluster === 'axil' ? 0.35 : 0.8);

const DARK: Color[] = ['black', 'blue', 'purple'];
export const isDark = ({ color: [ripe] }: FruitTraits): boolean => DARK.includes(ripe);

/** A recorded color that comes before the ripe one, if there is one. */
export function unripeColor(fruit: Fruit): string | undefined {
  const earlier: Color[] = isDark(fruit) ? ['red', 'pink', 'green'] : ['green'];
  const unripe = fruit.color.slice(1).find((color) => earlier.includes(color));
  return unripe && ACCENT[unripe];
}

/** The fruit's body: its type's proportions, changed by whatever the record says. */
export const bodyOf = (fruit: Fruit, usual: Proportions = {}): Body =>
  roundBody({
    ...usual,
    ratio: fruit.ratio ?? usual.ratio,
    ...(has(fruit, 'pear') && { widestAt: 0.62, necked: 0.4, pointed: 0 }),
  });

export const skin = (body: Body, color: string, pose: Pose): Part =>
  paintBody(body, color, pose.heading, bySize(pose, 6, 8, 20));

/** Bends a curved fruit, and swells one side of a lopsided one. */
export function misshapen(fruit: Fruit, part: Part): Part {
  const bend = has(fruit, 'curved') ? 0.27 : 0;
  const swell = has(fruit, 'lopsided') ? 0.3 : 0;
  if (!bend && !swell) return part;
  return warp(part, ({ x, y }) =>
    point(
      x - swell * Math.abs(x) * (1.2 - y) + bend * y * y,
      y - (2 * bend * y - swell * 0.5 * (1 - y)) * x,
    ),
  );
}
