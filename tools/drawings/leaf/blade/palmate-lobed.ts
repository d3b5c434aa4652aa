import type { LeafTraits } from '../../../catalogue/traits';
import { bezier, clamp, lerp, ORIGIN, point, series, step } from '../../canvas';
import { usualCount } from '../specimen';
import type { Cut, HalfBlade } from './half-blade';
import { DOME, POINT, SHOULDERED, SLASHED, type LobeShape } from './lobe-shapes';
import { lobed, type Lobe } from './lobes';
import { baseOf, ratioOf } from './outline';

/** The heading of the lowest vein, by the number of lobes on a side. */
const FAN = [0, 40, 98, 122, 136];
/** The heading on which the edge leaves the stalk. */
const LEAVING = { wedge: 55, round: 92, oblique: 92, flat: 98, heart: 150, eared: 150 };
const DEEP = 0.6;

function shapeOf({ margin, lobe_tip, sinus = 0 }: LeafTraits): LobeShape {
  const fewTeeth = margin.includes('coarse') && margin.includes('entire');
  if (fewTeeth && lobe_tip.includes('pointed')) return SHOULDERED;
  if (lobe_tip[0] === 'round') return DOME;
  return margin[0] === 'coarse' && sinus > DEEP ? SLASHED : POINT;
}

/** Lobes whose veins all spread from the stalk, as on a maple. */
export function palmateLobed(cut: Cut): HalfBlade {
  const { leaf, random } = cut;
  const { lobes: range = [5, 5], sinus = 0.4 } = leaf;
  // A leaf of three to five lobes has three large ones and a slight pair at the base.
  const slightPair = range[0] <= 3 && range[1] >= 5;
  const pairs = slightPair ? 2 : clamp(Math.floor(usualCount(range) / 2), 1, FAN.length - 1);
  const leaving = LEAVING[baseOf(leaf)];
  const fan = Math.min(slightPair ? 86 : (FAN[pairs] ?? 0), leaving - 8);
  const narrowing = clamp(0.97 / ratioOf(leaf), 0.6, 1.1);
  const toward = (heading: number, reach: number) => {
    const { x, y } = step(ORIGIN, heading, reach);
    return point(x * narrowing, y);
  };

  const shape = shapeOf(leaf);
  const lowestReach = pairs === 1 ? 0.86 : slightPair ? 0.52 : 0.6;
  const lobes = series<Lobe>(pairs + 1, (share, index) => {
    const out = 1 - share;
    return {
      root: ORIGIN,
      tip: toward(
        out * (fan + random.jitter(3)),
        lerp(1, lowestReach + random.jitter(0.02), out * out),
      ),
      shape,
      sinus: sinus * (slightPair && index === 1 ? 0.62 : 0.94),
    };
  });

  const foot =
    pairs === 1
      ? toward(Math.min(68, leaving - 3), 0.53 * (1 - sinus * 0.4))
      : toward(Math.min(fan + 30, leaving + 4), lowestReach * lerp(0.7, 0.3, sinus));
  const reach = Math.hypot(foot.x, foot.y);
  const arriving = pairs === 1 ? 22 : fan - 22;
  const base = bezier(
    ORIGIN,
    step(ORIGIN, leaving, reach * 0.42),
    step(foot, arriving, -reach * 0.45),
    foot,
  );
  return lobed({ base, lobes, serrated: shape !== SHOULDERED }, cut);
}
