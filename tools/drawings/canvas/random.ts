import { randomLcg } from 'd3-random';
import { lerp } from './geometry';

export interface Random {
  between(least: number, most: number): number;
  /** A number within `reach` either side of zero. */
  jitter(reach: number): number;
  chance(odds: number): boolean;
}

/** The same seed gives the same numbers on every machine. */
export function seededRandom(seed: number): Random {
  // Neighboring seeds start this generator on nearly the same number, so it is seeded twice.
  const scramble = randomLcg(seed);
  const next = randomLcg(scramble() * scramble());
  return {
    between: (least, most) => lerp(least, most, next()),
    jitter: (reach) => lerp(-reach, reach, next()),
    chance: (odds) => next() < odds,
  };
}
