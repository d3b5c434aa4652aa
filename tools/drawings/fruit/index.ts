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
import { cone, conelet, seedCone, spindle } from './cone';
import { fluffyCatkin, plume, tuft } from './downy';
import type { Fruit, FruitMaker, FruitUnit } from './fruit';
import { globeCone } from './globe-cone';
import { bur, husk, leafyHusk } from './nut';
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

const GREEN_STALK = mix(WOOD.green, WOOD.tan, 0.55);

function postureOf({ posture, cluster, size_in }: Fruit, unit: FruitUnit): Fruit['posture'] {
  if (unit.grouped) return 'hanging';
  const heavy = cluster === 'head' && size_in >= 1;
  return posture ?? (!unit.stands && (heavy || LIMP.includes(cluster)) ? 'hanging' : undefined);
}

/** Lone pods are shown as a pair, and crowds of small cones are spread along the twig. */
function grouping({ cluster, count, type, size_in }: Fruit): { cluster: Cluster; count?: number } {
  if (cluster !== 'single') return { cluster, count };
  if (type === 'cone' && count && size_in <= 1) return { cluster: 'axil', count: 1 };
  return { cluster, count: count ?? (type === 'pod' ? 2 : undefined) };
}

function stalkColorOf({ stalk_color, subject, ripe }: Fruit, unit: FruitUnit): string {
  if (stalk_color) return ACCENT[stalk_color];
  if (unit.woody) return twigColor(subject);
  return unit.stands ? mix(WOOD.tan, darker(ripe, 0.3), 0.4) : GREEN_STALK;
}

/** Cones are woody, so even their purples are dull. Black is lifted enough to show an outline. */
function ripeColor({ type, color: [ripe] }: FruitTraits): string {
  if (type === 'cone') return mix(ACCENT[ripe], WOOD.brown, 0.28);
  return ripe === 'black' ? lighter(ACCENT.black, 0.06) : ACCENT[ripe];
}

export function drawFruit(subject: Subject): Drawing {
  const random = seededRandom(subject.id);
  const fruit = { ...subject.fruit, subject, random, ripe: ripeColor(subject.fruit) };
  const unit = TYPES[fruit.type](fruit);
  const { part, notes } = arrange(subject, {
    ...grouping(fruit),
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
