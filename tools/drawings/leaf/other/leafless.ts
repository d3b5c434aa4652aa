import {
  along,
  bow,
  lerp,
  ORIGIN,
  place,
  series,
  sideOf,
  stems,
  step,
  sunlit,
  type Part,
  type Station,
  type Stem,
} from '../../canvas';
import type { FoliageType, Sitter } from '../specimen';

function branches({ at, heading }: Station, length: number, depth: number, sitter: Sitter): Stem[] {
  const { plant, random } = sitter;
  const thorny = plant.thorns === 'always';
  const spine = bow(at, step(at, heading, length), random.jitter(0.04), 3);
  const baseWidth = 0.016 + depth * 0.009;
  const offshoots = series(depth === 0 ? 0 : Math.round(length * 6), (share, index) => {
    const node = along(spine)(lerp(0.25, 0.76, share));
    const turn = sideOf(index) * (thorny ? 52 : 28) + random.jitter(7);
    return branches(
      { at: node.at, heading: node.heading + turn },
      length * lerp(0.5, 0.28, share),
      depth - 1,
      sitter,
    );
  });
  return [...offshoots.flat(), { spine, baseWidth, tipWidth: thorny ? 0.002 : baseWidth * 0.45 }];
}

const bareTwig = (sitter: Sitter, depth: number): Part =>
  branches({ at: ORIGIN, heading: 0 }, 1, depth, sitter).flatMap((branch) =>
    stems([branch], sunlit(sitter.color, 0.1)),
  );

/** Green twigs, tipped with thorns where the plant has them. */
export const leafless: FoliageType = {
  specimen: (sitter) => ({
    part: place(bareTwig(sitter, 2), { heading: 14 }),
    notes: ['The twigs are leafless for most of the year.'],
    unmeasured: true,
  }),
  sample: (sitter) => bareTwig(sitter, 1),
};
