import type { FruitTraits } from '../../catalogue/traits';
import { boundsOf, clamp, place, type Part, type Random, type Subject } from '../canvas';
import { beside } from '../leaf/beside';
import { inAxils } from './axils';
import { panicle, raceme, spikeOf } from './elongated';
import { greeneryFor, hasFronds, hasShoots, isCactus, type Leafing } from './greenery';
import { extentOf, paintStalks, paintUnits } from './paint-cluster';
import { flatTop, head, umbel } from './radiating';
import { beneathLeaf, bough, cactusStem, overhead, upright } from './settings';
import type { Plan, Skeleton } from './skeleton';
import { isSpeck, reachOf, type Unit } from './unit';

export type Cluster = FruitTraits['cluster'];

const SKELETONS: Record<Exclude<Cluster, 'axil'>, (plan: Plan) => Skeleton> = {
  single: umbel,
  umbel,
  head,
  flat: flatTop,
  raceme,
  spike: spikeOf,
  panicle,
};

/** Where no count is recorded: how many half-inch units make a cluster, and the fewest and most. */
const COUNTS: Record<Cluster, [usual: number, fewest: number, most: number]> = {
  single: [1, 1, 1],
  axil: [1.4, 1, 3],
  head: [6, 3, 16],
  umbel: [6, 3, 14],
  flat: [13, 5, 40],
  raceme: [10, 5, 22],
  spike: [14, 5, 36],
  panicle: [22, 12, 54],
};
const MOST_UNITS = 54;
const CLOSE_UP = { share: 0.27, pose: { facing: 1, prominence: 0.3, index: 0 } };
/** A cluster no more than this many units across is one or two large things. */
const CLOSE_SET = 2.4;

export interface Arrangement {
  unit: Unit;
  /** The unit's recorded size. */
  inches: number;
  cluster: Cluster;
  count?: number;
  hanging: boolean;
  loose?: boolean;
  leafing: Leafing;
  stalkColor: string;
  /** What the caption calls one unit. */
  noun: string;
  random: Random;
}

function countOf({ cluster, count, inches, unit }: Arrangement): number {
  const [usual, fewest, most] = COUNTS[cluster];
  const likely = clamp(Math.round(usual * (0.5 / inches) ** 0.8), fewest, most);
  const room = (unit.most ?? MOST_UNITS) / (cluster === 'axil' ? 2 : 1);
  return Math.min(count ?? likely, Math.ceil(room));
}

function bearerOf(subject: Subject, arrangement: Arrangement, extent: number): Part {
  const { unit, hanging, leafing, inches } = arrangement;
  if (isCactus(subject)) return cactusStem(subject, extent);
  const greenery = greeneryFor(subject, leafing, extent, inches);
  if (hasShoots(subject) && (hanging || subject.fruit.type === 'cone')) {
    return bough(greenery, extent, hanging);
  }
  if (!hanging)
    return upright(greenery, extent, Math.max(0, unit.width / 2 - reachOf(unit) / 2 - unit.stalk));
  const closeSet = extent < CLOSE_SET && unit.width > 0.36 && unit.stalk < 0.5;
  return (closeSet ? beneathLeaf : overhead)(greenery, extent);
}

function withEnlargement(scene: Part, { unit, hanging }: Arrangement): Part {
  const { top, bottom, left, right } = boundsOf(scene);
  const heading = unit.nods || hanging ? 172 : 8;
  const scale = (CLOSE_UP.share * Math.max(top - bottom, right - left)) / Math.max(1, unit.width);
  return beside(scene, place(unit.draw({ ...CLOSE_UP.pose, heading }), { heading, scale }));
}

/** Repeats a fruit or flower over its cluster, on the plant's own twig and foliage, in inches. */
export function arrange(
  subject: Subject,
  arrangement: Arrangement,
): { part: Part; notes: string[] } {
  const { unit, cluster, hanging, loose, leafing, inches, stalkColor, noun, random } = arrangement;
  const plan = { unit, count: countOf(arrangement), hanging, spacing: loose ? 1.25 : 1, random };
  const { skeleton, bearer } =
    cluster === 'axil' ? inAxils(plan) : { skeleton: SKELETONS[cluster](plan), bearer: undefined };
  const extent = extentOf(skeleton, unit);
  const prominence = 1 / extent;
  const scene = [
    ...(bearer?.(greeneryFor(subject, leafing, extent, inches)) ??
      bearerOf(subject, arrangement, extent)),
    ...paintStalks(skeleton, unit, stalkColor, prominence),
    ...paintUnits(skeleton, unit, prominence),
  ];
  const enlarged = isSpeck({ prominence });
  const partial =
    plan.count < (arrangement.count ?? 0) || (cluster === 'panicle' && !arrangement.count);
  const leafy = leafing !== 'bare' && !hasFronds(subject);
  return {
    part: place(enlarged ? withEnlargement(scene, arrangement) : scene, { scale: inches }),
    notes: [
      partial && 'A whole cluster may hold many more.',
      enlarged && `One ${noun} is enlarged.`,
      leafy && `The ${isCactus(subject) ? 'stem' : 'foliage'} is not to scale.`,
    ].filter((note) => note !== false),
  };
}
