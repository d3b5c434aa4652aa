import { inked, ORIGIN, point, step, WEIGHT } from '../canvas';
import { around, dots, sunflower } from '../cluster/layout';
import { paintStalks, paintUnits } from '../cluster/paint-cluster';
import { stalkTo } from '../cluster/skeleton';
import type { Unit } from '../cluster/unit';
import { SEPAL, type Flower } from './flower';

const FERTILE = 110;
const FERTILE_WEIGHT = 46;
/** The cluster is seen from a little above, so its circle is flattened by this much. */
const FORESHORTENING = 0.6;
const MOST_STERILE = 12;
/** Low enough that the sterile flowers are drawn without stamens. */
const PROMINENCE = 0.11;

/** A flat cluster of tiny fertile flowers, inside a ring of showy sterile ones. */
export function lacecap({ count = 10, petal, center, random }: Flower, sterile: Unit): Unit {
  const [radius, height] = [1.95, 2.1];
  const onTop = (heading: number, out: number) => {
    const { x, y } = step(ORIGIN, heading, out * radius);
    return point(x, height + y * FORESHORTENING);
  };
  const seats = around(Math.min(count, MOST_STERILE), 15).map((heading) => {
    const at = onTop(heading, random.between(0.96, 1.06));
    return { at, heading: at.x * 20 + random.jitter(15), depth: 0.85 - (at.y - height) * 0.1 };
  });
  const ring = { axes: [], stalks: seats.map((seat) => stalkTo(ORIGIN, seat)), seats };
  const fertile = sunflower(FERTILE).map(({ heading, out }) => onTop(heading, out * 0.72));
  return {
    width: 2 * radius + sterile.width,
    length: height + radius,
    stalk: 0.3,
    grouped: true,
    plain: true,
    draw: () => [
      ...paintStalks(ring, sterile, SEPAL, PROMINENCE),
      dots(fertile, inked(petal), FERTILE_WEIGHT + 2 * WEIGHT.fine),
      dots(fertile, petal, FERTILE_WEIGHT),
      dots(fertile, center, FERTILE_WEIGHT / 2),
      ...paintUnits(ring, sterile, PROMINENCE),
    ],
  };
}
