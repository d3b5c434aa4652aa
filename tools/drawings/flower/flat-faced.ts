import {
  clamp,
  darker,
  ellipse,
  has,
  lerp,
  lighter,
  ORIGIN,
  point,
  series,
  solid,
  step,
  taper,
  WEIGHT,
  type Mark,
  type Part,
} from '../canvas';
import { around, dots, ray, sunflower } from '../cluster/layout';
import { bySize, isLarge, isSpeck, type Pose, type Unit } from '../cluster/unit';
import { petalMark, petalShade, stamens, type Flower, type FlowerMaker } from './flower';
import { lobedRing, rosette, tilted } from './rosette';

const USUAL_PETALS = 5;
/** More petals than this stand in two or more whorls. */
const ONE_WHORL = 7;

function facing(face: (pose: Pose) => Part, most = 38): Unit {
  return {
    width: 1,
    length: 0.2,
    stalk: 0.7,
    most,
    draw: (pose) => tilted(face(pose), lerp(0.62, 1, pose.facing), 0.08),
  };
}

function eye({ center }: Flower, radius: number, pose: Pose): Mark {
  return isSpeck(pose)
    ? dots([ORIGIN], darker(center, 0.12), pose.prominence * 240)
    : solid([ellipse(ORIGIN, radius, radius, 6)], center, { rounded: true, weight: WEIGHT.hair });
}

/** A center of many tiny florets or pistils. */
function button(flower: Flower, radius: number, pose: Pose): Part {
  const florets = sunflower(bySize(pose, 0, 12, 44)).map(({ heading, out }) =>
    step(ORIGIN, heading, out * radius * 0.76),
  );
  return [
    eye(flower, radius, pose),
    dots(florets, darker(flower.center, 0.35), clamp(radius * pose.prominence * 170, 7, 18)),
  ];
}

function stamenRing(flower: Flower, many: boolean, pose: Pose): Part {
  const long = has(flower, 'long-stamens');
  const count = many ? bySize(pose, 0, 7, pose.prominence > 0.5 ? 34 : 13) : bySize(pose, 0, 5, 5);
  const filaments = around(count, 20).map((heading) =>
    ray(ORIGIN, heading, (long ? 0.42 : 0.2) * flower.random.between(0.75, 1.1)),
  );
  return [
    ...stamens(filaments, darker(flower.center, 0.28), darker(flower.center, 0.28), pose),
    eye(flower, 0.085, pose),
  ];
}

export const open: FlowerMaker = (flower) => {
  const count = flower.petals ?? USUAL_PETALS;
  const whorls = Math.ceil(count / ONE_WHORL);
  return facing((pose) => [
    ...rosette(
      flower,
      {
        shape: 'round',
        count,
        whorls,
        breadth: Math.min(0.9, ((pose.prominence > 0.4 ? 4.4 : 3.7) * whorls) / count),
      },
      pose,
    ),
    ...stamenRing(flower, true, pose),
  ]);
};

export const star: FlowerMaker = (flower) => {
  const count = flower.petals ?? USUAL_PETALS;
  const whorls = Math.min(3, Math.ceil(count / ONE_WHORL));
  return facing((pose) => [
    ...rosette(
      flower,
      {
        shape: 'pointed',
        count,
        whorls,
        breadth: whorls > 1 ? 0.24 : flower.size_in > 0.6 ? 0.44 : 0.52,
      },
      pose,
    ),
    ...stamenRing(flower, false, pose),
  ]);
};

/** Large petals: in threes around a knob of pistils, or else in one ring around a boss of stamens. */
export const saucer: FlowerMaker = (flower) => {
  const count = flower.petals ?? 6;
  const inThrees = count > USUAL_PETALS;
  return {
    ...facing(
      (pose) => [
        ...rosette(
          flower,
          {
            shape: inThrees ? 'spoon' : 'round',
            count,
            whorls: inThrees ? Math.min(3, Math.floor(count / 3)) : 1,
            breadth: inThrees ? 0.7 : 0.95,
          },
          pose,
        ),
        ...stamenRing(flower, true, pose),
        ...(inThrees ? button(flower, 0.12, pose) : []),
      ],
      4,
    ),
    stalk: 0.2,
  };
};

export const bract: FlowerMaker = (flower) => {
  const count = flower.petals ?? 4;
  return {
    ...facing(
      (pose) => [
        ...rosette(
          flower,
          {
            shape: flower.petals === 4 ? 'notched' : 'spoon',
            count,
            breadth: count > 4 ? 0.66 : 0.8,
          },
          pose,
        ),
        ...button(flower, 0.11, pose),
      ],
      4,
    ),
    stalk: 0.2,
  };
};

export const daisy: FlowerMaker = (flower) => {
  const count = flower.petals ?? 13;
  return facing(
    (pose) => [
      ...rosette(flower, { shape: 'strap', count, breadth: Math.min(0.4, 3.6 / count) }, pose),
      ...button(flower, 0.2, pose),
    ],
    24,
  );
};

export const ribbonPetals: FlowerMaker = (flower) => {
  const { random, petals = 4, petal } = flower;
  return facing((pose) => {
    const ribbons = around(petals, random.jitter(45)).map((heading) =>
      taper(
        series(isLarge(pose) ? 5 : 3, (share) =>
          step(ORIGIN, heading + random.jitter(20), share * 0.68),
        ),
        0.13,
        0.07,
      ),
    );
    return [petalMark(ribbons, petal, pose), eye(flower, 0.09, pose)];
  }, 22);
};

/** A shallow bowl of joined petals, with its stamens lying against the wall. */
export const bowl: FlowerMaker = (flower) => {
  const { petals = USUAL_PETALS, petal, center, random } = flower;
  return facing((pose) => {
    const turn = random.jitter(36);
    const spokes = around(bySize(pose, 0, petals, petals * 2), turn).map((heading) =>
      ray(ORIGIN, heading, 0.29),
    );
    return [
      petalMark([lobedRing(petals, 0.41, turn, true)], petal, pose),
      petalShade(isSpeck(pose) ? [] : [ellipse(point(0, -0.03), 0.3, 0.3, 5)], petal),
      ...stamens(spokes, lighter(petal, 0.7), darker(center, 0.25), pose),
      eye(flower, 0.08, pose),
    ];
  });
};
