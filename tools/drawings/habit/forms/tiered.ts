import { lerp, point, series, SIDES } from '../../canvas';
import { clothe, type Portrait } from '../foliage';
import { anyFrontLayer, FRONT, REAR, type Clump } from '../foliage/clump';
import { byDensity, type Sitter } from '../sitter';
import { trunk } from '../wood/trunks';

const PAD_GAP = 95;
const PAD_RADIUS = 62;

/** A pine with level limbs. They differ in length and height, or it would look like an araucaria. */
export function tiered(sitter: Sitter): Portrait {
  const { height, width, plant, random } = sitter;
  const foot = height * (plant.bare_trunk ?? 0.3);
  const boughs = series(byDensity(sitter, 7, 8, 10), (level) =>
    SIDES.map((side) => ({
      y: lerp(foot, 0.88 * height, level ** 0.9) + random.jitter(0.04 * height),
      reach: ((side * width) / 2) * (1 - 0.74 * level ** 2.6) * random.between(0.35, 1.1),
    })),
  ).flat();
  const pads = boughs.flatMap(({ y, reach }) =>
    series(Math.ceil(Math.abs(reach) / PAD_GAP), (share): Clump => {
      const out = lerp(0.25, 0.95, share);
      return {
        at: point(reach * out, y + 0.2 * Math.abs(reach) * out ** 2 + random.between(0, 60)),
        radius: PAD_RADIUS * random.between(0.65, 1.3),
        layer: share === 0 ? REAR : anyFrontLayer(random),
      };
    }),
  );
  const limbs = boughs.map(({ y, reach }) => ({
    spine: [point(0, y - 20), point(0.55 * reach, y - 20), point(reach, y + 0.2 * Math.abs(reach))],
    baseWidth: 16,
    tipWidth: 6,
  }));
  const top = { at: point(0, 0.96 * height), radius: 0.8 * PAD_RADIUS, layer: FRONT };
  return clothe(sitter, [...pads, top], [trunk(sitter, top.at.y, 0.15), ...limbs]);
}
