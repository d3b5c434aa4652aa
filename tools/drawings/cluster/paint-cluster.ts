import { sort } from 'd3-array';
import {
  boxOf,
  clamp,
  darker,
  distance,
  ellipse,
  inked,
  lines,
  merge,
  ORIGIN,
  place,
  step,
  WEIGHT,
  type Part,
  type Path,
  type Point,
} from '../canvas';
import type { Seat, Skeleton } from './skeleton';
import { girthOf, isSpeck, reachOf, type Unit } from './unit';

/** Above this many, units that do not touch share their SVG elements. */
const CROWD = 7;
const BACK_SHADE = 0.09;
/** Line weights: for a unit that would fill the picture, and the least and most in any. */
const STALK = { full: 70, least: 6, most: 30 };

const middleOf = (unit: Unit, { at, heading }: Seat) => step(at, heading, reachOf(unit) / 2);

/** The longer side of the room that a cluster takes up. */
export function extentOf({ seats }: Skeleton, unit: Unit): number {
  const { left, right, bottom, top } = boxOf([
    [ORIGIN],
    seats.map(({ at, heading }) => step(at, heading, reachOf(unit))),
    ...seats.map((seat) => ellipse(middleOf(unit, seat), unit.width / 2, unit.width / 2, 4)),
  ]);
  return Math.max(right - left, top - bottom);
}

function inShade(part: Part): Part {
  const dim = (color: string) => darker(color, BACK_SHADE);
  return part.map(({ fill, ...mark }) => ({
    ...mark,
    fill: typeof fill === 'object' ? { ...fill, colors: fill.colors.map(dim) } : fill && dim(fill),
  }));
}

/** Sorts seats into layers, within each of which no two units overlap. */
function layersOf(seats: Seat[], unit: Unit): Seat[][] {
  const layers: { seat: Seat; middle: Point }[][] = [];
  const clearance = girthOf(unit) * 0.95;
  for (const seat of seats) {
    const middle = middleOf(unit, seat);
    const free = layers.find((layer) =>
      layer.every((other) => distance(other.middle, middle) > clearance),
    );
    if (free) free.push({ seat, middle });
    else layers.push([{ seat, middle }]);
  }
  return layers.map((layer) => layer.map(({ seat }) => seat));
}

export function paintStalks(
  { axes, stalks }: Skeleton,
  unit: Unit,
  color: string,
  prominence: number,
): Part {
  const fine = Math.round(
    clamp(STALK.full * prominence * Math.min(1, girthOf(unit)), STALK.least, STALK.most),
  );
  const stout = fine + STALK.least;
  const edge = 2 * WEIGHT.fine;
  const stroke = (paths: Path[], ink: string, weight: number) =>
    lines(paths, ink, { weight, rounded: true });
  return [
    stroke(axes, inked(color), stout + edge),
    ...(isSpeck({ prominence }) || stalks.length > 2 * CROWD
      ? [stroke(stalks, darker(color, 0.2), fine + WEIGHT.hair)]
      : [stroke(stalks, inked(color), fine + edge), stroke(stalks, color, fine)]),
    stroke(axes, color, stout),
  ];
}

export function paintUnits(skeleton: Skeleton, unit: Unit, prominence: number): Part {
  const seats = sort(skeleton.seats, ({ depth }) => depth);
  const draw = (seat: Seat) => {
    const index = seats.length - 1 - seats.indexOf(seat);
    const facing = clamp(Math.abs(seat.depth), 0, 1);
    return place(unit.draw({ heading: seat.heading, facing, prominence, index }), seat);
  };
  if (seats.length <= CROWD) return seats.flatMap(draw);
  const drawLayers = (some: Seat[]) =>
    layersOf(some, unit).flatMap((layer) => merge(layer.map(draw)));
  return [
    ...inShade(drawLayers(seats.filter(({ depth }) => depth < 0))),
    ...drawLayers(seats.filter(({ depth }) => depth >= 0)),
  ];
}
