import {
  ACCENT,
  along,
  bowKnots,
  clamp,
  darker,
  FOLIAGE,
  has,
  headingOf,
  inked,
  lens,
  lerp,
  lighter,
  lines,
  mix,
  ORIGIN,
  place,
  point,
  series,
  SIDES,
  solid,
  spike,
  step,
  symmetric,
  WEIGHT,
  WOOD,
  type Mark,
  type Part,
  type Path,
  type Point,
  type Random,
  type Station,
} from '../canvas';
import { glintOn, outlineOf, paintBody, roundBody, seam, type Body } from '../canvas/body';
import { fanned, overBall, ray } from '../cluster/layout';
import { bySize, isSpeck, type Pose } from '../cluster/unit';
import type { Fruit, FruitUnit } from './fruit';

const DRY_SEPAL = mix(WOOD.brown, FOLIAGE['yellow-green'], 0.4);
const FINE_ROUNDED = { rounded: true, weight: WEIGHT.fine };

/** What a trimming is laid on. */
interface Ground {
  fruit: Fruit;
  body: Body;
  color: string;
  pose: Pose;
}

/** Places spread over a body, each with the heading that leads straight out from it. */
export const studs = (body: Body, count: number): (Station & { out: number })[] =>
  overBall(count).map(({ heading, out }) => {
    const { x, y } = step(ORIGIN, heading, out);
    const height = (y + 1) / 2;
    const at = point((x / Math.sqrt(1 - y * y)) * body.radiusAt(height), height);
    return { at, heading: headingOf(ORIGIN, point(x, y * body.width)), out };
  });

/** Short hairs standing out from places on a surface or an edge. */
export const hairsAt = (roots: Station[], length: number, color: string, random: Random): Mark =>
  lines(
    roots.map(({ at, heading }) =>
      ray(at, heading + random.jitter(22), length * random.between(0.7, 1.2)),
    ),
    color,
  );

/** Places around a clockwise outline, each heading outward. */
export function edgeOf(outline: Path, count: number): Station[] {
  const stationAt = along([...outline, ...outline.slice(0, 1)]);
  return series(count, (_, index) => {
    const { at, heading } = stationAt((index + 0.5) / count);
    return { at, heading: heading - 90 };
  });
}

function hairy({ fruit, body, color, pose }: Ground): Part {
  // A dry case is white only by its long wool.
  const woolly = fruit.type === 'capsule' && fruit.color[0] === 'white';
  const length = woolly ? 0.24 : bySize(pose, 0.14, 0.09, fruit.size_in < 0.5 ? 0.08 : 0.04);
  const edge = edgeOf(outlineOf(body, 16), bySize(pose, 7, woolly ? 48 : 16, 60));
  return [
    hairsAt(edge, length, darker(color, woolly ? 0.4 : 0.2), fruit.random),
    hairsAt(studs(body, bySize(pose, 0, 9, 50)), length, lighter(color, 0.42), fruit.random),
  ];
}

function warty({ body, color, pose }: Ground): Part {
  const size = bySize(pose, 0.1, 0.065, 0.035) * Math.min(1, body.width);
  const warts = studs(body, bySize(pose, 5, 16, 60))
    .filter(({ out }) => out < 0.95)
    .map(({ at, heading }) =>
      bowKnots(step(at, heading - 90, size), step(at, heading + 90, size), -0.8),
    );
  return [lines(warts, mix(inked(color), color, 0.3), { rounded: true })];
}

function spiny({ fruit, body, color, pose }: Ground): Part {
  const length = clamp(0.13 / fruit.size_in, 0.09, 0.3);
  const spines = studs(body, bySize(pose, 8, 20, 48)).map(({ at, heading, out }) =>
    spike(at, heading, length * lerp(0.4, 1, out), 0.04),
  );
  return [solid(spines, lighter(color, 0.25), { weight: WEIGHT.fine })];
}

const ribbed = ({ body, color, pose }: Ground): Part => [
  lines(
    fanned(bySize(pose, 2, 4, 5), bySize(pose, 50, 100, 120)).map((turn) =>
      seam(body, turn, bySize(pose, 4, 6, 10)),
    ),
    darker(color, 0.35),
    { rounded: true },
  ),
];

