import { groups, sort } from 'd3-array';
import {
  between,
  bowKnots,
  darker,
  distance,
  has,
  headingOf,
  inked,
  lerp,
  lighter,
  merge,
  mix,
  placing,
  point,
  radians,
  series,
  solid,
  spike,
  step,
  taper,
  wash,
  WEIGHT,
  WOOD,
  type Part,
  type Point,
} from '../canvas';
import { outlineOf, type Body } from '../canvas/body';
import { dots, fanned } from '../cluster/layout';
import type { Fruit } from './fruit';

/** The length of the point on a scale, as a share of the scale's width. */
const POINTS = { prickle: 0.36, hooked: 0.85 };

/** One scale of an open cone: a shaft from the axis, ending in a keeled, diamond-shaped face. */
function woodyScale(fruit: Fruit, body: Body, height: number, turn: number, size: Point): Part {
  const { ripe, scales, random } = fruit;
  const center = step(body.surface(height, turn), random.between(0, 360), size.y * 0.07);
  const sideways = Math.sin(radians(turn));
  const swollen = has(fruit, 'lopsided') && turn < 0 && height < 0.55 ? 1.22 : 1;
  const halfWidth = size.x * lerp(0.36, 1, Math.cos(radians(turn))) * swollen;
  const halfHeight = size.y * swollen;
  const onFace = placing({ at: center, heading: -sideways * lerp(-25, 42, height) });
  const [left, right] = [onFace(point(-halfWidth, 0, true)), onFace(point(halfWidth, 0, true))];
  const [top, bottom] = [onFace(point(0, halfHeight * 1.7)), onFace(point(0, -halfHeight, true))];
  const root = point(center.x * 0.3, lerp(0.12, 0.74, height));
  const outward = headingOf(root, center);
  const shaft = [
    root,
    step(center, outward - 90, halfHeight * 0.8),
    step(center, outward + 90, halfHeight * 0.8),
  ];

  const reach = scales === 'prickle' || scales === 'hooked' ? POINTS[scales] * size.x * 2 : 0;
  const tip = step(center, outward, reach * lerp(0.6, 1, Math.abs(sideways)));
  const claw = taper(bowKnots(center, tip, sideways * 0.3), size.y * 1.1, 0);
  return [
    solid([shaft], mix(darker(ripe, 0.35), WOOD['red-brown'], 0.25), { weight: WEIGHT.fine }),
    solid([[left, top, right, bottom]], lighter(ripe, 0.04), {
      rounded: true,
      weight: WEIGHT.outline,
    }),
    wash([[left, right, bottom].map((at) => between(center, at, 0.88))], lighter(ripe, 0.3)),
    scales === 'hooked'
      ? solid([claw], darker(ripe, 0.22), { rounded: true, weight: WEIGHT.fine })
      : dots([center], darker(ripe, 0.48), WEIGHT.bold * 2.2),
    ...(scales === 'prickle'
      ? [wash([spike(center, outward, distance(center, tip), size.y * 0.5)], inked(ripe))]
      : []),
  ];
}

/** An open, woody cone. A bigger one has more scales, and a small, squat one very few. */
export function woodyScales(fruit: Fruit, body: Body): Part {
  const fewScaled = fruit.scales === 'thick' && body.width >= 1;
  const across = fewScaled ? 3 : fruit.size_in * body.width > 2.6 ? 5 : 4;
  const rows = fewScaled ? 6 : Math.min(17, Math.round((across * 1.9) / body.width));
  const apart = 180 / across;
  const places = series(rows, (share, row) => {
    const height = lerp(0.035, 0.975, lerp(share, (1 - Math.cos(Math.PI * share)) / 2, 0.35));
    const count = across + (row % 2);
    const girth = Math.max(body.radiusAt(height), body.width * 0.22);
    const size = point(
      girth * radians(apart) * 0.47,
      (0.66 / rows) * lerp(0.6, 1.05, (2 * girth) / body.width),
    );
    return fanned(count, apart * (count - 1)).map((turn) => ({ height, turn, size }));
  }).flat();
  const columns = sort(
    groups(places, ({ turn }) => Math.round(Math.abs(turn))),
    ([turn]) => -turn,
  );
  const core = outlineOf(body, 12).map(placing({ at: point(0, 0.01), scale: 0.94, squeeze: 0.8 }));
  const drawn = columns.map(([, column]) =>
    merge(column.map(({ height, turn, size }) => woodyScale(fruit, body, height, turn, size))),
  );
  // Only the outermost shafts show beyond the core, and they lie behind every face.
  return [
    wash([core], darker(fruit.ripe, 0.72), { rounded: true }),
    ...drawn.slice(0, 3).flatMap((column) => column.slice(0, 1)),
    ...drawn.flatMap((column) => column.slice(1)),
  ];
}
