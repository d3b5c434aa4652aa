import type { Color, FruitTraits } from '../../catalogue/traits';
import { boundsOf, clamp, place, type Part, type Random, type Subject } from '../canvas';
import { beside } from '../leaf/beside';
import { inAxils } from './axils';
import { panicle, raceme, spikeOf } from './elongated';
import { greeneryFor, hasFronds, hasShoots, isCactus, type Bearer, type Leafing } from './greenery';
import { extentOf, paintStalks, paintUnits } from './paint-cluster';
import { flatTop, head, stalkedUmbel, umbel } from './radiating';
import { beneathLeaf, bough, cactusStem, overhead, perch, upright } from './settings';
import type { Plan, Skeleton } from './skeleton';
import { isSpeck, reachOf, type Unit } from './unit';

export type Cluster = FruitTraits['cluster'];

const SKELETONS: Record<Exclude<Cluster, 'axil'>, (plan: Plan) => Skeleton> = {
  single: umbel,
  umbel: stalkedUmbel,
  head,
  flat: flatTop,
  raceme,
  spike: spikeOf,
  panicle,
};

/** Where no count is recorded: how many half-inch units make a cluster, and the fewest and most. */
const COUNTS: Record<Cluster, [usual: number, fewest: number, most: number]> = {
  single: [1, 1, 1],
  axil: [1.5, 1, 3],
  head: [6, 3, 14],
  umbel: [5, 3, 9],
  flat: [13, 5, 40],
  raceme: [10, 5, 22],
  spike: [14, 5, 30],
  panicle: [22, 12, 54],
};
const MOST_UNITS = 54;
/** In inches. */
const SMALL = 0.62;
/** Bunches along a twig take up less of the picture than one cluster does. */
const AXIL_SHARE = 0.9;
/** The prominence to be shared among all units, so that crowds are drawn simply. */
const DETAIL_BUDGET = 2.1;
const CLOSE_UP = { share: 0.27, pose: { facing: 1, prominence: 0.3, index: 0 } };
/** A cluster no more than this many units across is one or two large things. */
const CLOSE_SET = 2.4;

export const isPale = (color?: Color): boolean => color === 'white' || color === 'cream';

export interface Arrangement {
  unit: Unit;
  /** The unit's recorded size. */
  inches: number;
  cluster: Cluster;
  count?: number;
  posture?: Plan['posture'];
  loose?: boolean;
  /** The units are too close to the color of the paper to stand out from it. */
  pale: boolean;
  leafing: Leafing;
  stalkColor: string;
  /** What the caption calls one unit. */
  noun: string;
  random: Random;
}

/** Small lone units are shown a few to a twig, and those of a cactus sit right on its stem. */
function grouping(
  subject: Subject,
  { unit, cluster, count, inches }: Arrangement,
): Partial<Arrangement> {
  const once = { cluster: 'single', count: 1 } as const;
  if (isCactus(subject)) return { ...once, posture: 'erect', unit: { ...unit, stalk: 0 } };
  if (unit.grouped) return once;
  return cluster === 'single' && !count && (inches < SMALL || unit.scattered)
    ? { cluster: 'axil', count: 1 }
    : {};
}

function countOf({ cluster, count, inches, unit }: Arrangement): number {
  const [usual, fewest, most] = COUNTS[cluster];
  const likely = clamp(Math.round(usual * (0.5 / inches) ** 0.8), fewest, most);
  const room = (unit.most ?? MOST_UNITS) / (cluster === 'axil' ? 2 : 1);
  const solitary = cluster === 'axil' && (unit.stalk >= 1 || unit.nods);
  return Math.min(count ?? (solitary ? 1 : likely), Math.ceil(room));
}

function bearerOf(subject: Subject, arrangement: Arrangement, extent: number): Bearer {
  const { unit, leafing, inches } = arrangement;
  const hanging = arrangement.posture === 'hanging';
  if (isCactus(subject)) return cactusStem(subject, extent);
  const greenery = greeneryFor(subject, leafing, extent, inches);
  if (hanging && hasShoots(subject)) return bough(greenery, extent);
  if (subject.fruit.type === 'cone') return perch(greenery, extent);
  if (!hanging) {
    const clearance = Math.max(0, (unit.width - reachOf(unit)) / 2 - unit.stalk);
    return upright(greenery, extent, clearance, arrangement.pale && extent > CLOSE_SET);
  }
  const closeSet = extent < CLOSE_SET && unit.width > 0.36 && unit.stalk < 0.5;
  const sprawling = unit.width > Math.max(1, 2 * reachOf(unit));
  return (closeSet || sprawling ? beneathLeaf : overhead)(greenery, extent);
}

function withEnlargement(scene: Part, { unit, posture }: Arrangement): Part {
  const { top, bottom, left, right } = boundsOf(scene);
  const heading = unit.nods || posture === 'hanging' ? 172 : 8;
  const scale = (CLOSE_UP.share * Math.max(top - bottom, right - left)) / Math.max(1, unit.width);
  return beside(scene, place(unit.draw({ ...CLOSE_UP.pose, heading }), { heading, scale }));
}

/** Repeats a fruit or flower over its cluster, on the plant's own twig and foliage, in inches. */
export function arrange(subject: Subject, recorded: Arrangement): { part: Part; notes: string[] } {
  const arrangement = { ...recorded, ...grouping(subject, recorded) };
  const { unit, cluster, posture, loose, leafing, inches, stalkColor, noun, random } = arrangement;
  const plan = { unit, count: countOf(arrangement), posture, spacing: loose ? 1.25 : 1, random };
  const { skeleton, bearer } =
    cluster === 'axil' ? inAxils(plan) : { skeleton: SKELETONS[cluster](plan), bearer: undefined };
  const extent = extentOf(skeleton, unit);
  const prominence = Math.min(
    (bearer ? AXIL_SHARE : 1) / extent,
    DETAIL_BUDGET / skeleton.seats.length,
  );
  const { foliage, wood } =
    bearer?.(greeneryFor(subject, leafing, extent, inches)) ??
    bearerOf(subject, arrangement, extent);
  const scene = [
    ...foliage,
    ...(unit.stalk > 0 ? paintStalks(skeleton, unit, stalkColor, prominence) : []),
    ...wood,
    ...paintUnits(skeleton, unit, prominence),
  ];
  const enlarged = isSpeck({ prominence }) && !unit.plain;
  const partial =
    plan.count < (arrangement.count ?? 0) || (cluster === 'panicle' && !arrangement.count);
  const leafy = leafing !== 'bare' && !hasFronds(subject);
  return {
    part: place(enlarged ? withEnlargement(scene, arrangement) : scene, { scale: inches }),
    notes: [
      partial && 'Only part of the cluster is shown.',
      enlarged && `One ${noun} is enlarged.`,
      leafy && `The ${isCactus(subject) ? 'stem' : 'foliage'} is not to scale.`,
    ].filter((note) => note !== false),
  };
}
