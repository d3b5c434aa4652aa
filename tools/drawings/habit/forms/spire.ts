import {
  clamp,
  lerp,
  point,
  reversed,
  series,
  SIDES,
  symmetric,
  wash,
  type Part,
  type Path,
  type Point,
} from '../../canvas';
import type { Portrait } from '../foliage';
import { crownTone } from '../foliage/tones';
import { bears, byDensity, grows, type Sitter } from '../sitter';
import { paintWood } from '../wood/paint-wood';
import { trunk } from '../wood/trunks';

interface Bough {
  from: Point;
  /** How far it runs to the right, or to the left when negative. */
  reach: number;
  /** How far it sinks on the way. */
  drop: number;
  /** The depth of the foliage that hangs from it. */
  fringe: number;
}

const MOST_TEETH = 20;
const TOOTH_GAP = 16;

/** A bough sags and turns up at its tip. `depth` is the share of its fringe to draw. */
function boughOutline({ from, reach, drop, fringe }: Bough, depth: number, sitter: Sitter): Path {
  const { random } = sitter;
  const upturn = Math.abs(reach) * (grows(sitter, 'drooping') ? -0.08 : 0.13);
  const spineAt = (share: number, hang: number, slant = 0) =>
    point(
      from.x + reach * share + slant,
      from.y - drop * share - upturn * Math.sin(Math.PI * share) - hang,
    );
  const teeth = clamp(Math.round(Math.abs(reach) / TOOTH_GAP), 4, MOST_TEETH);
  const back = series(Math.ceil(teeth / 2.5) + 1, (share) =>
    spineAt(share, -random.between(0, 14)),
  );
  const hem = series(teeth, (along, index) => {
    const share = lerp(0.06, 0.94, along);
    const hang =
      depth *
      fringe *
      Math.sin(Math.PI * lerp(0.2, 0.93, share)) *
      (index % 2 ? random.between(0.85, 1.3) : random.between(0.35, 0.65));
    return spineAt(share, hang, Math.sign(reach) * hang * 0.3);
  });
  return [...back, ...reversed(hem)];
}

function paintBoughs(
  sitter: Sitter,
  boughs: Bough[],
  coats: [depth: number, light: number][],
): Part {
  return coats.map(([depth, light]) =>
    wash(
      boughs.map((bough) => boughOutline(bough, depth, sitter)),
      crownTone(sitter, light),
    ),
  );
}

/** A fir, spruce, hemlock or cedar: tier upon tier of fringed boughs. */
export function spire(sitter: Sitter): Portrait {
  const { height, width, form, plant, random } = sitter;
  const tiers = byDensity(sitter, 19, 19, 22);
  const sag = grows(sitter, 'layered') || bears(sitter, 'tuft') ? 0.14 : 0.36;
  const foot = height * clamp(plant.bare_trunk ?? 0.1, 0.07, 0.8) + (sag * width) / 2;
  const top = 0.955 * height;
  const gap = (top - foot) / tiers;
  const fringe =
    Math.max(gap, 60) * byDensity(sitter, 0.65, 0.95, 1.1) * (grows(sitter, 'drooping') ? 1.25 : 1);
  const [fullness, shortest] =
    form === 'spire' ? [0.85, 0.82] : [form === 'columnar' ? 0.45 : 0.72, 0.58];
  const reachAt = (level: number) =>
    20 + (width / 2) * (1 - level) ** fullness * Math.min(1, 0.8 + 2.5 * level);
  const heightAt = (level: number) => lerp(foot, top, level);

  /** A bough on each side of every tier, from one share of the crown's radius to another. */
  const whorls = (count: number, inner: number, outer: number) =>
    series(count, (share) =>
      SIDES.map((side): Bough => {
        const level = share ** 0.88;
        const radius = reachAt(level);
        const from = point(
          side * radius * inner * random.between(-2, 1.2),
          heightAt(level) + random.jitter(0.4 * gap),
        );
        return {
          from,
          reach: side * radius * outer * random.between(shortest, 1.12),
          drop: radius * lerp(sag, -0.45, level ** 2.5),
          fringe: fringe * lerp(1.15, 0.5, level),
        };
      }),
    ).flat();

  const coreShare = byDensity(sitter, 0.08, 0.42, 0.62);
  const core = symmetric([
    ...series(2 * tiers, (level, index) =>
      point(reachAt(level) * coreShare * (index % 2 ? 0.6 : 1), heightAt(level) - gap),
    ),
    point(0, height),
  ]);
  const facing = whorls(tiers - 3, 0.14, 0.7).filter(() =>
    random.chance(byDensity(sitter, 0.7, 0.85, 1)),
  );
  return {
    part: [
      wash([core], crownTone(sitter, -0.55)),
      ...paintBoughs(sitter, whorls(tiers, 0, 1), [
        [1, -0.38],
        [0.45, -0.06],
      ]),
      ...paintWood(
        [
          trunk(
            sitter,
            byDensity(sitter, 0.9 * height, lerp(foot, top, 0.55), lerp(foot, top, 0.12)),
            0.1,
          ),
        ],
        sitter.wood,
      ),
      ...paintBoughs(sitter, facing, [
        [1.15, -0.26],
        [0.65, 0.02],
        [0.25, 0.22],
      ]),
    ],
  };
}
