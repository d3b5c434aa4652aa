import {
  ACCENT,
  along,
  bezier,
  lines,
  point,
  ribbon,
  series,
  sideOf,
  step,
  wash,
  WEIGHT,
  type Part,
  type Path,
} from '../../canvas';
import type { Portrait } from '../foliage';
import { lit } from '../foliage/tones';
import type { Sitter } from '../sitter';

/** The rounded top of a stem: how far past the spine's end, and how wide, both in girths. */
const DOME = [
  { past: 0.25, width: 0.88 },
  { past: 0.44, width: 0.55 },
  { past: 0.52, width: 0.1 },
];
const ARMS = 4;
const MOST_STEMS = 16;

/** A ribbed stem, pinched at its foot and domed at its top. */
function column(spine: Path, girth: number, color: string): Part {
  const end = along(spine)(1);
  const domed = [...spine, ...DOME.map(({ past }) => step(end.at, end.heading, past * girth))];
  const widths = [
    ...spine.map((_, index) => Math.min(1, 0.72 + 0.1 * index)),
    ...DOME.map(({ width }) => width),
  ];
  const band = (breadth: number, shift = 0) =>
    ribbon(
      domed.map(({ x, y }) => point(x - shift * girth, y)),
      (share) => girth * breadth * (widths[Math.round(share * (widths.length - 1))] ?? 1),
    );
  return [
    wash([band(1)], lit(color, -0.3), { stroke: lit(color, -0.55), weight: WEIGHT.outline }),
    wash([band(0.7, 0.11)], color),
    wash([band(0.3, 0.2)], lit(color, 0.3)),
    lines([band(0.7), band(0.24)], lit(color, -0.45), { weight: WEIGHT.outline, opacity: 0.7 }),
    lines([band(0.48)], ACCENT.cream, { opacity: 0.5 }),
  ];
}

function candelabra({ width, height, plant, green, random }: Sitter): Part {
  const girth = 0.085 * height;
  const arms = series(ARMS, (share, index) => {
    const start = height * (Math.min(0.5, plant.bare_trunk ?? 0.35) + 0.2 * share);
    const reach = sideOf(index) * Math.max(1.15 * girth, width * (index < 2 ? 0.56 : 0.28));
    const top = point(reach, start + height * random.between(0.22, 0.34));
    return column(
      bezier(
        point(0, start),
        point(1.1 * reach, start - 0.03 * height),
        point(reach, start + 0.03 * height),
        top,
        12,
      ),
      0.74 * girth,
      lit(green, -0.08 * share),
    );
  });
  return [
    ...arms.flat(),
    ...column(
      series(8, (share) => point(0, share * (height - girth / 2))),
      girth,
      green,
    ),
  ];
}

function organPipes({ width, height, green, random }: Sitter, stems: number): Part {
  const pipes = series(stems, (share, index) => {
    const across = 2 * share - 1;
    const isBehind = index % 2 === 0;
    const top = point(
      0.47 * width * (across + random.jitter(0.06)),
      height *
        (1 - 0.25 * across ** 2) *
        (isBehind ? random.between(0.72, 1.02) : random.between(0.3, 0.78)),
    );
    const spine = bezier(
      point(0.2 * top.x, 10),
      point(0.9 * top.x, 0.1 * height),
      point(top.x, 0.3 * top.y),
      top,
      9,
    );
    return { isBehind, part: column(spine, 0.05 * height, lit(green, isBehind ? -0.2 : 0.04)) };
  });
  return [true, false].flatMap((rank) =>
    pipes.flatMap(({ isBehind, part }) => (isBehind === rank ? part : [])),
  );
}

/** One trunk with upturned arms, or many columns from the ground. */
export function columnCactus(sitter: Sitter): Portrait {
  const { stems = 1 } = sitter.plant;
  return { part: stems > 1 ? organPipes(sitter, Math.min(MOST_STEMS, stems)) : candelabra(sitter) };
}
