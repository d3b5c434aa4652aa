import { point } from './geometry';
import { lines, WEIGHT } from './paint';
import { WOOD } from './palette';
import type { Mark } from './part';
import { FRAME } from './svg';

const SHORTEST = { inches: 1 / 16, label: '1/16 in' };
const LENGTHS = [
  { inches: 36, label: '3 ft' },
  { inches: 12, label: '1 ft' },
  { inches: 6, label: '6 in' },
  { inches: 3, label: '3 in' },
  { inches: 1, label: '1 in' },
  { inches: 1 / 2, label: '½ in' },
  { inches: 1 / 4, label: '¼ in' },
  { inches: 1 / 8, label: '⅛ in' },
];

// The bar sits in the corner, wholly outside the circle to which a picture may be cropped.
const LEFT = 0.05 * FRAME;
const BASELINE = 0.96 * FRAME;
const LONGEST = 0.22 * FRAME;
const TICK = 0.012 * FRAME;

/** The longest round measure that fits the corner, and the sentence that names it. */
export function scaleBar(unitsPerInch: number): { mark: Mark; note: string } {
  const { inches, label } = LENGTHS.find((bar) => bar.inches * unitsPerInch <= LONGEST) ?? SHORTEST;
  const right = LEFT + inches * unitsPerInch;
  const bracket = [
    point(LEFT, BASELINE - TICK),
    point(LEFT, BASELINE),
    point(right, BASELINE),
    point(right, BASELINE - TICK),
  ];
  return {
    mark: lines([bracket], WOOD['gray-brown'], { weight: WEIGHT.bold }),
    note: `The bar is ${label}.`,
  };
}
