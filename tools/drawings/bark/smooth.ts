import { hsl } from 'd3-color';
import {
  darker,
  lens,
  lighter,
  mix,
  series,
  step,
  wash,
  WEIGHT,
  type Mark,
  type Part,
} from '../canvas';
import { blotch, grain, shifted } from './marks';
import { anywhere, lattice, type Surface } from './surface';
import type { Pattern } from './trunk';

const PALE = 0.48;

/** Pores are dark on pale bark, and pale on dark bark. */
const contrasting = (color: string) =>
  hsl(color).l > PALE ? darker(color, 0.7) : lighter(color, 0.5);

/** The faint clouding that any thin bark has. */
function clouding(surface: Surface): Part {
  const { color, random } = surface;
  const clouds = [darker(color, 0.3), lighter(color, 0.3), lighter(color, 0.45)].map((tone) =>
    wash(
      series(11, () =>
        blotch(surface, anywhere(surface), random.between(90, 300), random.between(50, 170), 14),
      ),
      tone,
      { opacity: 0.2, rounded: true },
    ),
  );
  return [...clouds, ...grain(surface, 70, 90, 90)];
}

function lenticels(surface: Surface, count: number, opacity: number): Mark {
  const { color, relief, random } = surface;
  const dashes = series(count, () => {
    const start = anywhere(surface);
    return lens(start, step(start, 90, relief * random.between(50, 230)), random.between(8, 19));
  });
  return wash(dashes, contrasting(color), {
    opacity,
    rounded: true,
  });
}

/** Raised spots, each with a shadow and a lit top. */
export function bumps(
  surface: Surface,
  count: number,
  wide: number,
  tall: number,
  isSmooth: boolean,
): Part {
  const { color, random } = surface;
  const spots = series(count, () => ({ at: anywhere(surface), size: random.between(0.5, 1.4) }));
  const bodies = spots.map(({ at, size }) =>
    blotch(surface, at, wide * size, tall * size, 7, isSmooth ? 0.08 : 0.35),
  );
  const tops = spots.map(({ at, size }) =>
    blotch(surface, step(at, -45, 0.3 * wide * size), 0.45 * wide * size, 0.5 * tall * size, 5),
  );
  const style = { rounded: isSmooth };
  return [
    wash(shifted(bodies, 0.3 * wide, -0.3 * tall), darker(color, isSmooth ? 0.3 : 0.55), style),
    wash(bodies, darker(color, 0.06), style),
    wash(tops, lighter(color, 0.3), style),
  ];
}

export const smooth = (surface: Surface): Pattern => ({ marks: clouding(surface) });

export const lenticelled = (surface: Surface): Pattern => ({
  marks: [...clouding(surface), lenticels(surface, 150, 0.8)],
});

export const warty = (surface: Surface): Pattern => ({
  marks: [
    ...grain(surface, 90, 0, 170),
    ...bumps(surface, 95, 44 * surface.relief, 72 * surface.relief, false),
  ],
});

export function mottled(surface: Surface): Pattern {
  const { color, inner, relief, random } = surface;
  const tones = [mix(color, inner, 0.5), inner, lighter(inner, 0.35), darker(color, 0.12)];
  const patches = tones.map((tone, age) => {
    const size = relief * (190 - 30 * age);
    const outlines = lattice(surface, 640, 600, 0.5).map((at) =>
      blotch(
        surface,
        at,
        size * random.between(0.6, 1.2),
        size * random.between(0.9, 1.8),
        15,
        0.42,
      ),
    );
    return wash(outlines, tone, { stroke: darker(tone, 0.3), weight: WEIGHT.fine, rounded: true });
  });
  return { marks: [...patches, ...grain(surface, 30, 0, 50)] };
}

/** Papery bands torn away around the trunk. */
export function peeling(surface: Surface): Pattern {
  const { color, inner, random } = surface;
  const tears = lattice(surface, 1200, 380, 0.4).map((at) =>
    blotch(surface, at, random.between(220, 460), random.between(45, 115), 22, 0.24),
  );
  return {
    marks: [
      ...clouding(surface),
      wash(shifted(tears, 8, -14), lighter(color, 0.55)),
      wash(shifted(tears, -4, 12), darker(inner, 0.5)),
      wash(tears, inner),
      lenticels(surface, 90, hsl(color).l ** 2),
    ],
  };
}
