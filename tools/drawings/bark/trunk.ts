import {
  clamp,
  darker,
  FRAME,
  inked,
  lighter,
  lines,
  point,
  reversed,
  series,
  SIDES,
  warp,
  wash,
  WEIGHT,
  type Gradient,
  type Part,
  type Point,
} from '../canvas';
import { BOTTOM, EDGE, TOP, type Surface } from './surface';

/** A pattern on the flat sheet. */
export interface Pattern {
  /** The color behind it, where that is not the bark's own. */
  ground?: string;
  marks: Part;
  /** Strips, curls and thorns, which may stand out past the side of the trunk. */
  loose?: Part;
}

const RADIUS = 0.32 * FRAME;
const FLARE = 0.13;
/** The angle around the trunk, in radians, at which the sheet's edge lies. */
const WRAP = 1.2;
/** The eye looks down a little, so level lines sag in the middle. */
const SAG = 60;

const rounded = (color: string): Gradient => ({
  colors: [
    darker(color, 0.12),
    lighter(color, 0.15),
    lighter(color, 0.08),
    darker(color, 0.05),
    darker(color, 0.22),
    darker(color, 0.5),
  ],
  axis: [point(FRAME / 2 - 1.05 * RADIUS, 0), point(FRAME / 2 + 1.05 * RADIUS, 0)],
});

/** Wraps a pattern on a trunk that runs off the top and bottom of the frame, lit from the left. */
export function wrapOnTrunk(
  { color, random }: Surface,
  { ground = color, marks, loose = [] }: Pattern,
): Part {
  const phase = random.jitter(Math.PI);
  const wrap =
    (overhang: number) =>
    ({ x, y, sharp }: Point) => {
      const onSheet = clamp(x, -EDGE, EDGE);
      const angle = (WRAP * onSheet) / EDGE;
      const down = clamp(FRAME - y + SAG * Math.cos(angle), 0, FRAME);
      const radius =
        RADIUS * (1 + FLARE * (down / FRAME) ** 3 + 0.008 * Math.sin(phase + down / 260 + angle));
      return point(
        FRAME / 2 + (radius * Math.sin(angle)) / Math.sin(WRAP) + overhang * (x - onSheet),
        down,
        sharp,
      );
    };
  const [left = [], right = []] = SIDES.map((side) =>
    series(24, (share) => point(side * EDGE, BOTTOM + share * (TOP - BOTTOM))),
  );
  const body = [
    wash([[...left, ...reversed(right)]], ground),
    ...marks,
    lines([left, right], inked(color), { weight: WEIGHT.outline }),
  ];
  return [...warp(body, wrap(0)), ...warp(loose, wrap(0.6))].map((mark) =>
    typeof mark.fill === 'string' ? { ...mark, fill: rounded(mark.fill) } : mark,
  );
}
