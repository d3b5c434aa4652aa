import { hsl } from 'd3-color';
import {
  darker,
  FRAME,
  lerp,
  lighter,
  mix,
  point,
  seededRandom,
  series,
  WOOD,
  type Point,
  type Random,
  type Subject,
} from '../canvas';

/** Bark is drawn flat, on a sheet from `-EDGE` to `EDGE` across, and then wrapped on a trunk. */
export const EDGE = 0.42 * FRAME;
const OVERRUN = 120;
export const BOTTOM = -OVERRUN;
export const TOP = FRAME + OVERRUN;

export interface Surface {
  color: string;
  /** What shows where the outer bark has come away. */
  inner: string;
  /** The bottom of a furrow. */
  depths: string;
  /** Multiplies the size of the pattern. */
  relief: number;
  random: Random;
}

const RELIEF = { fine: 0.74, medium: 1, coarse: 1.4 };

/** The palette suits thin twigs, and would be garish over a whole trunk. */
function weathered(color: string, saturation: number): string {
  const fresh = hsl(color);
  return fresh.copy({ s: fresh.s * saturation }).formatHex();
}

export function surfaceOf({ bark, id }: Subject): Surface {
  const random = seededRandom(id);
  const color = weathered(WOOD[bark.color], random.between(0.7, 0.85));
  return {
    color,
    inner: bark.inner ? mix(weathered(WOOD[bark.inner], 0.85), color, 0.25) : lighter(color, 0.3),
    depths: bark.inner ? darker(mix(WOOD[bark.inner], color, 0.2), 0.48) : darker(color, 0.68),
    relief: RELIEF[bark.relief] * random.between(0.95, 1.1),
    random,
  };
}

export const anywhere = ({ random }: Surface): Point =>
  point(random.jitter(EDGE), random.between(0, FRAME));

/** Places in staggered rows, from the bottom up, each astray by a share of its cell. */
export function lattice({ random }: Surface, wide: number, tall: number, astray: number): Point[] {
  const columns = Math.round((2 * EDGE) / wide) + 1;
  return series(Math.round((TOP - BOTTOM) / tall) + 1, (level, row) =>
    series(columns, (across) =>
      point(
        lerp(-EDGE, EDGE, across) + wide * ((row % 2) / 2 - 0.25 + random.jitter(astray)),
        lerp(BOTTOM, TOP, level) + random.jitter(astray * tall),
      ),
    ),
  ).flat();
}

/** Deals things at random into heaps, one for each tone. */
export function deal<T>({ random }: Surface, things: T[], heaps: number): T[][] {
  const dealt = series(heaps, (): T[] => []);
  for (const thing of things) dealt[Math.floor(random.between(0, heaps))]?.push(thing);
  return dealt;
}
