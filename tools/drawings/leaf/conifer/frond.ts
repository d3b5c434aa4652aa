import {
  along,
  bow,
  inked,
  lengthOf,
  lerp,
  lines,
  ORIGIN,
  point,
  reversed,
  series,
  shaded,
  sideOf,
  solid,
  stem,
  step,
  sunlit,
  twigColor,
  WEIGHT,
  type Part,
  type Path,
  type Station,
} from '../../canvas';
import type { Sitter } from '../specimen';

/** How a kind of scaly shoot is built. Lengths are counted in scales. */
export interface Build {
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
    const node = stationAt(lerp(depth > 1 ? 0.1 : 0.32, 0.83, share));
    const turn = sideOf(index) * build.branchAngle * (1 + random.jitter(build.disorder * 0.6));
    const own =
      length *
      lerp(depth > 1 ? 0.6 : 0.16 + build.disorder * 0.65, 0.17, share) *
      (1 + random.jitter(build.disorder));
    return branching(
      { at: node.at, heading: node.heading + turn },
      Math.max(own, 2.4),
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

export function frond(sitter: Sitter, build: Build, length: number, seamed: boolean): Part {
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
      build.width * 0.9,
      build.width * 0.25,
      twigColor(sitter),
    ),
  ];
}
