import {
  along,
  bezier,
  clamp,
  darker,
  lengthOf,
  lerp,
  lines,
  point,
  series,
  sideOf,
  step,
  WEIGHT,
  type Part,
  type Path,
  type Point,
} from '../../canvas';
import type { Portrait } from '../foliage';
import { lit } from '../foliage/tones';
import { bears, byDensity, grows, type Sitter } from '../sitter';
import { paintWood } from '../wood/paint-wood';
import { fanFrond, featherFrond } from './fronds';
import { skirt } from './skirt';

/** From the back of a head to its front, where fronds are brighter and foreshortened. */
const RANKS = [
  { light: -0.42, reach: [0.62, 1.12], share: 0.42 },
  { light: -0.14, reach: [0.7, 1.02], share: 0.32 },
  { light: 0.12, reach: [0.5, 0.8], share: 0.26 },
] as const;
const MOST_STEMS = 5;
const SCAR_GAP = 44;

/** A head of fronds that fan out to `sweep` degrees on each side of upright. */
function head(sitter: Sitter, from: Point, radius: number, fronds: number, sweep: number): Part {
  const { green, random } = sitter;
  const isGrounded = sitter.form === 'palmetto';
  const drawFrond = bears(sitter, 'feather') ? featherFrond : fanFrond;
  return RANKS.flatMap(({ light, reach: [shorter, longer], share }, rank) =>
    series(Math.round(fronds * share), (across, index) => {
      const heading = lerp(sweep, -sweep, across) * (1 - 0.13 * rank) + random.jitter(9);
      const color = lit(green, light + 0.2 * (across - 0.5) + random.jitter(0.07));
      const isLong = index % 2 === 0 || drawFrond === featherFrond;
      const reach = Math.max(isLong ? longer : shorter, isGrounded ? 0.68 : 0);
      const length = radius * reach * random.between(0.88, 1.08);
      return drawFrond(
        { from, heading, length, blade: radius * (isGrounded ? 0.33 : 0.4), color },
        random,
      );
    }).flat(),
  );
}

/** Rings, or the crisscross of old leaf bases. */
function leafScars({ bark, wood }: Sitter, spine: Path, girth: number): Part {
  const stationAt = along(spine);
  const slant = bark.type === 'thatched' ? 32 : 0;
  const scars = series(Math.round(lengthOf(spine) / SCAR_GAP), (share, index) => {
    const { at, heading } = stationAt(lerp(0.03, 0.98, share));
    const across = heading + 90 + sideOf(index) * slant;
    return [step(at, across, -0.44 * girth), step(at, across, 0.44 * girth)];
  });
  return [
    lines(scars, darker(wood, 0.6), { weight: slant ? WEIGHT.bold : WEIGHT.fine, opacity: 0.55 }),
  ];
}

export function palm(sitter: Sitter): Portrait {
  const { width, height, plant, wood, green, random } = sitter;
  const stems = Math.min(MOST_STEMS, plant.stems ?? 1);
  const isFeather = bears(sitter, 'feather');
  const radius = Math.min(0.45 * height, (0.62 * width) / stems ** 0.55);
  const girth =
    clamp(0.18 * radius, 30, 90) * (grows(sitter, 'massive') ? 1.6 : 1) * (stems > 1 ? 0.6 : 1);
  const fronds = (byDensity(sitter, 24, 34, 42) * (isFeather ? 0.6 : 1)) / stems ** 0.68;
  const part = series(stems, (share, index) => {
    const across = 2 * share - 1;
    const top = point(
      across * (width / 2 - 0.7 * radius) + random.jitter(50),
      (height - 0.9 * radius) * (1 - 0.4 * across ** 2 - random.between(0.05, 0.25) * (index % 2)),
    );
    const spine = bezier(
      point(0.3 * top.x, 0),
      point(0.4 * top.x, 0.3 * top.y),
      point(0.9 * top.x, 0.6 * top.y),
      top,
      7,
    );
    const sheath = {
      spine: [step(top, 180, 0.45 * radius), step(top, 180, 0.2 * radius), step(top, 0, 20)],
      baseWidth: girth,
      tipWidth: 0.5 * girth,
    };
    return [
      ...paintWood([{ spine, baseWidth: girth, tipWidth: 0.82 * girth, flare: 0.45 }], wood),
      ...leafScars(sitter, spine, girth),
      ...(isFeather ? paintWood([sheath], lit(green, 0.2)) : []),
      ...(grows(sitter, 'skirt') ? skirt(spine, 1.3 * radius, 0.75 * radius, random) : []),
      ...head(sitter, top, radius, fronds, isFeather || grows(sitter, 'skirt') ? 118 : 148),
    ];
  }).flat();
  return { part };
}

/** Fans that rise straight from the ground. */
export function palmetto(sitter: Sitter): Portrait {
  const { width, height, plant } = sitter;
  const crowns = Math.min(3, plant.stems ?? 1);
  const fronds = byDensity(sitter, 12, 15, 20) / Math.sqrt(crowns);
  return {
    part: series(crowns, (share) =>
      head(sitter, point((share - 0.5) * 0.4 * width, 0), 0.92 * height, fronds, 46),
    ).flat(),
  };
}
