import {
  along,
  bow,
  bowKnots,
  has,
  lerp,
  ORIGIN,
  place,
  point,
  ribbon,
  series,
  SIDES,
  step,
  type Part,
} from '../../canvas';
import { stalks } from '../broad/stalk';
import { clothe } from '../conifer/needles';
import { usualLength, type FoliageType, type Sitter } from '../specimen';

function frond(sitter: Sitter, pairs: number): Part {
  const { leaf, random, color } = sitter;
  const rachis = bow(ORIGIN, point(0, 0.92), -0.08);
  const stationAt = along(rachis);
  const sag = has(leaf, 'drooping') ? 0.22 : 0.06;
  const leaflets = series(pairs, (share) => {
    const { at, heading } = stationAt(lerp(Math.min(leaf.stalk ?? 0.15, 0.3) + 0.04, 1, share));
    const length = lerp(0.1, 0.27, Math.sin(Math.PI * lerp(0.18, 0.97, share)));
    return SIDES.map((side) => {
      const tip = step(
        at,
        heading + side * lerp(58 + sag * 80, 16, share ** 3) + random.jitter(3),
        length,
      );
      return ribbon(
        bowKnots(at, tip, -side * sag),
        (out) => (Math.sin(Math.PI * out) * 1.05) / pairs,
      );
    });
  });
  return [...clothe([], leaflets.flat(), color), stalks(sitter, [rachis], 0.02, 0.004)];
}

/** A palm's long frond. */
export const feather: FoliageType = {
  specimen: (sitter) => ({
    part: place(frond(sitter, 36), { heading: 30, scale: usualLength(sitter.leaf) }),
    notes: ['One whole leaf.'],
  }),
  sample: (sitter) => frond(sitter, 18),
};
