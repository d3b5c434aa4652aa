import {
  FOLIAGE,
  lerp,
  ORIGIN,
  place,
  point,
  series,
  sideOf,
  SIDES,
  solid,
  spike,
  stem,
  warp,
  WOOD,
  type Part,
  type Path,
  type Placement,
} from '../canvas';
import { longNeedle, sharpNeedle } from '../leaf/conifer/needles';
import { buds, twigs } from '../leaf/twig';
import { oneLeaf } from './leaves';
import { typical, type Icons } from './typical';

/** An upright twig, one unit long. */
export const twig = (width = 0.05): Part => twigs(typical(), [[ORIGIN, point(0, 1)]], width);

/** Places up a twig, on each side by turns. */
export const byTurns = (count: number, turn: number, [lowest, highest] = [0.18, 0.86]) =>
  series(count, (share, index) => ({
    at: point(0, lerp(lowest, highest, share)),
    heading: sideOf(index) * turn,
  }));

const inPairs = (heights: number[], turn: number) =>
  heights.flatMap((height) =>
    SIDES.map((side) => ({ at: point(0, height), heading: side * turn })),
  );

const greenNeedles = (outlines: Path[]): Part =>
  outlines.map((outline) => solid([outline], FOLIAGE.green, { rounded: true }));

/** Needles that rise from one sheath or spur on a piece of twig. */
const onSpur = (outlines: Path[], width: number, color: string): Part => [
  ...greenNeedles(outlines),
  ...stem([ORIGIN, point(0, 0.2)], width * 0.8, width, color),
  ...stem([point(-0.32, -0.04), point(0.32, 0.03)], 0.09, 0.08, WOOD.brown),
];

function bundleOf(count: number): Part {
  const fan = 8 + 14 * (count - 1);
  const outlines = series(count, (share) =>
    longNeedle(
      { at: point(0, 0.14), heading: (share - 0.5) * fan },
      0.9,
      0.042,
      (0.5 - share) * 0.05,
    ),
  );
  return onSpur(outlines, 0.1, WOOD.tan);
}

const tuft = (): Part =>
  onSpur(
    series(15, (share, index) =>
      sharpNeedle(
        { at: point(0, 0.17), heading: lerp(-56, 56, share) },
        index % 2 ? 0.74 : 0.62,
        0.024,
      ),
    ),
    0.13,
    WOOD.brown,
  );

const singly = (outlines: Path[]): Part =>
  place([...twig(0.065), ...greenNeedles(outlines)], { heading: 30 });

const inTwoRows = () => byTurns(13, 56, [0.12, 0.96]).map((seat) => sharpNeedle(seat, 0.42, 0.055));

const allAround = () =>
  [64, 26].flatMap((angle) =>
    byTurns(13, angle, [0.12, 0.96]).map((seat) => sharpNeedle(seat, 0.34, 0.022)),
  );

export const needles: Icons<'needles'> = () => ({
  flat: singly(inTwoRows()),
  square: singly(allAround()),
  two: bundleOf(2),
  three: bundleOf(3),
  four: bundleOf(4),
  five: bundleOf(5),
  tuft: tuft(),
});

function leavesAt(seats: Placement[]): Part {
  const leaf = oneLeaf({ length_in: 0.46, ratio: 2.1, veins: 'faint' });
  return seats.flatMap((seat) => place(leaf, seat));
}

/** Two rings of leaves, seen from a little above, with the twig passing through them. */
function ringedTwig(): Part {
  const ring = leavesAt(series(6, (_, index) => ({ heading: 30 + 60 * index })));
  const tilted = (height: number) => warp(ring, ({ x, y }) => point(x, height + y / 2));
  return [...tilted(0.27), ...tilted(0.82), ...twig()];
}

export const arrangement: Icons<'arrangement'> = () => ({
  alternate: [...leavesAt(byTurns(4, 62, [0.12, 0.86])), ...twig()],
  opposite: [...leavesAt(inPairs([0.24, 0.76], 62)), ...twig()],
  whorled: ringedTwig(),
});

export const thorns: Icons<'thorns'> = () => {
  const points = byTurns(5, 78).map(({ at, heading }) => spike(at, heading, 0.34, 0.085));
  const slanted = (beneath: Part) => place([...beneath, ...twig(0.1)], { heading: 38 });
  return {
    thorny: slanted([solid(points, WOOD.red)]),
    thornless: slanted([buds(typical(), byTurns(3, 32, [0.25, 0.72]), 0.15)]),
  };
};
