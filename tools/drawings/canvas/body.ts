import {
  between,
  corner,
  ORIGIN,
  point,
  radians,
  series,
  step,
  type Path,
  type Point,
} from './geometry';
import { modeled, solid, wash, WEIGHT } from './paint';
import { darker, lighter } from './palette';
import type { Mark, Part } from './part';
import { lens } from './shapes';

const TOWARD_LIGHT = -45;

export interface Proportions {
  /** Length over width. */
  ratio?: number;
  widestAt?: number;
  /** 2 is an ellipse, and more is nearer to a barrel. */
  fullness?: number;
  /** How far the tip, or the base, is drawn in: from 0 to 1. */
  pointed?: number;
  necked?: number;
}

/** A round body one unit long, standing on the origin. */
export interface Body {
  width: number;
  radiusAt(height: number): number;
  /** A place on its surface, turned from the middle (0°) toward the right edge (90°). */
  surface(height: number, turn: number): Point;
}

export function roundBody(proportions: Proportions = {}): Body {
  const { ratio = 1, widestAt = 0.5, fullness = 2, pointed = 0, necked = 0 } = proportions;
  const width = 1 / ratio;
  function radiusAt(height: number): number {
    const above = height > widestAt;
    const out = Math.min(1, Math.abs(height - widestAt) / (above ? 1 - widestAt : widestAt));
    const drawnIn = above ? pointed * out ** 2 : necked * Math.sin(radians(100 * out)) ** 2;
    return (width / 2) * (1 - out ** fullness) ** (1 / fullness) * (1 - drawnIn);
  }
  return {
    width,
    radiusAt,
    surface: (height, turn) => point(radiusAt(height) * Math.sin(radians(turn)), height),
  };
}

/** Knots for a `rounded` mark, clockwise from the tip. They stand off by as much as it cuts in. */
export function outlineOf(body: Body, knots: number): Path {
  const standOff = 1 / Math.cos(Math.PI / knots);
  return series(knots, (_, index) => {
    const angle = (2 * Math.PI * (index + 0.5)) / knots;
    const rise = Math.cos(angle) / 2;
    const side = Math.sign(Math.sin(angle));
    return point(side * body.radiusAt(0.5 + rise) * standOff, 0.5 + rise * standOff);
  });
}

/** A line from base to tip, for a `rounded` mark: a seam or a rib. */
export const seam = (body: Body, turn: number, knots = 8): Path =>
  series(knots, (share) => body.surface((1 - Math.cos(Math.PI * share)) / 2, turn));

/** The crescent away from the light, on a body that will be set down at a heading. */
export function shadowOn(outline: Path, color: string, heading: number, opacity = 0.24): Mark {
  const { length } = outline;
  const first = Math.round(((TOWARD_LIGHT + 90 - heading) / 360) * length);
  const knot = (index: number) => outline.at((first + index) % length) ?? ORIGIN;
  const horn = (index: number) => corner(between(knot(index - 1), knot(index)));
  const half = length / 2;
  const inner = series(Math.ceil(half / 2), (_, index) => {
    const along = half - 1 - 2 * index + (half % 2) / 2;
    const edge = between(knot(Math.floor(along - 0.5)), knot(Math.ceil(along - 0.5)));
    return between(edge, point(0, 0.5), 0.42 * Math.sin((Math.PI * along) / half) ** 2);
  });
  const crescent = [horn(0), ...series(half, (_, index) => knot(index)), horn(half), ...inner];
  return wash([crescent], darker(color, 0.7), { opacity, rounded: true });
}

/** The glint on a smooth skin. */
export function glintOn(body: Body, color: string, heading: number): Mark {
  const end = (turn: number) => {
    const { x, y } = step(point(0, 0.5), TOWARD_LIGHT - heading + turn, 0.32);
    return point(x * 2.1 * body.radiusAt(y), y);
  };
  return wash([lens(end(-28), end(28), 0.1 * Math.min(1, body.width))], lighter(color, 0.62), {
    rounded: true,
  });
}

/** A body outlined and modeled. A small one has few knots, a finer line and no shadow. */
export function paintBody(body: Body, color: string, heading: number, knots: number): Part {
  const outline = outlineOf(body, knots);
  const weight = knots > 8 ? WEIGHT.outline : WEIGHT.fine;
  return [
    solid([outline], color, { fill: modeled(color, 0.22), rounded: true, weight }),
    ...(knots > 6 ? [shadowOn(outline, color, heading)] : []),
  ];
}
