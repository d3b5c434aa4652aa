import {
  along,
  between,
  bow,
  ellipse,
  has,
  lerp,
  modeled,
  ORIGIN,
  placing,
  point,
  series,
  sideOf,
  SIDES,
  solid,
  stem,
  stems,
  step,
  sunlit,
  symmetric,
  WEIGHT,
  WOOD,
  type Part,
  type Path,
  type Station,
} from '../../canvas';
import { withCloseUp } from '../beside';
import type { FoliageType, Sitter } from '../specimen';

/** In joint lengths. */
const WIDTH = 0.1;

interface Shoot {
  spine: Path;
  nodes: Station[];
}

function shoots({ at, heading }: Station, joints: number, forks: number, sitter: Sitter): Shoot[] {
  const { leaf, random } = sitter;
  const spine = bow(
    at,
    step(at, heading, joints * random.between(0.8, 1.04)),
    heading / 330 + random.jitter(0.025),
    3,
  );
  const stationAt = along(spine);
  const nodes = series(joints, (_, index) => stationAt(index / joints));
  const branches = nodes.slice(1, 1 + forks).flatMap((node, index) =>
    (leaf.arrangement[0] === 'alternate' ? [sideOf(index)] : SIDES).flatMap((side) =>
      shoots(
        {
          at: node.at,
          heading:
            node.heading + side * lerp(forks > 2 ? 18 : 8, 9, index / forks) + random.jitter(4),
        },
        joints - index - (forks > 2 ? 1 : 2),
        index === 0 && forks > 2 ? 1 : 0,
        sitter,
      ),
    ),
  );
  return [...branches, { spine, nodes }];
}

/** The papery leaves that ring a node: two or three points, one stem wide. */
function collar({ leaf }: Sitter): Path {
  const middle =
    leaf.arrangement[0] === 'whorled' ? [point(0.28, 0.6), point(0, 1.5)] : [point(0, 0.45)];
  return symmetric([point(0.58, -0.15), point(0.78, 1.5), ...middle]);
}

function jointedStems(sitter: Sitter, joints: number, forks: number): Part {
  const all = shoots({ at: ORIGIN, heading: 0 }, joints, forks, sitter);
  const color = sunlit(sitter.color, 0.1);
  if (has(sitter.leaf, 'fleshy')) {
    const bead = ellipse(point(0, 0.16), 0.14, 0.24, 6);
    return all.map(({ spine, nodes }) => {
      const count = nodes.length * 3;
      const beads = series(count, (_, index) => bead.map(placing(along(spine)(index / count))));
      return solid(beads, color, {
        fill: modeled(color, 0.15),
        rounded: true,
        weight: WEIGHT.fine,
      });
    });
  }
  const collars = all
    .flatMap(({ nodes }) => nodes.slice(1))
    .map((node) => collar(sitter).map(placing({ ...node, scale: WIDTH })));
  return [
    ...stems(
      all.map(({ spine }) => ({ spine, baseWidth: WIDTH * 1.15, tipWidth: WIDTH * 0.65 })),
      color,
    ),
    solid(collars, WOOD.tan, { weight: WEIGHT.fine }),
  ];
}

/** Green jointed stems, as on an Ephedra. */
export const jointed: FoliageType = {
  specimen(sitter) {
    const whole = jointedStems(sitter, 6, 3);
    if (has(sitter.leaf, 'fleshy'))
      return {
        part: whole,
        notes: ['Fleshy, jointed stems stand in for leaves.'],
        unmeasured: true,
      };
    const [foot, top] = [point(0, -2), point(0, 3.2)];
    const node = [
      ...stem([foot, between(foot, top), top], 1, 1, sunlit(sitter.color, 0.1)),
      solid([collar(sitter)], WOOD.tan),
    ];
    return {
      part: withCloseUp(whole, node, 0.3),
      notes: ['One joint is enlarged to show its tiny leaves.'],
      unmeasured: true,
    };
  },
  sample: (sitter) => jointedStems(sitter, 4, 1),
};
