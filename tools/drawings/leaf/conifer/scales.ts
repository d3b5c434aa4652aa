import {
  along,
  bow,
  clamp,
  corner,
  inked,
  lengthOf,
  lens,
  lerp,
  lines,
  mirror,
  ORIGIN,
  place,
  point,
  reversed,
  series,
  shaded,
  sideOf,
  SIDES,
  solid,
  stem,
  step,
  sunlit,
  twigColor,
  wash,
  WEIGHT,
  type Part,
  type Path,
  type Station,
} from '../../canvas';
import { withCloseUp } from '../beside';
import { WAX } from '../colors';
import { has, usualLength, type FoliageType, type Sitter } from '../specimen';

/** How a kind of scaly shoot is built. Lengths are counted in scales. */
interface Build {
  length: number;
  width: number;
  /** The width at a joint, as a share of the width across the scales' tips. */
  waist: number;
  branchGap: number;
  branchAngle: number;
  /** How irregular the branching is, from 0 to 1. */
  disorder: number;
  /** How far each scale turns out from the twig, in degrees. */
  flare: number;
}

const CORD: Build = {
  length: 40,
  width: 0.86,
  waist: 0.76,
  branchGap: 2.25,
  branchAngle: 31,
  disorder: 0.22,
  flare: 13,
};
const SPRAY: Build = {
  length: 28,
  width: 1.25,
  waist: 0.76,
  branchGap: 1.8,
  branchAngle: 38,
  disorder: 0.08,
  flare: 21,
};
const AWL: Build = {
  length: 32,
  width: 1.25,
  waist: 0.42,
  branchGap: 2.9,
  branchAngle: 32,
  disorder: 0.2,
  flare: 30,
};

/** A shoot's spine and those of its branches, which are longest low down. */
function branching(
  { at, heading }: Station,
  length: number,
  depth: number,
  build: Build,
  sitter: Sitter,
): Path[] {
  const { random } = sitter;
  const spine = bow(at, step(at, heading, length), random.jitter(build.disorder * 0.25), 3);
  if (depth === 0) return [spine];
  const stationAt = along(spine);
  const count = Math.floor((length - 3) / (build.branchGap * (depth > 1 ? 1.7 : 1.05)));
  const branches = series(count, (share, index) => {
    const node = stationAt(lerp(depth > 1 ? 0.12 : 0.3, 0.8, share));
    const turn = sideOf(index) * build.branchAngle * (1 + random.jitter(build.disorder * 0.6));
    const own =
      length * lerp(depth > 1 ? 0.64 : 0.32, 0.17, share) * (1 + random.jitter(build.disorder));
    return branching(
      { at: node.at, heading: node.heading + turn },
      Math.max(own, 2.6),
      depth - 1,
      build,
      sitter,
    );
  });
  return [...branches.flat(), spine];
}

/** The notched outline of a twig sheathed in scales, and the seams between them. */
function sheath(spine: Path, { width, waist }: Build): { outline: Path; seams: Path[] } {
  const stationAt = along(spine);
  const count = Math.max(2, Math.round(lengthOf(spine)));
  const joints = series(count, (_, index) => stationAt(index / count));
  const end = stationAt(1);
  const edge = (turn: number) => [
    ...joints.flatMap(({ at, heading }, index) => [
      ...(index ? [step(step(at, heading, 0.55 - waist), heading + turn, width / 2)] : []),
      step(at, heading + turn, (width * waist) / 2),
    ]),
    step(step(end.at, end.heading, -0.35), end.heading + turn, (width * waist) / 2),
  ];
  return {
    outline: [...edge(-90), end.at, ...reversed(edge(90))],
    seams: joints
      .slice(1)
      .map(({ at, heading }) => [
        step(at, heading - 90, (width * waist) / 2),
        step(at, heading, -0.3),
        step(at, heading + 90, (width * waist) / 2),
      ]),
  };
}

function frond(sitter: Sitter, build: Build, length: number, seamed: boolean): Part {
  const { color } = sitter;
  const spines = branching({ at: ORIGIN, heading: 0 }, length, 2, build, sitter);
  const layer = (own: Path[], tone: string): Part => {
    const sheaths = own.map((spine) => sheath(spine, build));
    return [
      solid(
        sheaths.map(({ outline }) => outline),
        tone,
        {
          weight: seamed ? WEIGHT.fine : WEIGHT.hair,
          fill: { colors: [sunlit(tone, 0.2), shaded(tone, 0.1)] },
        },
      ),
      lines(seamed ? sheaths.flatMap(({ seams }) => seams) : [], inked(tone), {
        weight: WEIGHT.hair,
        opacity: 0.6,
      }),
    ];
  };
  const isTwiglet = (spine: Path) => lengthOf(spine) < length * 0.2;
  const wood = series(5, (share) => along(spines.at(-1) ?? [])(share * 0.36).at);
  return [
    ...layer(spines.filter(isTwiglet), sunlit(color, 0.12)),
    ...layer(
      spines.filter((spine) => !isTwiglet(spine)),
      color,
    ),
    ...stem(
      [point(0, -length * 0.06), ...wood],
      build.width * 1.05,
      build.width * 0.45,
      twigColor(sitter),
    ),
  ];
}

/** A twig's tip: pairs of scales, each pair set crosswise to the last. */
function closeUp({ leaf, color }: Sitter, { flare, waist }: Build): Part {
  const side = lens(point(0.06, 0), step(point(0.14, 0), flare, 1.5), waist * 0.8, 0.55);
  const face = lens(point(0, 0.1), point(0, 1.45), waist * 0.95, 0.6);
  const marking = [corner(point(0.14, 0.45)), point(0.42, 0.7), corner(point(0.46, 1.05))];
  return series(4, (_, index) =>
    place(
      [
        solid([face], sunlit(color, 0.25), { rounded: true }),
        ...SIDES.map((hand) =>
          solid(
            [hand < 0 ? mirror(side) : side],
            hand < 0 ? sunlit(color, 0.08) : shaded(color, 0.12),
            { rounded: true },
          ),
        ),
        wash(has(leaf, 'banded') ? [marking, mirror(marking)] : [], WAX, { rounded: true }),
      ],
      { at: point(0, -index * 0.92), scale: lerp(0.85, 1, Math.min(1, index)) },
    ),
  ).flat();
}

const scaly = (build: Build): FoliageType => ({
  specimen(sitter) {
    const whole = place(frond(sitter, build, build.length, true), {
      heading: -8,
      scale: clamp(usualLength(sitter.leaf), 0.04, 0.5),
    });
    return {
      part: withCloseUp(whole, closeUp(sitter, build), 0.3),
      notes: ['The tip of a twig is enlarged to show its tiny leaves.'],
    };
  },
  sample: (sitter) => frond(sitter, build, build.length * 0.55, false),
});

export const scale = scaly(CORD);
export const spray = scaly(SPRAY);
export const awl = scaly(AWL);
