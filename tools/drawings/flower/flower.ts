import type { FlowerTraits } from '../../catalogue/traits';
import {
  clamp,
  darker,
  FOLIAGE,
  inked,
  lines,
  mix,
  modeled,
  point,
  solid,
  symmetric,
  wash,
  WEIGHT,
  WOOD,
  type Mark,
  type Part,
  type Path,
  type Random,
  type Subject,
} from '../canvas';
import { dots } from '../cluster/layout';
import { bySize, isLarge, type Pose, type Unit } from '../cluster/unit';

/** A flower as it is being drawn. */
export interface Flower extends FlowerTraits {
  subject: Subject;
  random: Random;
  size_in: number;
  /** The colors of its petals and its center, as paint. */
  petal: string;
  center: string;
}

export type FlowerMaker = (flower: Flower) => Unit;

export const SEPAL = mix(FOLIAGE.light, WOOD.tan, 0.2);

/** Petals always have an outline, without which white ones would be lost on the paper. */
export const petalMark = (outlines: Path[], color: string, pose: Pose): Mark =>
  wash(outlines, isLarge(pose) ? modeled(color, 0.11) : color, {
    stroke: inked(color),
    weight: WEIGHT.outline * bySize(pose, 0.9, 1.2, 1.35),
    rounded: true,
  });

/** A shadow or crease laid over petals. */
export const petalShade = (outlines: Path[], color: string): Mark =>
  wash(outlines, darker(color, 0.6), { opacity: 0.17, rounded: true });

/** The green cup beneath a flower that is seen from the side. */
export function calyx(width: number, height: number): Mark {
  const half = [
    point(0, -0.03),
    point(width * 0.45, 0),
    point(width / 2, height, true),
    point(width / 5, height * 0.55, true),
    point(0, height, true),
  ];
  return solid([symmetric(half)], SEPAL, { rounded: true, weight: WEIGHT.fine });
}

/** Filaments, each tipped with an anther. */
export function stamens(filaments: Path[], thread: string, anther: string, pose: Pose): Part {
  return [
    lines(filaments, thread, {
      rounded: true,
      weight: bySize(pose, WEIGHT.fine, WEIGHT.fine, WEIGHT.outline),
    }),
    dots(
      filaments.flatMap((filament) => filament.slice(-1)),
      anther,
      clamp(pose.prominence * 50, 8, 20),
    ),
  ];
}
