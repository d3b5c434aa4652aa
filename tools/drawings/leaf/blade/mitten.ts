import { bowKnots, curve, ORIGIN, point } from '../../canvas';
import type { Cut, HalfBlade } from './half-blade';
import { veinsWithin } from './veins';

const END_LOBE = [point(0.16, 0.78), point(0.09, 0.94), point(0.03, 0.993), point(0, 1)];

/** A half with a thumb. Two of them make a leaf of three lobes. */
export function thumbed({ random }: Cut): HalfBlade {
  const thumb = 0.74 + random.jitter(0.03);
  return {
    lobed: true,
    edge: curve([
      ORIGIN,
      point(0.1, 0.13),
      point(0.28, 0.33),
      point(0.41, thumb - 0.16),
      point(0.4, thumb),
      point(0.27, thumb - 0.06),
      point(0.16, 0.53),
      point(0.11, 0.55),
      ...END_LOBE,
    ]),
    ribs: [bowKnots(point(0, 0.1), point(0.38, thumb - 0.04), 0.05)],
    veins: [
      ...[0.52, 0.64, 0.76].map((height) =>
        bowKnots(point(0, height), point(0.09, height + 0.12), 0.14),
      ),
      bowKnots(point(0.11, 0.24), point(0.28, 0.39), 0.12),
      bowKnots(point(0.21, 0.4), point(0.36, 0.54), 0.12),
      bowKnots(point(0, 0.33), point(0.1, 0.47), 0.1),
    ],
  };
}

/** A thumb on the right half only. */
export function mitten(cut: Cut): HalfBlade {
  if (cut.side > 0) return thumbed(cut);
  const edge = curve([
    ORIGIN,
    point(0.13, 0.18),
    point(0.24, 0.48),
    point(0.2, 0.76),
    ...END_LOBE.slice(1),
  ]);
  return { edge, ...veinsWithin(edge, cut) };
}
