import {
  along,
  between,
  bow,
  corner,
  has,
  headingOf,
  lerp,
  ORIGIN,
  place,
  point,
  series,
  shaded,
  SIDES,
  solid,
  spike,
  step,
  sunlit,
  taper,
  wash,
  WEIGHT,
  WOOD,
  type Part,
} from '../../canvas';
import { stalks } from '../broad/stalk';
import { stalkColor } from '../colors';
import { usualLength, type FoliageType, type Sitter } from '../specimen';
import { threads } from './threads';

const HALF_FAN = 128;
/** A stalk is often longer than its blade, so it is cut short. */
const STALK_SHOWN = 0.85;

function fanLeaf(sitter: Sitter, count: number): Part {
  const { leaf, color, random } = sitter;
  const midrib = has(leaf, 'arched') ? 0.34 : 0;
  const joined = 1 - (leaf.sinus ?? 0.55);
  const ray = (out: number) => ({
    root: point(0, STALK_SHOWN + midrib * (1 - Math.abs(out)) ** 1.5),
    heading: out * HALF_FAN,
    reach: lerp(1 - midrib * 0.75, 0.68, out * out),
  });
  const cleft = (out: number) => {
    const { root, heading, reach } = ray(out);
    return { at: corner(step(root, heading, reach * joined)), heading, root: corner(root) };
  };

  const segments = series(count, (_, index) => {
    const out = lerp(-1, 1, (index + 0.5) / count);
    const { root, heading, reach } = ray(out);
    const [left, right] = [cleft(out - 1 / count), cleft(out + 1 / count)];
    const straight = step(root, heading + random.jitter(1.2), reach * random.between(0.95, 1.04));
    const sag = has(leaf, 'drooping') ? Math.abs(straight.x) * random.between(0.1, 0.2) : 0;
    const tip = point(straight.x, straight.y - sag, true);
    const bend = between(root, straight, lerp(joined, 1, 0.5));
    const flank = (turn: number) =>
      step(bend, heading + turn, (reach * lerp(1.3, 0.8, joined)) / count);
    return {
      outline: [left.root, left.at, flank(-90), tip, flank(90), right.at, right.root],
      pleat: [
        corner(root),
        corner(between(left.at, right.at)),
        bend,
        tip,
        flank(90),
        right.at,
        right.root,
      ],
      cleft: right,
    };
  });

  const stalk = bow(ORIGIN, point(0, STALK_SHOWN), 0.025);
  const teeth = series(
    has(leaf, 'spiny-stalk') ? 11 : 0,
    (share) => along(stalk)(lerp(0.08, 0.85, share)).at,
  ).flatMap((at) =>
    SIDES.map((side) => spike(at, headingOf(ORIGIN, at) + side * 65, 0.052, 0.035)),
  );
  return [
    solid(
      segments.map(({ outline }) => outline),
      color,
      { rounded: true, weight: WEIGHT.hair, fill: { colors: [sunlit(color, 0.3), color] } },
    ),
    wash(
      segments.map(({ pleat }) => pleat),
      shaded(color, 0.8),
      { rounded: true, opacity: 0.28 },
    ),
    threads(has(leaf, 'threads') ? segments.map((segment) => segment.cleft) : [], 0.3, random),
    solid(teeth, WOOD.cinnamon, { weight: WEIGHT.hair }),
    stalks(sitter, [stalk], 0.048, 0.036),
    solid(
      [taper([point(0, STALK_SHOWN), point(0, STALK_SHOWN + midrib + 0.06)], 0.04, 0.004)],
      stalkColor(sitter),
      { weight: WEIGHT.hair },
    ),
  ];
}

/** A palm's pleated fan. */
export const fan: FoliageType = {
  specimen: (sitter) => ({
    part: place(fanLeaf(sitter, (sitter.leaf.sinus ?? 0) > 0.72 ? 28 : 40), {
      heading: 8,
      scale: usualLength(sitter.leaf),
    }),
    notes: ['One leaf, with part of its stalk.'],
  }),
  sample: (sitter) => fanLeaf(sitter, 18),
};
