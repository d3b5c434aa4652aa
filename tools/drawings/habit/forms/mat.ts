import {
  bowKnots,
  GOLDEN_ANGLE,
  lerp,
  point,
  radians,
  series,
  step,
  wash,
  type Point,
} from '../../canvas';
import { clothe, paintDepths, showsLeaves, type Portrait } from '../foliage';
import { FRONT, REAR } from '../foliage/clump';
import { paintLeaves, sprigs } from '../foliage/sprigs';
import { byDensity, type Sitter } from '../sitter';
import { paintWood } from '../wood/paint-wood';

const SOIL = '#e2d8b4';
/** A mat is seen from a standing height, so its round patch looks this much less deep than wide. */
const FORESHORTENING = 0.52;
const CUSHIONS = 50;
const RUNNERS = 6;

/** A low carpet, with runners creeping out from under its edge. */
export function mat(sitter: Sitter): Portrait {
  const { width, random } = sitter;
  const depth = FORESHORTENING * width;
  const middle = point(0, 0.15 * depth);
  const onPatch = (heading: number, out: number): Point =>
    point(
      (Math.sin(radians(heading)) * out * width) / 2,
      middle.y + (Math.cos(radians(heading)) * out * depth) / 2,
    );
  const spiral = (count: number) =>
    series(count, (share, index) =>
      onPatch(index * GOLDEN_ANGLE + random.jitter(14), 0.8 * Math.sqrt(share)),
    );

  const runners = series(RUNNERS, (share) => {
    const heading = lerp(70, 260, share) + random.jitter(8);
    return {
      spine: bowKnots(
        onPatch(heading + random.jitter(40), 0.6),
        onPatch(heading, random.between(0.94, 1.02)),
        random.jitter(0.25),
      ),
      baseWidth: 14,
      tipWidth: 8,
    };
  });
  const offshoots = runners.flatMap(({ spine }) => spine.slice(-1));
  const cushions = [...spiral(showsLeaves(sitter) ? 0.7 * CUSHIONS : CUSHIONS), ...offshoots].map(
    (at) => ({
      at: point(at.x, at.y + 0.01 * width),
      radius:
        width *
        byDensity(sitter, 0.044, 0.052, 0.058) *
        (offshoots.includes(at) ? 0.5 : random.between(0.8, 1.2)),
      layer: Math.round(lerp(FRONT, REAR, 0.42 + (at.y - middle.y) / depth)),
    }),
  );
  const patch = series(18, (share) => onPatch(340 * share, random.between(1, 1.18)));
  const soil = wash([patch.map((at) => step(at, 180, 0.06 * depth))], SOIL, {
    rounded: true,
    opacity: 0.7,
  });
  if (!showsLeaves(sitter)) {
    const { part, flowerSites } = clothe(sitter, cushions, runners);
    return { part: [soil, ...part], flowerSites };
  }

  const leaves = sprigs(sitter, byDensity(sitter, 220, 280, 320), (share, index) => {
    const { x, y } = onPatch(index * GOLDEN_ANGLE, 0.94 * Math.sqrt(share));
    return { at: point(x, y), heading: (140 * x) / width + random.jitter(40) };
  });
  const depths = paintDepths(
    sitter,
    cushions.map((cushion) => ({ ...cushion, layer: FRONT })),
    paintWood(runners, sitter.wood),
  );
  return {
    part: [soil, ...depths, ...paintLeaves({ ...sitter, height: 0.4 * depth }, leaves)],
    flowerSites: spiral(20),
  };
}