function calyx({ fruit, body, color, pose }: Ground): Part {
  // Sepals wrap a tiny dry fruit, but only cap a fleshy one.
  const length = fruit.type === 'nutlets' ? 0.8 : 0.3;
  const arc = 2 * headingOf(ORIGIN, body.surface(length ** 2, 90)) + 14;
  const sepals = fanned(bySize(pose, 3, 3, 4), arc).map((heading) =>
    lens(point(0, -0.03), step(ORIGIN, heading, length), length * 0.42),
  );
  return [
    solid(
      sepals,
      fruit.stalk_color ? ACCENT[fruit.stalk_color] : mix(DRY_SEPAL, lighter(color, 0.3), 0.2),
      FINE_ROUNDED,
    ),
  ];
}

/** Withered sepals at the tip: a star where the fruit is turned toward us, and else a tuft. */
function crown({ body, color, pose }: Ground): Part {
  const size = 0.2 * Math.min(1, body.width * 1.3);
  const turned = body.width > 0.8 && pose.index % 3 !== 1;
  const star = series(10, (_, index) => {
    const { x, y } = step(ORIGIN, index * 36, size * (index % 2 ? 0.48 : 1));
    return point(x, 0.8 + y * 0.72);
  });
  const tuft = fanned(7, 130).map((heading, index) =>
    step(point(0, 0.95), heading, size * (index % 2 ? 0.5 : 1.1)),
  );
  return [
    solid([turned ? star : [point(0, 0.92), ...tuft]], mix(darker(color, 0.5), WOOD.brown, 0.4), {
      weight: WEIGHT.fine,
    }),
  ];
}

function cupped({ fruit, body, color }: Ground): Part {
  const rim = body.radiusAt(0.24) * 1.06;
  const half = [
    point(0.05, -0.22, true),
    point(0.1, -0.05),
    point(rim, 0.06),
    point(rim, 0.25, true),
    point(0, 0.3),
  ];
  const cupColor = fruit.stalk_color ? ACCENT[fruit.stalk_color] : mix(color, DRY_SEPAL, 0.7);
  return [solid([symmetric(half)], cupColor, FINE_ROUNDED)];
}

const beaked = ({ body, color }: Ground): Part => [
  solid([spike(point(0, 0.96), 4, 0.26, 0.09 * Math.min(1, body.width))], darker(color, 0.2), {
    weight: WEIGHT.fine,
  }),
];

function horned({ fruit, body, color }: Ground): Part {
  const horns = fanned(Math.min(3, fruit.parts ?? 2), 110).map((turn) =>
    spike(body.surface(0.86, turn), turn * 0.5, 0.27, 0.14 * body.width),
  );
  return [solid(horns, color, { weight: WEIGHT.fine })];
}

function bracts({ fruit, body }: Ground): Part {
  const pair = SIDES.map((side) => lens(ORIGIN, point(side * body.width * 0.68, 0.4), 0.26));
  return [solid(pair, fruit.stalk_color ? ACCENT[fruit.stalk_color] : DRY_SEPAL, FINE_ROUNDED)];
}

const TRIMMINGS = { bracts, ribbed, warty, hairy, spiny, beaked, horned, crown, calyx, cupped };
type Trimming = keyof typeof TRIMMINGS;

/** The recorded details that any round fruit may wear, but for those that its type draws itself. */
export function trimmings(ground: Ground, except: Trimming[] = []): Part {
  const worn = (Object.keys(TRIMMINGS) as Trimming[]).filter(
    (detail) => has(ground.fruit, detail) && !except.includes(detail),
  );
  return (isSpeck(ground.pose) ? worn.slice(-1) : worn).flatMap((detail) =>
    TRIMMINGS[detail](ground),
  );
}

/** A seed to lay beside the fruit, where the record gives its color. */
export function looseSeed({ seed_color }: Fruit, scale: number): Pick<FruitUnit, 'aside' | 'note'> {
  if (!seed_color) return {};
  return { aside: seedAt(ORIGIN, scale, ACCENT[seed_color], 0), note: 'A seed lies beside it.' };
}

/** A glossy seed centered on a point, in a unit that will be set down at a heading. */
export function seedAt(center: Point, scale: number, color: string, heading: number): Part {
  const body = roundBody({ ratio: 1.12 });
  return place([...paintBody(body, color, heading, 8), glintOn(body, color, heading)], {
    at: step(center, 0, -scale / 2),
    scale,
  });
}
