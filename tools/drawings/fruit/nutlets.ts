import { ACCENT, has, mix, ORIGIN, placing, point, symmetric } from '../canvas';
import { paintStalks, paintUnits } from '../cluster/paint-cluster';
import { umbel } from '../cluster/radiating';
import { moved } from '../cluster/skeleton';
import { bodyOf, skin, stalkOf, type Fruit, type FruitMaker, type FruitUnit } from './fruit';
import { membrane, veining } from './samara';
import { trimmings } from './trimmings';

/** In lengths of one nutlet. */
const STRAP_LENGTH = 8;
const STRAP = mix(ACCENT['yellow-green'], ACCENT.tan, 0.5);

/** A bunch on one long stalk, which springs from the middle of a strap-shaped bract. */
function fromStrap({ count = 5, random }: Fruit, unit: FruitUnit): FruitUnit {
  const onStrap = placing({ heading: -38, scale: STRAP_LENGTH });
  const strap = symmetric([
    point(0, 0, true),
    point(0.1, 0.15),
    point(0.13, 0.8),
    point(0, 1.04),
  ]).map(onStrap);
  const fork = point(-1.2, STRAP_LENGTH * 0.75);
  const bunch = moved(umbel({ unit, count: Math.min(count, 7), spacing: 1.3, random }, 8), fork);
  const skeleton = { ...bunch, axes: [[ORIGIN, onStrap(point(0, 0.45)), fork]] };
  return {
    width: 3,
    length: STRAP_LENGTH,
    stalk: 0.5,
    grouped: true,
    draw: () => [
      membrane([strap], STRAP),
      veining([[ORIGIN, onStrap(point(0, 0.95))]], STRAP),
      ...paintStalks(skeleton, unit, STRAP, 0.15),
      ...paintUnits(
        skeleton,
        { ...unit, draw: (pose) => unit.draw({ ...pose, heading: pose.heading + 180 }) },
        0.15,
      ),
    ],
  };
}

/** Any tiny dry fruit. */
export const nutlets: FruitMaker = (fruit) => {
  const body = bodyOf(
    fruit,
    has(fruit, 'stalked') ? {} : { ratio: 1.5, widestAt: 0.45, pointed: 0.25 },
  );
  const unit: FruitUnit = {
    width: body.width,
    stalk: stalkOf(fruit),
    stands: true,
    plain: fruit.details.length === 0,
    draw: (pose) => [
      ...skin(body, fruit.ripe, pose),
      ...trimmings({ fruit, body, color: fruit.ripe, pose }, ['bracts']),
    ],
  };
  return has(fruit, 'bracts') ? { ...fromStrap(fruit, unit), plain: true } : unit;
};
