import { bow, clamp, lerp, ORIGIN, place, point, series, step, type Part } from '../../canvas';
import { blade } from '../blade';
import { leafletCutter } from '../blade/leaflet';
import { ratioOf } from '../blade/outline';
import { leafletCount, usualLength, type Sitter } from '../specimen';
import { stalks } from './stalk';

const WIDEST_FAN = 128;
const LEAFLET_STALK = 0.03;
/** Leaflets broader than this ratio could not meet at one point. */
const BROAD = 1.25;
/** In leaflet widths. */
const END_LEAFLET_STALK = 0.5;

/** Three or more leaflets from the end of one stalk, in inches. */
export function palmateLeaf(sitter: Sitter, prominence: number): Part {
  const { leaf, random } = sitter;
  const count = leafletCount(leaf);
  const length = leaf.leaflet_in ?? usualLength(leaf) * 0.6;
  const hub = point(0, clamp(leaf.stalk ?? usualLength(leaf) / length - 1, 0.12, 0.95));
  const parting = clamp(135 / ratioOf(leaf), count === 3 ? 62 : 42, 78);
  const fan = Math.min(WIDEST_FAN, (parting * (count - 1)) / 2);

  // Three leaflets can be taken for pinnate when the middle one has a stalk of its own.
  const endStalked = count === 3 && (leaf.type.includes('pinnate') || ratioOf(leaf) < BROAD);
  const leaflets = series(count, (share) => lerp(-1, 1, share))
    .sort((one, other) => Math.abs(other) - Math.abs(one))
    .map((out) => {
      const heading = out * fan + random.jitter(3);
      return {
        at: step(
          hub,
          heading,
          out === 0 && endStalked ? END_LEAFLET_STALK / ratioOf(leaf) : LEAFLET_STALK,
        ),
        heading,
        cutter: leafletCutter(leaf, Math.sign(out)),
        scale: 1 - 0.42 * (heading / WIDEST_FAN) ** 2,
      };
    });
  const part = [
    stalks(
      sitter,
      leaflets.map(({ at, heading }) => [hub, step(at, heading, 0.03)]),
      0.015,
      0.018,
    ),
    stalks(sitter, [bow(ORIGIN, hub, random.jitter(0.05))], 0.032, 0.024),
    ...leaflets.flatMap(({ cutter, ...placement }) =>
      place(blade(sitter, prominence * (count > 5 ? 0.4 : 0.55), cutter), placement),
    ),
  ];
  return place(part, { scale: length });
}
