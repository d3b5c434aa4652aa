import {
  ACCENT,
  bowKnots,
  curve,
  ellipse,
  inked,
  lerp,
  lines,
  ORIGIN,
  place,
  point,
  radians,
  reversed,
  series,
  shaded,
  solid,
  step,
  sunlit,
  symmetric,
  wash,
  WEIGHT,
  WOOD,
  type Mark,
  type Part,
  type Path,
  type Point,
} from '../../canvas';
import type { FoliageType, Sitter } from '../specimen';

const RIBS = 7;
const COLUMN = curve(
  [point(0.3, 0), point(0.315, 0.35), point(0.3, 0.7), point(0.2, 0.93), point(0, 1)],
  4,
);
const JOINT = curve(
  [point(0.06, 0), point(0.14, 0.18), point(0.165, 0.6), point(0.12, 0.92), point(0, 1)],
  4,
);

/** A profile as it is seen when turned away from the edge of a round stem. */
const meridian = (profile: Path, degrees: number): Path =>
  profile.map(({ x, y }) => point(x * Math.sin(radians(degrees)), y));

const body = (profile: Path, color: string, radius: number): Mark =>
  solid([symmetric(profile)], color, {
    fill: {
      colors: [sunlit(color, 0.3), color, shaded(color, 0.3)],
      axis: [point(-radius, 0), point(radius, 0)],
    },
  });

/** Pale spines over a darker line, so that they show against both the stem and the paper. */
function spineClusters(centers: Point[], length: number, { random }: Sitter): Part {
  const spines = centers.flatMap((center) => {
    const turn = random.between(0, 120);
    const end = (heading: number) =>
      step(center, turn + heading, length * random.between(0.6, 1.1));
    return [0, 120, 240].map((heading) => [end(heading), center, end(heading + 60)]);
  });
  return [
    lines(spines, WOOD.brown, { weight: WEIGHT.bold, opacity: 0.55 }),
    lines(spines, ACCENT.cream),
    wash(
      centers.map((center) => ellipse(center, length * 0.16, length * 0.16, 4)),
      WOOD['gray-brown'],
    ),
  ];
}

function column(sitter: Sitter, rowGap: number): Part {
  const turnOf = (rib: number) => lerp(-90, 90, rib / RIBS);
  const crests = series(RIBS, (_, rib) => meridian(COLUMN, turnOf(rib + 0.5)));
  const grooves = series(RIBS, (_, rib) => meridian(COLUMN, turnOf(rib + 1)));
  const areoles = crests.flatMap((crest, rib) =>
    crest
      .slice(1, -1)
      .filter((_, row) => row % rowGap === 0)
      .map(({ x, y }) => point(x, y - (rib % 2) * 0.04 * (1 - y))),
  );
  return [
    body(COLUMN, sitter.color, 0.3),
    wash(
      crests.map((crest, rib) => [...crest, ...reversed(grooves[rib] ?? [])]),
      shaded(sitter.color, 0.8),
      { opacity: 0.25 },
    ),
    lines(grooves, inked(sitter.color), { opacity: 0.6 }),
    ...spineClusters(areoles, 0.045, sitter),
  ];
}

/** A cholla's joint, with spines at the top of each knob. */
function joint(sitter: Sitter): Part {
  const areoles = JOINT.slice(3, -1)
    .filter((_, index) => index % 3 !== 2)
    .flatMap((at, row) =>
      (row % 2 ? [-80, 0, 80] : [-34, 34]).flatMap((turn) => meridian([at], turn)),
    );
  const knobs = areoles.map(({ x, y }) =>
    bowKnots(point(x * 0.85 + 0.015, y), point(x * 0.75, y - 0.12), -0.25),
  );
  return [
    body(JOINT, sitter.color, 0.16),
    lines(knobs, shaded(sitter.color, 0.5), {
      rounded: true,
      weight: WEIGHT.outline,
      opacity: 0.6,
    }),
    ...spineClusters(areoles, 0.15, sitter),
  ];
}

function cholla(sitter: Sitter): Part {
  return [
    { at: point(-0.06, 0.84), heading: -42, scale: 0.8 },
    { at: point(0.05, 0.9), heading: 30, scale: 0.9 },
    { at: ORIGIN },
  ].flatMap((placement) => place(joint(sitter), placement));
}

const isColumn = ({ plant }: Sitter) => plant.form === 'column-cactus';

export const cactus: FoliageType = {
  specimen: (sitter) => ({
    part: isColumn(sitter) ? column(sitter, 1) : cholla(sitter),
    notes: ['The end of a stem, which bears spines in place of leaves.'],
    unmeasured: true,
  }),
  sample: (sitter) => (isColumn(sitter) ? column(sitter, 3) : joint(sitter)),
};
