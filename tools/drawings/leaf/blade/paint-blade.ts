import {
  along,
  between,
  distance,
  has,
  inked,
  lerp,
  lighter,
  lines,
  mirror,
  mix,
  ORIGIN,
  point,
  reversed,
  ribbon,
  series,
  shaded,
  solid,
  sunlit,
  taper,
  wash,
  WEIGHT,
  type Mark,
  type Part,
  type Path,
} from '../../canvas';
import type { Sitter } from '../specimen';
import { SHOWS, type HalfBlade } from './half-blade';
import { ratioOf } from './outline';
import { hasFaintVeins } from './veins';

const VEIN = '#f0eeb8';
const GLOSS = '#f4fbf0';
const MIDRIB = [ORIGIN, point(0, 0.33), point(0, 0.66), point(0, 0.97)];
export const MIDRIB_WIDTH = 0.017;

/** A soft streak of reflected light down the sunny half. */
function gloss({ edge }: HalfBlade): Path {
  const stationAt = along(edge);
  const edgePoints = series(5, (share) => stationAt(lerp(0.3, 0.84, share)).at);

  const flank = (outward: number) => edgePoints.map(({ x, y }) => point(-x * outward, y));
  return [...flank(0.74), ...reversed(flank(0.34).slice(1, -1))];
}

/** The blade swells between its veins, and catches the light just above each. */
function swelling(vein: Path, width: number): Path {
  const root = vein[0] ?? ORIGIN;
  const breadth = Math.min(width, distance(root, vein.at(-1) ?? root) * 0.22);
  const raised = vein
    .map((at) => between(root, at, 0.86))
    .map(({ x, y }) => point(x, y + breadth * 0.4));
  return ribbon(
    raised,
    (share) => breadth * Math.sin(Math.PI * share) * (vein.length > 3 ? 0.6 : 1.2),
  );
}

/** Paints two halves as one blade, lit from the left. */
export function paintBlade(
  left: HalfBlade,
  right: HalfBlade,
  { leaf, color }: Sitter,
  prominence: number,
): Part {
  const both = (pick: (half: HalfBlade) => Path[]) => [...pick(left).map(mirror), ...pick(right)];
  const shown = (least: number, ...marks: Mark[]) => (prominence >= least ? marks : []);
  const veins = both((half) => half.veins);
  const ribs = both((half) => half.ribs);
  const veinColor = mix(color, VEIN, 0.58);
  const glossy = has(leaf, 'glossy');
  const isLobed = left.lobed || right.lobed;
  const large = prominence >= SHOWS.veinlets;
  const ribWidth = MIDRIB_WIDTH * Math.min(large ? 1 : 1.4, 8 / ratioOf(leaf));
  const outline = [...right.edge, ...reversed(mirror(left.edge))];
  const midline = series(9, (share) => point(0, 1 - share));

  return [
    solid([outline], color, {
      fill:
        prominence < SHOWS.veins
          ? sunlit(color, 0.08)
          : { colors: [sunlit(color, 0.22), sunlit(color, 0.03), shaded(color, 0.1)] },
      weight:
        prominence < SHOWS.midrib
          ? WEIGHT.hair
          : prominence < SHOWS.relief
            ? WEIGHT.fine
            : WEIGHT.outline,
    }),
    ...shown(
      SHOWS.midrib,
      wash([[...right.edge, ...midline]], shaded(color, 0.8), { opacity: 0.19 }),
    ),
    ...shown(
      SHOWS.relief,
      wash(
        (isLobed || ribs.length > 2 ? ribs : veins).map((vein) =>
          swelling(vein, Math.min(0.08, 1 / (ribs.length || veins.length))),
        ),
        sunlit(lighter(color, 0.3), 0.5),
        { opacity: glossy && isLobed ? 0.27 : 0.17, rounded: true },
      ),
    ),
    ...shown(
      SHOWS.teeth,
      wash(glossy && !isLobed ? [gloss(left)] : [], GLOSS, { opacity: 0.16, rounded: true }),
    ),
    ...shown(
      SHOWS.veins,
      lines(veins, veinColor, {
        rounded: true,
        opacity: hasFaintVeins(leaf) ? 0.18 : 0.7,
        weight: large ? WEIGHT.outline : WEIGHT.fine,
      }),
      wash(
        ribs.map((rib) => taper(rib, ribWidth * 0.65, ribWidth * 0.14)),
        veinColor,
        { rounded: true },
      ),
      lines(
        both((half) => half.bristles ?? []),
        inked(color),
      ),
    ),
    ...shown(
      SHOWS.teeth,
      wash([taper(MIDRIB, ribWidth, ribWidth * 0.15)], veinColor, { rounded: true }),
    ),
  ];
}
