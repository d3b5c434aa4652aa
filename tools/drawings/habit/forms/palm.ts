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
  { light: -0.42, length: 1, share: 0.36 },
  { light: -0.14, length: 0.92, share: 0.36 },
  { light: 0.1, length: 0.7, share: 0.28 },
];
const MOST_STEMS = 5;
const SCAR_GAP = 38;

/** A head of fronds that fan out to `sweep` degrees on each side of upright. */
function head(sitter: Sitter, from: Point, radius: number, fronds: number, sweep: number): Part {
  const { green, random } = sitter;
  const drawFrond = bears(sitter, 'feather') ? featherFrond : fanFrond;
  return RANKS.flatMap(({ light, length, share }, rank) =>
    series(Math.round(fronds * share), (across) => {
      const heading = lerp(sweep, -sweep, across) * (1 - 0.13 * rank) + random.jitter(9);
      const color = lit(green, light + 0.2 * (across - 0.5) + random.jitter(0.07));
      return drawFrond(
        { from, heading, length: radius * length * random.between(0.85, 1.08), color },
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
  const radius = Math.min(0.45 * height, (0.58 * width) / Math.sqrt(stems));
  const girth =
    clamp(0.19 * radius, 30, 90) * (grows(sitter, 'massive') ? 1.6 : 1) * (stems > 1 ? 0.6 : 1);
  const fronds = (byDensity(sitter, 24, 34, 42) * (isFeather ? 0.6 : 1)) / stems ** 0.7;
  const part = series(stems, (share, index) => {
    const across = 2 * share - 1;
    const top = point(
      across * (width / 2 - 0.7 * radius) + random.jitter(50),
      (height - 0.9 * radius) * (1 - 0.42 * across ** 2 - 0.08 * (index % 2)),
    );
    const spine = bezier(
      point(0.2 * top.x, 0),
      point(0.2 * top.x, 0.3 * top.y),
      point(top.x, 0.6 * top.y),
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
  const fronds = byDensity(sitter, 14, 19, 26) / Math.sqrt(crowns);
  return {
    part: series(crowns, (share) =>
      head(sitter, point((share - 0.5) * 0.4 * width, 0), height, fronds, 52),
    ).flat(),
  };
}
