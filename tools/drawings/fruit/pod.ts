import {
  along,
  bowKnots,
  clamp,
  darker,
  ellipse,
  has,
  inked,
  lerp,
  lighter,
  lines,
  modeled,
  ORIGIN,
  placing,
  point,
  radians,
  ribbon,
  series,
  sideOf,
  solid,
  step,
  wash,
  WEIGHT,
  type Part,
  type Path,
} from '../canvas';
import { dots, DOWN } from '../cluster/layout';
import { bySize, isSpeck, type Pose } from '../cluster/unit';
import { bloomed } from './berry';
import type { Fruit, FruitMaker } from './fruit';
import { edgeOf, hairsAt, looseSeed } from './trimmings';

const USUAL_RATIO = 6;
/** Degrees through which a pod turns from end to end. */
const BEND = { straight: 14, curved: 62, coiled: 340 };
/** A plump pod that is twisted is wound as tightly as a screw, with this many turns. */
const SCREW_TURNS = 11;

function spineOf(fruit: Fruit, { heading }: Pose): Path {
  const shape = has(fruit, 'coiled') ? 'coiled' : has(fruit, 'curved') ? 'curved' : 'straight';
  const bend =
    BEND[shape] * fruit.random.between(0.8, 1.15) * (shape === 'coiled' && heading < DOWN ? -1 : 1);
  let at = ORIGIN;
  const onward = series(24, (share) => {
    at = step(at, bend * (shape === 'coiled' ? share ** 1.4 : share - 0.4), 1 / 24);
    return at;
  });
  return [ORIGIN, ...onward];
}

function drawPod(fruit: Fruit, width: number, pose: Pose): Part {
  const color = darker(bloomed(fruit, fruit.ripe), (pose.index % 2) * 0.1);
  const [plump, twisted] = [has(fruit, 'plump'), has(fruit, 'twisted')];
  const screw = plump && twisted;
  const seeds = screw
    ? SCREW_TURNS
    : clamp(Math.round((has(fruit, 'beaded') ? 0.65 : 1.1) / width - 0.6), 1, 9);
  const pinch = screw ? 0.3 : has(fruit, 'beaded') ? (plump ? 0.55 : 0.38) : 0;
  const [start, end] = [0.06, has(fruit, 'beaked') ? 0.86 : 0.95];
  const nose = Math.min(0.45, width * 0.7 + 0.03);

  function widthAt(share: number): number {
    const toEnd = clamp(Math.min(share, end + 0.05 - share) / nose, 0, 1);
    const waist = Math.cos((Math.PI * seeds * (share - start)) / (end - start)) ** 4;
    const turned =
      twisted && !plump
        ? lerp(0.3, 1, Math.abs(Math.cos(Math.PI * (share * 2.5 - 0.35))) ** 0.5)
        : 1;
    return (
      width * Math.max(0.07, Math.sin((toEnd * Math.PI) / 2) ** 0.8 * (1 - pinch * waist) * turned)
    );
  }

  const stationAt = along(spineOf(fruit, pose));
  const knots = pinch || twisted ? bySize(pose, 12, 30, 46) : bySize(pose, 6, 12, 24);
  /** A strip along the pod, of a share of its width, set off to one side. */
  const strip = (breadth: number, offset: number) =>
    ribbon(
      series(knots, (share) => {
        const { at, heading } = stationAt(share);
        return step(at, heading + 90, offset * widthAt(share));
      }),
      (share) => widthAt(share) * breadth,
    );
  const outline = strip(1, 0);
  if (isSpeck(pose)) return [solid([outline], color, { rounded: true, weight: WEIGHT.fine })];

  const shadeSide = Math.cos(radians(pose.heading - 45)) > 0 ? 1 : -1;
  const shares = series(seeds, (_, index) => lerp(start, end, (index + (screw ? 1 : 0.5)) / seeds));
  const swellings = shares.map((share) =>
    ellipse(ORIGIN, widthAt(share) * 0.3, Math.min(width * 0.4, 0.4 / seeds), 6).map(
      placing(stationAt(share)),
    ),
  );
  const grooves = shares.map((share) =>
    bowKnots(point(-width * 0.4, -0.012), point(width * 0.4, 0.012), 0.2).map(
      placing(stationAt(share)),
    ),
  );
  const undersides = series(twisted && !plump ? 1 : 0, () => {
    const [from, to] = [Math.round(knots * 0.33), Math.round(knots * 0.74)];
    return [...outline.slice(from, to), ...outline.slice(-to, -from)];
  });
  const bristly = has(fruit, 'spiny');
  const hairs = edgeOf(outline, bristly || has(fruit, 'hairy') ? bySize(pose, 0, 16, 44) : 0);
  const glands = series(has(fruit, 'warty') ? 7 : 0, (share, index) =>
    step(stationAt(lerp(0.25, 0.7, share)).at, 90, sideOf(index) * width * 0.2),
  );
  return [
    solid([outline], color, { fill: modeled(color, 0.16) }),
    wash(undersides, darker(color, 0.6), { opacity: 0.4 }),
    wash([strip(0.3, shadeSide * 0.35)], darker(color, 0.7), { opacity: plump ? 0.3 : 0.18 }),
    plump
      ? wash([strip(0.16, -shadeSide * 0.2)], lighter(color, 0.55), { opacity: 0.5 })
      : wash(swellings, lighter(color, 0.25), {
          rounded: true,
          stroke: darker(color, 0.35),
          weight: WEIGHT.fine,
          opacity: 0.55,
        }),
    lines(screw ? grooves : [], inked(color), { rounded: true, weight: WEIGHT.outline }),
    {
      ...hairsAt(hairs, bristly ? 0.045 : 0.02, darker(color, 0.3), fruit.random),
      weight: bristly ? WEIGHT.outline : WEIGHT.fine,
    },
    dots(glands, darker(color, 0.5), WEIGHT.bold * 1.5),
  ];
}

export const pod: FruitMaker = (fruit) => {
  const width = 1 / (fruit.ratio ?? USUAL_RATIO);
  return {
    width: has(fruit, 'coiled') ? 0.35 : width,
    length: has(fruit, 'coiled') ? 0.45 : 1,
    nods:
      fruit.posture === 'hanging' && (fruit.cluster === 'raceme' || fruit.cluster === 'panicle'),
    stalk: has(fruit, 'stalked') ? 0.3 : 0.1,
    most: fruit.size_in < 0.5 ? 22 : fruit.cluster === 'axil' ? 6 : 5,
    ...looseSeed(fruit, width * 0.85),
    draw: (pose) => drawPod(fruit, width, pose),
  };
};
