import { lines, mix, step, WOOD, type Mark, type Random, type Station } from '../../canvas';

const FIBER = mix(WOOD.tan, WOOD['light-gray'], 0.5);

/** Loose fibers that curl away from a leaf's edge. */
export function threads(stations: Station[], length: number, random: Random): Mark {
  const curls = stations.map(({ at, heading }) => {
    const curl = random.jitter(110);
    const bend = step(at, heading, length * 0.5);
    const second = step(bend, heading + curl, length * 0.4);
    return [at, bend, second, step(second, heading + curl * 2, length * 0.35)];
  });
  return lines(curls, FIBER, { rounded: true });
}
