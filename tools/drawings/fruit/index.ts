import type { FruitTraits } from '../../catalogue/traits';
import {
  ACCENT,
  darker,
  lighter,
  mix,
  place,
  plate,
  seededRandom,
  twigColor,
  WOOD,
  type Drawing,
  type Subject,
} from '../canvas';
import { arrange, isPale, type Cluster } from '../cluster';

import { beside } from '../leaf/beside';
import { acorn } from './acorn';
import { aggregate, ball } from './ball';
import { berry, berryCone } from './berry';
import { capsule, follicles } from './capsule';
import { cone } from './cone';
import { conelet, seedCone, spindle } from './conelet';
import { plume, tuft } from './downy';
import { fluffyCatkin } from './fluffy-catkin';
import { GREEN_STALK, type Fruit, type FruitMaker, type FruitUnit } from './fruit';
import { globeCone } from './globe-cone';
import { leafyHusk } from './leafy-husk';
import { bur, husk } from './nut';
import { nutlets } from './nutlets';
import { bladder, bracted, hops, wafer, winged } from './papery';
import { pod } from './pod';
import { pairedSamara, samara } from './samara';

const TYPES: Record<FruitTraits['type'], FruitMaker> = {
  cone,
  'globe-cone': globeCone,
  'berry-cone': berryCone,
  conelet,
  'seed-cone': seedCone,
  spindle,
  acorn,
  husk,
  bur,
  'leafy-husk': leafyHusk,
  'paired-samara': pairedSamara,
  samara,
  wafer,
  winged,
  bracted,
  hops,
  bladder,
  pod,
  berry,
  aggregate,
  ball,
  capsule,
  follicles,
  'fluffy-catkin': fluffyCatkin,
  tuft,
  plume,
  nutlets,
};

/** Clusters that the weight of fruit pulls down, where the record gives no posture. */
const LIMP: Cluster[] = ['single', 'umbel', 'raceme'];

function postureOf({ posture, cluster, size_in }: Fruit, unit: FruitUnit): Fruit['posture'] {
  if (unit.grouped) return unit.stands ? 'erect' : 'hanging';
  const heavy = cluster === 'head' && size_in >= 1;
  return posture ?? (!unit.stands && (heavy || LIMP.includes(cluster)) ? 'hanging' : undefined);
}

/**
 * A panicle of samaras is shown by one bunch, so that their shape is clear. Crowds of small cones
 * are spread along the twig, and some lone fruits are shown as a pair.
 */
function grouping(
  { cluster, count, type, size_in }: Fruit,
  { paired }: FruitUnit,
): { cluster: Cluster; count?: number } {
  if (type === 'samara' && cluster === 'panicle') return { cluster: 'umbel', count: Infinity };
  if (cluster !== 'single') return { cluster, count };
  if (type === 'cone' && count && size_in <= 1) return { cluster: 'axil', count: 1 };
  return { cluster, count: count ?? (type === 'pod' || paired ? 2 : undefined) };
}

function stalkColorOf({ stalk_color, subject, ripe }: Fruit, unit: FruitUnit): string {
  if (stalk_color) return ACCENT[stalk_color];
  if (unit.woody) return twigColor(subject);
  return unit.stands ? mix(WOOD.tan, darker(ripe, 0.3), 0.4) : GREEN_STALK;
}

/** Cones are dull, blue is dark without a bloom, and black is lifted enough to show an outline. */
function ripeColor({ type, color: [ripe], details }: FruitTraits): string {
  if (type === 'cone') return mix(ACCENT[ripe], WOOD.brown, 0.28);
  if (ripe === 'blue' && !details.includes('bloom')) return mix(ACCENT.blue, ACCENT.black, 0.4);
  return ripe === 'black' ? lighter(ACCENT.black, 0.06) : ACCENT[ripe];
}

export function drawFruit(subject: Subject): Drawing {
  const random = seededRandom(subject.id);
  const fruit = { ...subject.fruit, subject, random, ripe: ripeColor(subject.fruit) };
  const unit = TYPES[fruit.type](fruit);
  const { part, notes } = arrange(subject, {
    ...grouping(fruit, unit),
    unit,
    inches: fruit.size_in,
    posture: postureOf(fruit, unit),
    pale: isPale(fruit.color[0]),
    leafing: 'full',
    stalkColor: stalkColorOf(fruit, unit),
    noun: 'fruit',
    random,
  });
  const whole = unit.aside ? beside(part, place(unit.aside, { scale: fruit.size_in })) : part;
  return plate(whole, unit.note ? [unit.note, ...notes] : notes);
}
