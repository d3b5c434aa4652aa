import { point } from '../../canvas';
import type { Cut, HalfBlade } from './half-blade';
import { toothed } from './margin';
import { baseOf, outlineOf, smoothEdge } from './outline';
import { veinsWithin } from './veins';

const BRISTLE = [point(0, 1), point(0, 1.045)];

export function unlobed(cut: Cut): HalfBlade {
  const { leaf, side } = cut;
  const edge = smoothEdge(leaf, side);
  // A long wedge-shaped base carries no teeth.
  const teethFrom =
    baseOf(leaf) === 'wedge' ? Math.max(0.14, outlineOf(leaf).widest[0] ** 2 * 0.8) : 0.14;
  return {
    edge: toothed(edge, cut, teethFrom),
    ...veinsWithin(edge, cut),
    bristles: leaf.tip[0] === 'bristle' && side > 0 ? [BRISTLE] : [],
  };
}
