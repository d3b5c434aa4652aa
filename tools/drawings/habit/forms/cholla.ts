import { least } from 'd3-array';
import {
  ACCENT,
  between,
  darker,
  distance,
  headingOf,
  lerp,
  lines,
  point,
  series,
  sideOf,
  step,
  type Part,
  type Point,
} from '../../canvas';
import type { Portrait } from '../foliage';
import { lit } from '../foliage/tones';
import { byDensity, grows, type Sitter } from '../sitter';
import { paintWood } from '../wood/paint-wood';

type Joint = [base: Point, tip: Point];

const LIGHTS = [-0.25, -0.05, 0.14];
const SPINES_PER_JOINT = 7;
const TRIES = 260;
const MOST_JOINTS = 78;

/** Adds joint after joint, each budding from the node nearest to some empty place in the crown. */
function growJoints(
  { width, height, random }: Sitter,
  starts: Point[],
  foot: number,
  length: number,
): Joint[] {
  const nodes = [...starts];
  const joints: Joint[] = [];
  for (let tries = 0; tries < TRIES && joints.length < MOST_JOINTS; tries++) {
    const { x, y } = step(point(0, 0), random.jitter(85), random.between(0.25, 1));
    const goal = point((x * width) / 2, lerp(foot, height, y));
    const base =
      least(nodes, (node) => distance(node, goal) + Math.max(0, node.y - goal.y) * 2) ?? goal;
    const tip = step(base, 0.72 * headingOf(base, goal), length * random.between(0.8, 1.15));
    if (nodes.some((node) => distance(node, tip) < 0.6 * length)) continue;
    nodes.push(tip);
    joints.push([base, tip]);
  }
  return joints;
}

function paintJoints({ random }: Sitter, joints: Joint[], girth: number, color: string): Part {
  const bodies = joints.map(([base, tip]) => [between(base, tip, 0.2), between(base, tip, 0.88)]);
  const gleams = bodies.map((body) => body.map((at) => step(at, -50, 0.14 * girth)));
  const spines = joints.flatMap(([base, tip]) =>
    series(SPINES_PER_JOINT, (share, index) => {
      const at = between(base, tip, lerp(0.2, 1, share));
      const heading = headingOf(base, tip) + 90 + sideOf(index) * random.between(10, 40);
      return [step(at, heading, -0.9 * girth), step(at, heading, 0.9 * girth)];
    }),
  );
  return [
    lines(bodies, lit(color, -0.35), { weight: girth }),
    lines(gleams, color, { weight: 0.62 * girth }),
    lines(spines, darker(ACCENT.cream, 0.12), { opacity: 0.85, weight: 3.5 }),
  ];
}

/** Spiny, sausage-like joints on a woody trunk. */
export function cholla(sitter: Sitter): Portrait {
  const { width, height, plant, green, wood, random } = sitter;
  const foot = height * Math.max(0.08, plant.bare_trunk ?? 0.2);
  const girth = byDensity(sitter, 54, 62, 80);
  const length = byDensity(sitter, 185, 170, 140);
  const starts = series(Math.min(6, plant.stems ?? 1), (share) =>
    point((share - 0.5) * 0.2 * width, foot),
  );
  const trunks = starts.map((top) => ({
    spine: [point(top.x / 3, 0), point(top.x / 2 + random.jitter(16), foot / 2), step(top, 0, 20)],
    baseWidth: 1.5 * girth,
    tipWidth: 1.1 * girth,
  }));
  const joints = growJoints(sitter, starts, foot, length);
  const ends = joints.map(([, tip]) => tip).filter((tip) => !joints.some(([base]) => base === tip));
  const hanging = grows(sitter, 'drooping')
    ? ends.map((tip): Joint => [tip, step(tip, 180 + random.jitter(14), length)])
    : [];
  const ranks = LIGHTS.flatMap((light, rank) =>
    paintJoints(
      sitter,
      joints.filter((_, index) => index % LIGHTS.length === rank),
      girth,
      lit(green, light),
    ),
  );
  return {
    part: [
      ...paintWood(trunks, wood),
      ...ranks,
      ...paintJoints(sitter, hanging, 0.7 * girth, green),
    ],
    flowerSites: ends,
  };
}
