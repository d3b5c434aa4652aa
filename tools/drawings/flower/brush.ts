import {
  ACCENT,
  between,
  bowKnots,
  darker,
  has,
  lens,
  lines,
  mix,
  ORIGIN,
  place,
  point,
  step,
  WEIGHT,
} from '../canvas';
import { dots, fanned, overBall, ray } from '../cluster/layout';
import { bySize } from '../cluster/unit';
import { calyx, petalMark, SEPAL, stamens, type Flower, type FlowerMaker } from './flower';
import { paintBody, roundBody } from '../canvas/body';

const antherOf = ({ eye, center, petal }: Flower) =>
  eye ? center : darker(mix(petal, ACCENT.yellow, 0.25), 0.12);

/** A narrow cup of green bracts, holding a tuft of tiny tubular florets. */
const raylessHead: FlowerMaker = ({ petal, random }) => ({
  width: 0.55,
  stalk: 0.3,
  most: 24,
  draw(pose) {
    const hub = point(0, 0.25);
    const tips = fanned(bySize(pose, 3, 5, 9), 52).map((heading) =>
      step(hub, heading, random.between(0.66, 0.76)),
    );
    return [
      lines(
        tips.map((tip) => [tip, between(hub, tip, 1.15)]),
        darker(petal, 0.3),
        { weight: WEIGHT.outline },
      ),
      petalMark(
        tips.map((tip) => lens(hub, tip, bySize(pose, 0.24, 0.15, 0.09), 0.9)),
        petal,
        pose,
      ),
      calyx(0.3, 0.55),
    ];
  },
});

/** A spray of stamens from one small cup. */
const stamenTuft: FlowerMaker = (flower) => ({
  width: 1,
  length: 0.8,
  stalk: 0.15,
  most: 8,
  draw(pose) {
    const { petal, random } = flower;
    const hub = point(0, 0.1);
    const filaments = fanned(bySize(pose, 7, 17, pose.prominence > 0.5 ? 48 : 24), 150).map(
      (heading, index) =>
        bowKnots(
          hub,
          step(hub, heading, random.between(0.55, 0.68) * (index % 3 === 1 ? 0.72 : 1)),
          heading / 700,
        ),
    );
    return [
      lines(filaments, darker(petal, 0.45), { rounded: true, weight: WEIGHT.bold * 1.5 }),
      lines(filaments, petal, { rounded: true, weight: WEIGHT.bold * 0.9 }),
      dots(
        filaments.flatMap((filament) => filament.slice(-1)),
        antherOf(flower),
        WEIGHT.bold * 2.2,
      ),
      { ...calyx(0.2, 0.17), fill: mix(SEPAL, darker(petal, 0.2), 0.7) },
    ];
  },
});

/** A ball, or a longer brush, of stamens. */
const puff =
  (ratio: number): FlowerMaker =>
  (flower) => {
    const { petal, random } = flower;
    const core = has(flower, 'long-stamens') ? 0.62 : 0.8;
    return {
      width: 1 / ratio,
      stalk: ratio > 1 ? 0.1 : 0.8,
      most: 7,
      draw(pose) {
        const filaments = overBall(bySize(pose, 14, 34, pose.prominence > 0.5 ? 150 : 70)).map(
          ({ heading, out }) =>
            ray(
              step(ORIGIN, heading, out * 0.28),
              heading + random.jitter(8),
              out * random.between(0.19, 0.25),
            ).map(({ x, y }) => point(x / ratio, y + core / 2)),
        );
        const ball = place(paintBody(roundBody({ ratio }), petal, pose.heading, 8), {
          scale: core,
        });
        return [
          ...ball.map((mark) => ({
            ...mark,
            stroke: mark.stroke && darker(petal, 0.25),
            opacity: mark.opacity && 0.1,
          })),
          ...stamens(filaments, darker(petal, 0.3), antherOf(flower), pose),
        ];
      },
    };
  };

export const globe = puff(1);

export const brush: FlowerMaker = (flower) => {
  const { subject, cluster, posture } = flower;
  const goesToSeed = ['tuft', 'nutlets'].includes(subject.fruit.type);
  if (goesToSeed && !has(flower, 'long-stamens')) return raylessHead(flower);
  return cluster === 'single' && posture === 'erect' ? puff(1.45)(flower) : stamenTuft(flower);
};
