import {
  along,
  lens,
  mix,
  solid,
  stems,
  step,
  twigColor,
  WEIGHT,
  WOOD,
  type Mark,
  type Part,
  type Path,
  type Station,
} from '../canvas';
import type { Sitter } from './specimen';

const TIP_WIDTH = 0.62;

/** Plain buds, which mark a stem as woody. The record says nothing of their scales. */
export function buds(sitter: Sitter, stations: Station[], length: number): Mark {
  return solid(
    stations.map(({ at, heading }) =>
      lens(step(at, heading, -length / 5), step(at, heading, length), length * 0.52, 0.38),
    ),
    mix(twigColor(sitter), WOOD['red-brown'], 0.45),
    { rounded: true, weight: WEIGHT.fine },
  );
}

/** Woody twigs in the recorded color, each ending in a bud. */
export function twigs(sitter: Sitter, spines: Path[], width: number): Part {
  return [
    ...stems(
      spines.map((spine) => ({ spine, baseWidth: width, tipWidth: width * TIP_WIDTH })),
      twigColor(sitter),
    ),
    buds(
      sitter,
      spines.map((spine) => along(spine)(1)),
      width * 1.7,
    ),
  ];
}
