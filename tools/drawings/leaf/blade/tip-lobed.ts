import { bow, clamp, lerp, ORIGIN, point, series } from '../../canvas';
import { usualCount } from '../specimen';
import type { Cut, HalfBlade } from './half-blade';
import { DOME, FINGER, POINT } from './lobe-shapes';
import { lobed, type Lobe } from './lobes';
import { ratioOf } from './outline';

/** A wedge with its lobes across the end, as on sagebrush or a water oak. */
export function tipLobed(cut: Cut): HalfBlade {
  const { leaf } = cut;
  const { lobes: range = [3, 3], sinus = 0.25 } = leaf;
  const pairs = clamp(Math.floor(usualCount(range) / 2), 1, 3);
  const halfWidth = 0.5 / ratioOf(leaf);
  const shape =
    leaf.lobe_tip[0] === 'pointed' ? POINT : halfWidth > 0.2 || sinus > 0.4 ? FINGER : DOME;
  const shoulder = 1 - halfWidth * 0.62;
  const lobes = series<Lobe>(pairs + 1, (share) => ({
    root: point(0, shoulder - lerp(0.44, 0.3, share)),
    tip: point(halfWidth * (1 - share), lerp(1, shoulder, (1 - share) ** 2)),
    shape,
    sinus,
  }));
  const base = bow(
    ORIGIN,
    point(halfWidth * lerp(0.78, 0.3, sinus), shoulder - lerp(0.22, 0.48, sinus)),
    -0.02,
  );
  return lobed({ base, lobes, serrated: false }, cut);
}
