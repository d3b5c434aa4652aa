import {
  along,
  curve,
  darker,
  FOLIAGE,
  lerp,
  lighter,
  lines,
  mirror,
  mix,
  ORIGIN,
  place,
  point,
  series,
  sideOf,
  SIDES,
  step,
  WEIGHT,
  WOOD,
  type Part,
} from '../canvas';
import { smoothEdge } from '../leaf/blade/outline';
import { unlobed } from '../leaf/blade/unlobed';
import { singleLeaf } from '../leaf/broad/single';
import { WAX } from '../leaf/colors';
import { DETAIL, oneLeaf } from './leaves';
import { LEAF_STALK, typical, type Icons, type Sketch } from './typical';

const STALK_TOP = point(0, LEAF_STALK);
const HAIR = { rows: 28, gap: 0.06, length: 0.05, color: darker(WOOD.cinnamon, 0.3) };
const WISP = '#8a6fae';

/** Without jitter a blade does not sway, so whatever is laid over it stays in place. */
function unswayed(leaf?: Sketch<'leaf'>) {
  const sitter = typical({ leaf });
  return { ...sitter, random: { ...sitter.random, jitter: () => 0 } };
}

/** A dark leaf with its main veins picked out. */
function veined(sketch: Sketch<'leaf'>): Part {
  const steady = unswayed({ ...sketch, color: 'dark' });
  const { ribs, veins, edge } = unlobed({ ...steady, side: 1, prominence: DETAIL.plain });
  const half = ribs.length > 0 ? ribs : veins;
  const picked = lines(
    [[ORIGIN, point(0, 0.94)], ...half, ...half.map(mirror)],
    lighter(FOLIAGE.light, 0.75),
    { rounded: true, weight: 2 * WEIGHT.bold },
  );
  return [
    ...singleLeaf(steady, DETAIL.plain, () => ({ edge, ribs: [], veins: [] })),
    ...place([picked], { at: STALK_TOP }),
  ];
}

export const veins: Icons<'veins'> = () => ({
  feather: veined({ veins: 'straight', ratio: 1.4 }),
  curved: veined({ veins: 'arcuate', ratio: 1.4 }),
  hand: veined({ veins: 'palmate', outline: 'round', ratio: 1.1 }),
});

function hairs(): Part {
  const { leaf, random } = typical();
  const stationAt = along(smoothEdge(leaf, 1));
  const rows = series(HAIR.rows, (share) => stationAt(lerp(0.1, 0.94, share)).at);
  const strands = rows.flatMap(({ x, y }) =>
    SIDES.flatMap((side) =>
      series(Math.ceil(x / HAIR.gap), (_, index) => {
        const root = point(side * (x - 0.01 - index * HAIR.gap), y + random.jitter(0.02));
        return [root, step(root, side * random.between(35, 75), HAIR.length)];
      }),
    ),
  );
  return place([lines(strands, HAIR.color, { weight: WEIGHT.fine })], { at: STALK_TOP });
}

/** A leaf lying face down across another that is face up. */
function turnedOver(color: string, covering: Part = []): Part {
  const beneath = singleLeaf({ ...unswayed(), color }, DETAIL.plain);
  return [
    ...place(oneLeaf({ color: 'dark' }), { heading: -20, scale: 0.86 }),
    ...place([...beneath, ...covering], { heading: 20 }),
  ];
}

export const underside: Icons<'underside'> = () => ({
  green: turnedOver(mix(FOLIAGE.green, FOLIAGE.light, 0.5)),
  pale: turnedOver(WAX),
  hairy: turnedOver(mix(WOOD.cinnamon, WOOD.tan, 0.5), hairs()),
});

function wisps(): Part {
  const rising = series(3, (across, wisp) =>
    curve(
      series(5, (up, bend) =>
        point(lerp(0.32, 0.82, across) + sideOf(bend) * 0.03, lerp(0.52, 0.9, up) + wisp * 0.04),
      ),
    ),
  );
  return [lines(rising, WISP, { weight: 4 * WEIGHT.bold })];
}

export const scent: Icons<'scent'> = () => {
  const lying = place(oneLeaf({ ratio: 2 }), { heading: 72 });
  return { scented: [...lying, ...wisps()], unscented: lying };
};
