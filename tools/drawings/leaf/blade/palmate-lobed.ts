import type { LeafTraits } from '../../../catalogue/traits';
import { bezier, clamp, distance, lerp, ORIGIN, point, series, step } from '../../canvas';
import { usualCount, usualLength } from '../specimen';
import type { Cut, HalfBlade } from './half-blade';
import { DOME, POINT, SHOULDERED, SLASHED, type LobeShape } from './lobe-shapes';
import { lobed, type Lobe } from './lobes';
import { baseOf, ratioOf } from './outline';

/** The heading of the lowest vein, by the number of lobes on a side. */
const FAN = [0, 40, 98, 122, 136];
/** The heading on which the edge leaves the stalk. */
const LEAVING = { wedge: 62, round: 104, oblique: 104, flat: 112, heart: 156, eared: 156 };
const DEEP = 0.6;
const LARGE_INCHES = 5;

function shapeOf({ margin, lobe_tip, sinus = 0 }: LeafTraits): LobeShape {
  const fewTeeth = margin.includes('coarse') && margin.includes('entire');
  if (fewTeeth && lobe_tip.includes('pointed')) return SHOULDERED;
  if (lobe_tip[0] === 'round') return DOME;
  return margin[0] === 'coarse' && sinus > DEEP ? SLASHED : POINT;
}

/** Coarse teeth are part of some shapes, and on other large leaves are scooped, as on a sycamore. */
function marginOf(leaf: LeafTraits, shape: LobeShape): LeafTraits['margin'] {
  if (shape === SHOULDERED || shape === SLASHED) return [];
  return leaf.margin[0] === 'coarse' && usualLength(leaf) > LARGE_INCHES ? ['spiny'] : leaf.margin;
}

/** Lobes whose veins all spread from the stalk, as on a maple. */
export function palmateLobed(cut: Cut): HalfBlade {
  const { leaf, random } = cut;
  const { lobes: range = [5, 5], sinus = 0.4 } = leaf;
  // A leaf of three to five lobes has three large ones and a slight pair at the base.
  const slightPair = range[0] <= 3 && range[1] >= 5 && baseOf(leaf) !== 'wedge';
  const pairs = slightPair ? 2 : clamp(Math.floor(usualCount(range) / 2), 1, FAN.length - 1);
  const leaving = LEAVING[baseOf(leaf)];
  const fan = Math.min(slightPair ? 86 : (FAN[pairs] ?? 0), leaving - (slightPair ? 27 : 18));
  const narrowing = clamp(0.97 / ratioOf(leaf), 0.6, 1.1);
  const toward = (heading: number, reach: number) => {
    const { x, y } = step(ORIGIN, heading, reach);
    return point(x * narrowing, y);
  };

  const shape = shapeOf(leaf);
  // Pointed lobes need more of a sinus than round ones to read as lobes at all.
  const depth = shape === DOME ? sinus * 0.94 : lerp(0.16, 0.8, sinus);
  const lowestReach = pairs === 1 ? 0.86 : slightPair ? 0.52 : 0.6;
  const lobes = series<Lobe>(pairs + 1, (share, index) => {
    const out = 1 - share;
    return {
      root: ORIGIN,
      tip: toward(
        out ** (slightPair ? 0.88 : 1) * (fan + random.jitter(3)),
        lerp(1, lowestReach + random.jitter(0.02), out * out),
      ),
      shape,
      sinus: depth * (slightPair && index === 1 ? 0.55 : 1),
    };
  });

  const end = lobes[0]?.tip ?? ORIGIN;
  const reach = distance(ORIGIN, end);
  const belly = pairs === 1 ? 0.5 : 0.38;
  const arriving = fan - (shape === DOME ? 80 : pairs === 1 ? 42 : 30);
  const base = bezier(
    ORIGIN,
    step(ORIGIN, leaving, reach * belly),
    step(end, arriving, -reach * belly),
    end,
  );
  return lobed({ base, lobes, margin: marginOf(leaf, shape) }, cut);
}
