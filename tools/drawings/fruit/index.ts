import type { FruitTraits } from '../../catalogue/traits';
import {
  ACCENT,
  darker,
  mix,
  place,
  plate,
  seededRandom,
  twigColor,
  WOOD,
  type Drawing,
  type Subject,
} from '../canvas';
import { arrange, type Cluster } from '../cluster';
import { isCactus } from '../cluster/greenery';
import { beside } from '../leaf/beside';
import { acorn } from './acorn';
import { aggregate, ball } from './ball';
import { berry, berryCone } from './berry';
import { capsule, follicles, nutlets } from './capsule';
import { cone, conelet, seedCone, spindle } from './cone';
import { fluffyCatkin, plume, tuft } from './downy';
import type { Fruit, FruitMaker, FruitUnit } from './fruit';
import { globeCone } from './globe-cone';
import { bur, husk, leafyHusk } from './nut';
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
/** In inches. Lone fruits smaller than this are shown a few to a twig. */
const SMALL = 0.62;
const GREEN_STALK = mix(WOOD.green, WOOD.tan, 0.55);

function hangs({ posture, cluster, subject }: Fruit, unit: FruitUnit): boolean {
  if (isCactus(subject)) return false;
  if (unit.grouped) return true;
  if (posture) return posture === 'hanging';
  return !unit.stands && LIMP.includes(cluster);
}

function grouping(fruit: Fruit, unit: FruitUnit): { cluster: Cluster; count?: number } {
  const { cluster, count, size_in, type } = fruit;
  if (unit.grouped) return { cluster: 'single', count: 1 };
  if (cluster !== 'single' || count) return { cluster, count };
  if (size_in < SMALL) return { cluster: 'axil', count: 1 };
  return { cluster, count: type === 'pod' ? 2 : 1 };
}

function stalkColorOf({ stalk_color, subject, ripe }: Fruit, unit: FruitUnit): string {
  if (stalk_color) return ACCENT[stalk_color];
  if (unit.woody) return twigColor(subject);
  return unit.stands ? mix(WOOD.tan, darker(ripe, 0.3), 0.4) : GREEN_STALK;
}

export function drawFruit(subject: Subject): Drawing {
  const random = seededRandom(subject.id);
  const fruit = { ...subject.fruit, subject, random, ripe: ACCENT[subject.fruit.color[0]] };
  const unit = TYPES[fruit.type](fruit);
  const { part, notes } = arrange(subject, {
    ...grouping(fruit, unit),
    unit,
    inches: fruit.size_in,
    hanging: hangs(fruit, unit),
    leafing: 'full',
    stalkColor: stalkColorOf(fruit, unit),
    noun: 'fruit',
    random,
  });
  const whole = unit.aside ? beside(part, place(unit.aside, { scale: fruit.size_in })) : part;
  return plate(whole, unit.note ? [unit.note, ...notes] : notes);
}
