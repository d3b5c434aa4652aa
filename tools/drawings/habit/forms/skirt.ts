import {
  along,
  darker,
  lengthOf,
  lerp,
  mix,
  series,
  step,
  wash,
  WEIGHT,
  WOOD,
  type Part,
  type Path,
  type Random,
} from '../../canvas';

const STRAW = mix(WOOD.tan, WOOD['gray-brown'], 0.3);
const COURSE_GAP = 55;
const STRAWS = 13;

/** Courses of dead leaves that thatch the top `length` of a stem, each lapping the one below. */
export function skirt(stem: Path, length: number, width: number, random: Random): Part {
  const stationAt = along(stem);
  const lowest = Math.max(0.25, 1 - length / lengthOf(stem));
  return series(Math.ceil(((1 - lowest) * lengthOf(stem)) / COURSE_GAP), (share) => {
    const { at, heading } = stationAt(lerp(lowest, 1, share));
    const half = (width / 2) * lerp(0.72, 1.15, share ** 2) * random.between(0.92, 1.08);
    const hem = series(STRAWS, (across, index) =>
      step(
        step(at, heading + 90, lerp(-half, half, across)),
        heading,
        -COURSE_GAP * (index % 2 ? 0.9 : random.between(1.5, 2.3)),
      ),
    );
    const shoulders = [step(at, heading + 90, 0.7 * half), step(at, heading - 90, 0.7 * half)];
    const straw = darker(STRAW, random.between(0, 0.12));
    return wash([[...hem, ...shoulders]], straw, {
      stroke: darker(STRAW, 0.45),
      weight: WEIGHT.fine,
    });
  });
}
