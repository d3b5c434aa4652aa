import { bezier, clamp, lerp, ORIGIN, point, series } from '../../canvas';
import { usualCount } from '../specimen';
import type { Cut, HalfBlade } from './half-blade';
import { DOME, FINGER, POINT } from './lobe-shapes';
import { lobed, type Lobe } from './lobes';
import { baseOf, ratioOf } from './outline';

/** The half width above which a blade is a paddle and not a narrow wedge. */
const BROAD = 0.2;

/** A wedge with its lobes across the end, as on sagebrush or a water oak. */
export function tipLobed(cut: Cut): HalfBlade {
  const { leaf } = cut;
  const { lobes: range = [3, 3], sinus = 0.25 } = leaf;
  const pairs = clamp(Math.floor(usualCount(range) / 2), 1, 3);
  const halfWidth = 0.5 / ratioOf(leaf);
  const shape =
    leaf.lobe_tip[0] === 'pointed' ? POINT : halfWidth > BROAD || sinus > 0.4 ? FINGER : DOME;
  const shoulder = 1 - (halfWidth > BROAD ? 0.11 + halfWidth * 0.24 : halfWidth * 0.5);
  const lobes = series<Lobe>(pairs + 1, (share) => ({
    root: point(0, shoulder - lerp(0.44, 0.3, share)),
    tip: point(halfWidth * (1 - share), lerp(1, shoulder, (1 - share) ** 2)),
    shape,
    sinus: sinus * 0.75,
  }));
  const end = lobes[0]?.tip ?? ORIGIN;
  const bulge = shape === POINT ? -0.02 : (halfWidth * 0.42) / pairs;
  const base = bezier(
    ORIGIN,
    point(halfWidth * lerp(0.42, 0, sinus), shoulder * (baseOf(leaf) === 'wedge' ? 0.5 : 0.38)),
    point(end.x + bulge, end.y - Math.abs(bulge) * 1.5),
    end,
  );
  return lobed({ base, lobes, margin: [] }, cut);
}
