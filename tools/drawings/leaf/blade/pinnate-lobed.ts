import type { LeafTraits } from '../../../catalogue/traits';
import { clamp, lerp, ORIGIN, point, series } from '../../canvas';
import { usual } from '../specimen';
import type { Cut, HalfBlade } from './half-blade';
import { ANTLERED, BRISTLED, FINGER, PADDLE, POINT, type LobeShape } from './lobe-shapes';
import { lobed, type Lobe } from './lobes';
import { outlineOf, smoothEdge } from './outline';

const DEEP = 0.62;

function shapeOf({ lobe_tip, sinus = 0 }: LeafTraits, pairs: number): LobeShape {
  if (lobe_tip[0] === 'bristle') return sinus > DEEP ? ANTLERED : BRISTLED;
  if (lobe_tip[0] === 'pointed') return POINT;
  return pairs <= 2 && sinus >= 0.5 ? PADDLE : FINGER;
}

/** Lobes along a midrib, as on an oak or a hawthorn. Their tips touch the recorded outline. */
export function pinnateLobed(cut: Cut): HalfBlade {
  const { leaf, random, side } = cut;
  const { lobes: range = [7, 7], sinus = 0.4 } = leaf;
  const pairs = clamp(Math.round((usual(range) - 1) / 2), 1, 9);
  const envelope = smoothEdge(leaf, side, leaf.lobe_tip[0] === 'pointed' ? 'acute' : 'round');
  const widthAt = (height: number) => (envelope.find(({ y }) => y >= height) ?? ORIGIN).x;
  const shape = shapeOf(leaf, pairs);
  const topHeavy = outlineOf(leaf).widest[0] > 0.55;

  const lowest = 0.14 + 0.42 / pairs + (topHeavy ? 0.02 : 0);
  const highest = 0.97 - 0.48 / pairs;
  const sideLobes = series<Lobe>(pairs, (share) => {
    const height = lerp(lowest, highest, share) + side * 0.014 + random.jitter(0.03 / pairs);
    const tip = point(widthAt(height) * random.between(0.95, 1.04), height);
    return {
      root: point(0, lerp(lowest * 0.5, highest * 0.76, share) + side * 0.014),
      tip,
      shape,
      sinus,
    };
  });
  const endLobe: Lobe = {
    root: point(0, highest * 0.76 + 0.2 / pairs),
    tip: point(0, 1),
    shape,
    sinus: sinus * 0.92,
  };

  // Below the lowest lobe the blade narrows with the depth of its sinuses.
  const base = envelope
    .filter(({ y }) => y < lowest * 0.42)
    .map(({ x, y }) => point(x * (1 - sinus * 0.62), y));
  return lobed(
    {
      base,
      lobes: [...sideLobes, endLobe],
      serrated: leaf.lobe_tip[0] !== 'bristle' && leaf.margin[0] !== 'wavy',
    },
    cut,
  );
}
