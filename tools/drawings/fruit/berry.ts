import {
  ACCENT,
  bowKnots,
  curve,
  darker,
  ellipse,
  FOLIAGE,
  has,
  lerp,
  lighter,
  mix,
  ORIGIN,
  place,
  placing,
  point,
  ribbon,
  solid,
  step,
  wash,
  WEIGHT,
  type Part,
} from '../canvas';
import { glintOn, outlineOf, roundBody, type Body } from '../canvas/body';

import { dots } from '../cluster/layout';
import { isLarge, type Pose } from '../cluster/unit';
import {
  bodyOf,
  isDark,
  misshapen,
  skin,
  stalkOf,
  unripeColor,
  type Fruit,
  type FruitMaker,
  type FruitUnit,
} from './fruit';
import { seedAt, trimmings } from './trimmings';

const WAX = '#b4c4de';
/** One fruit in this many is drawn unripe. */
const UNRIPE_EVERY = 5;
/** In lengths of the fruit. */
const SEEDLING_LENGTH = 7;

/** A color as it looks under any waxy bloom. */
export const bloomed = (fruit: Fruit, color: string): string =>
  has(fruit, 'bloom') ? mix(color, WAX, isDark(fruit) ? 0.24 : 0.12) : color;

function sheen(fruit: Fruit, body: Body, color: string, pose: Pose): Part {
  if (has(fruit, 'hairy') || has(fruit, 'warty')) return [];
  const toLight = step(ORIGIN, -45 - pose.heading, 0.11);
  const patch = outlineOf(body, 8).map(
    placing({ at: point(toLight.x * body.width, 0.2 + toLight.y), scale: 0.6 }),
  );
  const glow = wash([patch], lighter(color, 0.6), { rounded: true, opacity: 0.14 });
  return [...(isLarge(pose) ? [glow] : []), glintOn(body, color, pose.heading)];
}

/** A fleshy cup, open at the end around one seed. */
function aril(fruit: Fruit, seedColor: string): FruitUnit {
  const body = roundBody({ fullness: 2.4 });
  const mouth = point(0, 0.76);
  return {
    width: 1,
    stalk: 0.2,
    draw: (pose) => [
      ...skin(body, fruit.ripe, pose),
      glintOn(body, fruit.ripe, pose.heading),
      solid([ellipse(mouth, 0.3, 0.21, 8)], darker(fruit.ripe, 0.55), { rounded: true }),
      ...seedAt(mouth, 0.36, seedColor, pose.heading),
    ],
  };
}

/** Fruits that grow one from another, hanging from either side of a stem. */
function chains(link: FruitUnit): FruitUnit {
  const chain = (headings: number[], pose: Pose) => {
    let at = ORIGIN;
    return headings.flatMap((heading) => {
      const drawn = place(link.draw({ ...pose, heading }), { at, heading });
      at = step(at, heading, 0.94);
      return drawn;
    });
  };
  return {
    width: 3.2,
    stalk: 0,
    grouped: true,
    draw: (pose) => [...chain([-80, -140, -172], pose), ...chain([65, 130, 168, 180], pose)],
  };
}

/** A fruit that sprouts on the branch into a long spear, thickest near its root end. */
function sprouting(fruit: Fruit, unit: FruitUnit): FruitUnit {
  const [neck, tip] = [point(0, 0.85), point(0, SEEDLING_LENGTH)];
  const spear = ribbon(curve(bowKnots(neck, tip, 0.03), 12), (share) =>
    Math.min(lerp(0.24, 0.62, share ** 2), lerp(3, 0.03, share)),
  );
  const colors = [FOLIAGE.light, FOLIAGE.green, FOLIAGE.green, FOLIAGE.green, fruit.ripe];
  return {
    ...unit,
    length: SEEDLING_LENGTH,
    stalk: 0.7,
    most: 2,
    paired: true,
    note: 'A long seedling grows from each fruit.',
    draw: (pose) => [
      solid([spear], FOLIAGE.green, { rounded: true, fill: { colors, axis: [neck, tip] } }),
      ...unit.draw(pose),
    ],
  };
}

export const berry: FruitMaker = (fruit) => {
  if (has(fruit, 'cupped') && fruit.seed_color) return aril(fruit, ACCENT[fruit.seed_color]);
  const body = bodyOf(fruit, { fullness: fruit.size_in > 1.5 ? 2.25 : 2 });
  const unripe = (fruit.count ?? 0) > 3 ? unripeColor(fruit) : undefined;
  const unit: FruitUnit = {
    width: body.width,
    stalk: stalkOf(fruit),
    plain: fruit.details.every((detail) => detail === 'bloom' || detail === 'stalked'),
    note: unripe && 'Not all are ripe.',
    draw(pose) {
      const color = bloomed(fruit, (pose.index % UNRIPE_EVERY === 2 && unripe) || fruit.ripe);
      return misshapen(fruit, [
        ...skin(body, color, pose),
        ...sheen(fruit, body, color, pose),
        ...trimmings({ fruit, body, color, pose }),
      ]);
    },
  };
  if (has(fruit, 'sprouting')) return sprouting(fruit, unit);
  return has(fruit, 'beaded') ? chains(unit) : unit;
};

/** A juniper's cone, whose fused scales leave only their points showing. */
export const berryCone: FruitMaker = (fruit) => {
  const flesh = berry(fruit);
  const body = bodyOf(fruit);
  const points = [body.surface(0.88, 0), body.surface(0.68, -42), body.surface(0.66, 40)];
  return {
    ...flesh,
    stalk: 0.12,
    woody: true,
    draw: (pose) => [...flesh.draw(pose), dots(points, darker(fruit.ripe, 0.45), WEIGHT.bold)],
  };
};
