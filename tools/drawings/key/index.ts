import type { Trait } from '~/lib/key/questions';
import { keyIconFile } from '~/lib/pictures';
import { fit, FRAME, point, warp, WEIGHT, writeSvg, type Part, type Point } from '../canvas';
import { bark } from './bark';
import { CLOSE_UPS, edge, tip } from './close-ups';
import { flowerColor, fruit, fruitColor } from './fruit';
import { leaflets, leafShape, lobes, outline } from './leaves';
import { leafLength } from './lengths';
import { habit, height } from './plants';
import { persistence } from './seasons';
import { scent, underside, veins } from './surfaces';
import { arrangement, needles, thorns } from './twigs';
import type { Icons } from './typical';

const ICONS: { [T in Trait]: Icons<T> } = {
  leaf_shape: leafShape,
  needles,
  arrangement,
  habit,
  lobes,
  leaflets,
  thorns,
  leaf_length: leafLength,
  outline,
  edge,
  tip,
  veins,
  underside,
  scent,
  persistence,
  bark,
  height,
  fruit,
  fruit_color: fruitColor,
  flower_color: flowerColor,
};

const EXTRA_WEIGHT = 1.6;
const FRAMING = { margin: 0.07 };

interface Square {
  center: Point;
  side: number;
}

const CROPS: Partial<Record<string, Square>> = CLOSE_UPS;

const cropped = (part: Part, { center, side }: Square): Part =>
  warp(part, ({ x, y }) =>
    point(FRAME * (0.5 + (x - center.x) / side), FRAME * (0.5 - (y - center.y) / side)),
  );

/** Outlines and finer lines that suit a whole plate would vanish on a tile. */
const emboldened = (weight: number): number =>
  weight + EXTRA_WEIGHT * Math.min(weight, WEIGHT.outline);

function finish(part: Part, crop?: Square): string {
  const framed = crop ? cropped(part, crop) : fit(part, FRAMING).part;
  return writeSvg(
    framed.map((mark) => ({ ...mark, weight: mark.weight && emboldened(mark.weight) })),
  );
}

/** The SVG for every answer in the key, by its path under assets/. */
export const drawKeyIcons = (): Map<string, string> =>
  new Map(
    Object.entries(ICONS).flatMap(([question, draw]) =>
      Object.entries(draw()).map(([answer, part]) => [
        keyIconFile(question, answer),
        finish(part, CROPS[question]),
      ]),
    ),
  );
