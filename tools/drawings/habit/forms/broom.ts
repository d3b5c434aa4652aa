import {
  between,
  clamp,
  headingOf,
  lerp,
  lines,
  ORIGIN,
  point,
  radians,
  series,
  step,
  type Path,
  type Point,
} from '../../canvas';
import type { Portrait } from '../foliage';
import { exposure, lit } from '../foliage/tones';
import { bears, byDensity, isShrub, type Sitter } from '../sitter';
import { paintWood } from '../wood/paint-wood';
import { forkedTrunk, groundStems } from '../wood/trunks';

const LIGHTS = [-0.5, -0.32, -0.12, 0.08, 0.26];
const SWITCHES = 7;
const GOLDEN_SHARE = 0.618;

/** A handful of slim green switches that fan upward from the end of one woody twig. */
function whisk(sitter: Sitter, base: Point, tip: Point): Path[] {
  const { random, height } = sitter;
  const splay = bears(sitter, 'jointed', 'leafless') ? 22 : 16;
  return series(SWITCHES, (share) => {
    const start = between(base, tip, random.between(0, 0.3));
    return [
      start,
      step(
        start,
        headingOf(base, tip) + lerp(-splay, splay, share) + random.jitter(4),
        height * random.between(0.2, 0.3),
      ),
    ];
  });
}

/** A woody base under a dome of upright green twigs. */
export function broom(sitter: Sitter): Portrait {
  const { width, height, green, random } = sitter;
  const foot = isShrub(sitter) ? 0 : 0.2 * height;
  const lumps = random.jitter(Math.PI);
  const whisks = series(byDensity(sitter, 66, 86, 96), (share, index) => {
    const angle = lerp(-84, 84, (index * GOLDEN_SHARE) % 1);
    const out =
      lerp(0.97, 0.22, share ** 1.9) *
      (random.between(0.93, 1.03) + 0.06 * Math.sin(lumps + angle / 9));
    const tip = point(
      (Math.sin(radians(angle)) * out * width) / 2,
      lerp(foot + 0.25 * height, height, Math.cos(radians(angle)) * out),
    );
    const base = step(tip, 0.6 * headingOf(ORIGIN, tip), -0.28 * height);
    const tone = Math.round(
      lerp(
        -0.6,
        LIGHTS.length - 1,
        0.35 * share + 0.95 * exposure(sitter, tip) + random.jitter(0.25),
      ),
    );
    return {
      base,
      tip,
      tone: clamp(tone, 0, LIGHTS.length - 1),
      switches: whisk(sitter, base, tip),
    };
  });
  const bases = whisks.filter((_, index) => index % 3 === 0).map(({ base }) => base);
  const limbs = foot
    ? forkedTrunk(sitter, bases, 0.7 * foot)
    : groundStems(sitter, bases, { stems: 7, girth: 54, footprint: 0.12 * width });
  const greenery = LIGHTS.map((light, tone) =>
    lines(
      whisks.flatMap((each) => (each.tone === tone ? each.switches : [])),
      lit(green, light),
      { weight: tone < 2 ? 14 : 10 },
    ),
  );
  return {
    part: [...greenery.slice(0, 1), ...paintWood(limbs, sitter.wood), ...greenery.slice(1)],
    flowerSites: whisks
      .slice(0, 0.65 * whisks.length)
      .map(({ tip }) => tip)
      .sort((left, right) => left.x - right.x),
  };
}
