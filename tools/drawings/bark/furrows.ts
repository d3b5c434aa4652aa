import { darker, lighter, lines, series, step, wash, WEIGHT, type Point } from '../canvas';
import { gash, grain } from './marks';
import { anywhere, deal, lattice, type Surface } from './surface';
import type { Pattern } from './trunk';

/** Each furrow has a shaded wall on its left and a lit one on its right. The ridges are what is left. */
function carve(
  surface: Surface,
  places: Point[],
  length: number,
  width: number,
  cracks: number,
): Pattern {
  const { color, depths, random } = surface;
  const furrows = places.map((at) =>
    gash(surface, at, length * random.between(0.8, 1.25), width * random.between(0.7, 1.25), 92),
  );
  const crossCracks = series(cracks, () => {
    const middle = anywhere(surface);
    return [
      step(middle, random.jitter(25) - 90, width),
      middle,
      step(middle, 90 + random.jitter(25), width),
    ];
  });
  return {
    marks: [
      ...grain(surface, 90, 0, 150),
      lines(crossCracks, darker(color, 0.62), { weight: WEIGHT.outline, opacity: 0.75 }),
      wash(
        furrows.map((strip) => strip(0, 1.6)),
        lighter(color, 0.22),
      ),
      wash(
        furrows.map((strip) => strip(-1.9, 0)),
        darker(color, 0.3),
      ),
      wash(
        furrows.map((strip) => strip(-0.9, 0.9)),
        depths,
      ),
    ],
  };
}

export function furrowed(surface: Surface): Pattern {
  const { relief } = surface;
  return carve(surface, lattice(surface, 230 * relief ** 0.8, 560, 0.2), 1150, 56 * relief, 64);
}

export function interlacing(surface: Surface): Pattern {
  const { relief } = surface;
  return carve(
    surface,
    lattice(surface, 195 * relief ** 0.75, 320 * Math.sqrt(relief), 0.17),
    590 * Math.sqrt(relief),
    68 * relief,
    24,
  );
}

export function fibrous(surface: Surface): Pattern {
  const { color, inner, depths, relief, random } = surface;
  const tones = [darker(color, 0.28), inner, lighter(color, 0.16), color];
  const strands = (gap: number, width: number) =>
    lattice(surface, gap * relief, 560, 0.45).map((at) =>
      gash(
        surface,
        at,
        random.between(700, 1400),
        width * relief * random.between(0.5, 1.3),
        190,
      )(-1, 1),
    );
  const heaps = deal(surface, strands(90, 56), tones.length);
  return {
    marks: [
      ...tones.map((tone, heap) =>
        wash(heaps[heap] ?? [], tone, { stroke: darker(color, 0.45), weight: WEIGHT.hair }),
      ),
      wash(strands(210, 30), depths),
      ...grain(surface, 70, 0, 300),
    ],
  };
}

export function striped(surface: Surface): Pattern {
  const { color, inner, relief, random } = surface;
  const stripes = lattice(surface, 170 * Math.sqrt(relief), 440, 0.35).map((at) =>
    gash(surface, at, random.between(500, 1000), random.between(16, 38), 100),
  );
  return {
    marks: [
      ...grain(surface, 60, 90, 50),
      wash(
        stripes.map((strip) => strip(-2.2, 2.2)),
        darker(color, 0.12),
      ),
      wash(
        stripes.map((strip) => strip(-1, 1)),
        inner,
      ),
    ],
  };
}
