import type { FlowerTraits } from '../../catalogue/traits';
import { ACCENT, has, mix, plate, seededRandom, WOOD, type Drawing, type Subject } from '../canvas';
import { arrange, isPale } from '../cluster';
import type { Leafing } from '../cluster/greenery';
import { brush, globe } from './brush';
import { catkin } from './catkin';
import { cup } from './cup';
import { bract, daisy, open, ribbonPetals, saucer, star } from './flat-faced';
import { SEPAL, type FlowerMaker } from './flower';
import { lacecap } from './lacecap';
import { bell, funnel, tube, urn } from './tubular';
import { lipped, pea } from './two-sided';

const TYPES: Record<NonNullable<FlowerTraits['type']>, FlowerMaker> = {
  open,
  star,
  saucer,
  cup,
  bract,
  bell,
  urn,
  tube,
  funnel,
  lipped,
  pea,
  brush,
  globe,
  daisy,
  ribbon: ribbonPetals,
  catkin,
};

/** Catkins open as the leaves unfold, unless the plant keeps its leaves. */
function leafingOf({ flower, leaf }: Subject): Leafing {
  if (has(flower, 'bare-twig')) return 'bare';
  const early = flower.type === 'catkin' && flower.posture === 'hanging';
  return early && leaf.persistence[0] !== 'evergreen' ? 'young' : 'full';
}

export function drawFlower(subject: Subject): Drawing | undefined {
  const { flower } = subject;
  const { type, cluster, count, posture, eye, size_in = 1 } = flower;
  if (!type) return undefined;
  const random = seededRandom(subject.id);
  const petal = ACCENT[flower.color[0] ?? 'cream'];
  const center = eye ? ACCENT[eye] : mix(petal, WOOD.yellow, 0.7);
  const painted = { ...flower, subject, random, petal, center, size_in };
  const one = TYPES[type](painted);
  const unit = has(flower, 'lacecap') ? lacecap(painted, one) : one;
  const { part, notes } = arrange(subject, {
    unit,
    cluster,
    count,
    inches: size_in,
    posture:
      posture ??
      (unit.nods && cluster !== 'panicle' && cluster !== 'spike' ? 'hanging' : undefined),
    loose: has(flower, 'loose'),
    pale: isPale(flower.color[0]),
    leafing: leafingOf(subject),
    stalkColor: SEPAL,
    noun: 'flower',
    random,
  });
  return plate(part, has(flower, 'bare-twig') ? ['It blooms on bare twigs.', ...notes] : notes);
}
