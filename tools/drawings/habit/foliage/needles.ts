import { lerp, lines, point, series, step, WEIGHT, type Part } from '../../canvas';
import type { Sitter } from '../sitter';
import { REAR, type Clump } from './clump';
import type { Texture } from './texture';
import { lit } from './tones';

const NEEDLES_PER_TUFT = 6;

/** Fans of fine lines on a pine's pads: a dark one at the outer end, and a bright one on top. */
export function needleTufts(
  { green, random }: Sitter,
  clumps: Clump[],
  { aspect, toothLength }: Texture,
): Part {
  const tuft = ({ at, radius }: Clump, outward: number) => {
    const side = outward * Math.sign(at.x);
    const base = point(at.x + side * radius * Math.sqrt(aspect), at.y + 0.25 * radius);
    return series(NEEDLES_PER_TUFT, (share) => [
      base,
      step(
        base,
        55 * side + lerp(-70, 70, share) + random.jitter(8),
        toothLength * random.between(1.8, 2.4),
      ),
    ])
      .flat()
      .slice(1);
  };
  const inFront = clumps.filter(({ layer }) => layer !== REAR);
  const style = { weight: WEIGHT.outline };
  return [
    lines(
      clumps.map((clump) => tuft(clump, 0.8)),
      lit(green, -0.15),
      style,
    ),
    lines(
      inFront.map((clump) => tuft(clump, random.jitter(0.4))),
      lit(green, 0.26),
      style,
    ),
  ];
}
