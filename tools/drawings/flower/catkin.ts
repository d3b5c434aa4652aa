import {
  along,
  clamp,
  darker,
  ellipse,
  GOLDEN_ANGLE,
  has,
  lerp,
  lighter,
  lines,
  mix,
  modeled,
  ORIGIN,
  placing,
  point,
  radians,
  series,
  sideOf,
  solid,
  step,
  wash,
  WEIGHT,
  WOOD,
  type Part,
  type Path,
  type Point,
} from '../canvas';
import { outlineOf, roundBody } from '../canvas/body';
import { fanned, ray, sweep } from '../cluster/layout';
import { SEPAL, type Flower, type FlowerMaker } from './flower';

/** In inches. Longer catkins hang in bunches, and shorter ones are shown along the twig. */
const SHORT = 1;

type Texture = (flower: Flower, spine: Path) => Part;

/** A catkin's width as a share of its length, from a usual width in inches. */
const widthOf = ({ size_in }: Flower, inches: number) => clamp(inches / size_in, 0.075, 0.36);

/** Knots of stamens strung along a bare thread. */
const beaded: Texture = (flower, spine) => {
  const { petal, random } = flower;
  const size = Math.min(0.07, widthOf(flower, 0.17) * 0.36);
  const stationAt = along(spine);
  const knots = series(Math.round(0.5 / size), (share, index) => {
    const { at, heading } = stationAt(lerp(0.12, 1, share));
    return step(at, heading + 90 * sideOf(index), size * random.between(0.2, 0.6));
  });
  const trefoil = (center: Point) => {
    const turn = random.between(0, 120);
    return series(8, (_, index) => ({
      ...step(center, turn + index * 45, size * (index % 2 ? 1.7 : 0.55)),
      sharp: index % 2 === 0,
    }));
  };
  return [
    lines([spine], darker(SEPAL, 0.25), { rounded: true, weight: WEIGHT.bold }),
    solid(knots.map(trefoil), petal, { rounded: true, weight: WEIGHT.fine }),
    wash(
      knots.map((center) => ellipse(center, size * 0.35, size * 0.35, 3)),
      darker(petal, 0.35),
    ),
  ];
};

/** The outline of a catkin's body, blunt at both ends. */
function sausage(spine: Path, width: number): Path {
  const stationAt = along(spine);
  return outlineOf(roundBody({ ratio: 1 / width, widestAt: 0.45, fullness: 3 }), 14).map(
    ({ x, y }) => {
      const { at, heading } = stationAt(lerp(0.05, 1, y));
      return step(at, heading + 90, x);
    },
  );
}

/** A tight tail of overlapping scales. */
const scaly: Texture = (flower, spine) => {
  const { petal } = flower;
  const width = widthOf(flower, 0.22);
  const stationAt = along(spine);
  const rows = series(Math.round(1.5 / width) + 7, (share, row) =>
    (row % 2 ? [-0.33, 0.33] : [0]).map((across) => {
      const { at, heading } = stationAt(lerp(0.08, 0.94, share));
      const girth = width * lerp(1, 0.55, (2 * share - 0.9) ** 4);
      return placing({
        at: step(at, heading + 90, across * girth),
        heading: heading + across * 60,
        scale: girth,
      });
    }),
  ).flat();
  const scale = [point(-0.2, 0), point(0, 0.55), point(0.2, 0)];
  return [
    lines([spine], darker(SEPAL, 0.3), { rounded: true, weight: WEIGHT.bold * 1.4 }),
    solid([sausage(spine, width)], petal, {
      rounded: true,
      fill: modeled(lighter(petal, 0.12), 0.2),
      weight: WEIGHT.fine,
    }),
    lines(
      rows.map((seat) => scale.map(seat)),
      darker(mix(petal, WOOD.brown, 0.4), 0.3),
      { rounded: true, weight: WEIGHT.bold },
    ),
  ];
};

/** A soft spike, bristling with stamens. */
const fluffy: Texture = (flower, spine) => {
  const { petal, random, eye, center } = flower;
  const width = widthOf(flower, 0.52);
  const stationAt = along(spine);
  const filaments = series(clamp(Math.round(19 / width), 72, 88), (share, index) => {
    const { at, heading } = stationAt(lerp(0.08, 0.96, share));
    const across = Math.sin(radians(index * GOLDEN_ANGLE));
    const girth = width * lerp(1, 0.6, (2 * share - 1) ** 4);
    const outward = heading + across * lerp(88, 50, share ** 3) + random.jitter(10);
    return ray(
      step(at, heading + 90, across * girth * 0.24),
      outward,
      width * random.between(0.22, 0.36),
    );
  });
  return [
    lines([spine.slice(0, 2)], darker(SEPAL, 0.2), { weight: WEIGHT.bold * 1.6 }),
    wash([sausage(spine, width)], lighter(petal, 0.4), { rounded: true, opacity: 0.7 }),
    wash([sausage(spine, width * 0.7)], modeled(petal, 0.22), { rounded: true }),
    lines(filaments, darker(petal, 0.42), { weight: WEIGHT.outline }),
    lines(
      filaments.map(([, tip = ORIGIN]) => ray(tip, 0, 0.004)),
      darker(eye ? center : petal, 0.22),
      { weight: WEIGHT.bold * (width > 0.2 ? 2.2 : 1.5) },
    ),
  ];
};

/** The record gives no texture for a catkin, but it goes with the fruit that follows. */
function textureOf(flower: Flower): Texture {
  const { type } = flower.subject.fruit;
  const erectNut = flower.posture !== 'hanging' && (type === 'bur' || type === 'acorn');
  if (type === 'fluffy-catkin' || type === 'pod' || erectNut) return fluffy;
  return type === 'acorn' || has(flower, 'loose') ? beaded : scaly;
}

export const catkin: FlowerMaker = (flower) => {
  const { random, cluster, posture, size_in } = flower;
  const texture = textureOf(flower);
  const hanging = posture === 'hanging';
  const solitary =
    texture !== beaded && (size_in <= SHORT || flower.subject.fruit.type === 'fluffy-catkin');
  const grouped = cluster === 'single' && !solitary;
  const count = grouped ? Math.min(texture === beaded ? 4 : 3, flower.count ?? Infinity) : 1;
  return {
    width: grouped ? 0.7 : 0.3,
    stalk: 0,
    grouped,
    scattered: true,
    most: 2,
    draw: ({ heading }) =>
      fanned(count, (count - 1) * (hanging ? 54 : 36)).flatMap((turn) => {
        const length = random.between(0.9, 1) * (1 - Math.abs(turn) / 500);
        const end = hanging ? 180 - heading + turn * 0.08 : turn * 1.2 + 8;
        return texture(flower, sweep(length, grouped ? turn : -25, end + random.jitter(3)));
      }),
  };
};
