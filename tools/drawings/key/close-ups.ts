import { along, corner, point, series, step, type Part } from '../canvas';
import { blade, type Cutter } from '../leaf/blade';
import { unlobed } from '../leaf/blade/unlobed';
import { DETAIL, type Leaf } from './leaves';
import { typical, type Icons } from './typical';

const DOUBLE_TEETH = 8;
/** Bolder than a species' double tooth, which on a tile would pass for two plain ones. */
const DOUBLE_TOOTH: [along: number, out: number][] = [
  [0, -0.04],
  [0.3, -0.002],
  [0.31, -0.018],
  [0.6, 0.022],
  [0.61, 0.006],
  [0.95, 0.045],
];

const oneBlade = (leaf: Leaf, cutter?: Cutter): Part =>
  blade(typical({ leaf }), DETAIL.full, cutter);

const teethOnTeeth: Cutter = (cut) => {
  const half = unlobed(cut);
  const stationAt = along(half.edge);
  const teeth = series(DOUBLE_TEETH, (_, index) =>
    DOUBLE_TOOTH.map(([offset, out]) => {
      const { at, heading } = stationAt((index + offset) / DOUBLE_TEETH);
      return corner(step(at, heading + 90, out));
    }),
  );
  return { ...half, edge: teeth.flat() };
};

const edged = (margin: Leaf['margin'], cutter?: Cutter): Part =>
  oneBlade({ margin, veins: 'straight' }, cutter);

export const edge: Icons<'edge'> = () => ({
  smooth: edged('entire'),
  fine: edged('fine'),
  coarse: edged('coarse'),
  double: edged('entire', teethOnTeeth),
  wavy: edged(['scalloped', 'coarse']),
  spiny: edged('spiny'),
});

export const tip: Icons<'tip'> = () => ({
  pointed: oneBlade({ tip: 'taper' }),
  blunt: oneBlade({ tip: 'notched' }),
});

/** The squares of a blade that its close-ups fill. */
export const CLOSE_UPS = {
  edge: { center: point(0.17, 0.6), side: 0.48 },
  tip: { center: point(0, 0.72), side: 0.72 },
};
