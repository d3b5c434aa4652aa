import {
  between,
  darker,
  lerp,
  lighter,
  lines,
  mix,
  point,
  series,
  step,
  wash,
  WEIGHT,
  type Path,
  type Point,
} from '../canvas';
import { blotch, grain } from './marks';
import { BOTTOM, deal, EDGE, TOP, type Surface } from './surface';
import type { Pattern } from './trunk';

interface Plate {
  /** Up its left side and across its top. */
  litEdge: Path;
  shadedEdge: Path;
  middle: Point;
}

/** Splits the sheet into wandering columns, and breaks each column at uneven slants. */
function cutPlates({ random }: Surface, wide: number, tall: number, gap: number): Plate[] {
  const seams = series(Math.round((2.2 * EDGE) / wide) + 1, (share) => {
    const [x, phase, wave] = [
      1.1 * lerp(-EDGE, EDGE, share) + random.jitter(0.18 * wide),
      random.jitter(Math.PI),
      tall * random.between(0.4, 0.8),
    ];
    return (y: number) => x + 0.2 * wide * Math.sin(phase + y / wave);
  });
  return seams.slice(1).flatMap((rightAt, column) => {
    const leftAt = seams[column] ?? rightAt;
    const spot = (across: number, y: number) =>
      point(
        lerp(leftAt(y) + gap / 2, rightAt(y) - gap / 2, across) + random.jitter(0.05 * wide),
        y + random.jitter(0.035 * wide),
      );
    const plates: Plate[] = [];
    let [foot, footSlant] = [BOTTOM - random.between(0, tall / 2), 0];
    while (foot < TOP) {
      const [head, headSlant] = [
        foot + tall * random.between(0.5, 1.5),
        random.jitter(0.22 * wide),
      ];
      const level = (share: number, side: number) =>
        lerp(foot + side * footSlant, head + side * headSlant, share);
      plates.push({
        litEdge: [
          spot(0.04, level(0.07, -1)),
          spot(-0.03, level(0.45, -1)),
          spot(0.02, level(0.88, -1)),
          spot(0.25, level(1, -0.5)),
          spot(0.85, level(1, 0.7)),
        ],
        shadedEdge: [
          spot(1.02, level(0.62, 1)),
          spot(0.98, level(0.14, 1)),
          spot(0.7, level(0, 0.4)),
        ],
        middle: between(spot(0.3, foot), spot(0.7, head), random.between(0.35, 0.65)),
      });
      [foot, footSlant] = [head + 0.55 * gap, headSlant];
    }
    return plates;
  });
}

function paintPlates(surface: Surface, plates: Plate[]): Pattern {
  const { color, inner, depths } = surface;
  const tones = [darker(color, 0.12), color, lighter(color, 0.08), mix(color, inner, 0.25)];
  const heaps = deal(
    surface,
    plates.map(({ litEdge, shadedEdge }) => [...litEdge, ...shadedEdge]),
    tones.length,
  );
  return {
    ground: darker(depths, 0.25),
    marks: [
      ...tones.map((tone, heap) =>
        wash(heaps[heap] ?? [], tone, { stroke: darker(color, 0.42), weight: WEIGHT.bold }),
      ),
      lines(
        plates.map(({ litEdge }) => litEdge.map(({ x, y }) => point(x + 11, y - 9))),
        lighter(color, 0.5),
        { weight: WEIGHT.bold, opacity: 0.4 },
      ),
      ...grain(surface, 70, 0, 80),
    ],
  };
}

export function blocky(surface: Surface): Pattern {
  const size = 165 * surface.relief ** 0.7;
  return paintPlates(surface, cutPlates(surface, size, size, 0.17 * size));
}

export function plated(surface: Surface): Pattern {
  const { color, relief, random } = surface;
  const wide = 215 * relief ** 0.8;
  const chipped = (edge: Path) =>
    edge.flatMap((at, index) => [
      at,
      step(between(at, edge[index + 1] ?? at), random.jitter(180), 0.08 * wide),
    ]);
  const plates = cutPlates(surface, wide, 2.4 * wide, 0.11 * wide).map((plate) => ({
    ...plate,
    litEdge: chipped(plate.litEdge),
    shadedEdge: chipped(plate.shadedEdge),
  }));
  const { ground, marks } = paintPlates(surface, plates);
  const layers = [lighter(color, 0.2), darker(color, 0.15)].map((tone) => {
    const flakes = plates.map(({ middle: { x, y } }) =>
      blotch(
        surface,
        point(x + random.jitter(0.12 * wide), y + random.jitter(0.3 * wide)),
        0.18 * wide,
        0.36 * wide,
        11,
      ),
    );
    return wash(flakes, tone, { stroke: darker(color, 0.45), weight: WEIGHT.fine, opacity: 0.5 });
  });
  return { ground, marks: [...marks, ...layers] };
}
