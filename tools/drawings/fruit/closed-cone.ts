import {
  clamp,
  darker,
  has,
  inked,
  lerp,
  lighter,
  lines,
  series,
  spike,
  wash,
  WEIGHT,
  type Part,
} from '../canvas';
import type { Body } from '../canvas/body';
import { dots, fanned } from '../cluster/layout';
import type { Pose } from '../cluster/unit';
import { skin, type Fruit } from './fruit';

const ACROSS = 5;
const APART = 180 / ACROSS;
/** A lopsided cone's scales are raised into knobs up to this height, on its outer side. */
const KNOBBED_TO = 0.68;

/** The faces of the scales, which meet edge to edge as diamonds. */
function facesOn(body: Body) {
  const rows = Math.min(21, Math.round((ACROSS * 2.3) / body.width));
  const heightOf = (row: number) => {
    const share = clamp(row / (rows - 1), 0, 1);
    return lerp(share, (1 - Math.cos(Math.PI * share)) / 2, 0.45);
  };
  const at = (row: number, turn: number) => body.surface(heightOf(row), clamp(turn, -90, 90));
  return series(rows - 2, (_, index) => {
    const row = index + 1;
    const count = ACROSS + (row % 2);
    return fanned(count, APART * (count - 1)).map((turn) => ({
      turn,
      center: at(row, turn),
      left: at(row, turn - APART / 2),
      top: at(row + 1, turn),
      right: at(row, turn + APART / 2),
      bottom: at(row - 1, turn),
    }));
  }).flat();
}

/** A woody cone that stays sealed on the branch. */
export function closedCone(fruit: Fruit, body: Body, pose: Pose): Part {
  const { ripe, scales } = fruit;
  const faces = facesOn(body);
  const armed = scales === 'prickle' || scales === 'hooked';
  const knobbed = faces.filter(
    ({ turn, center }) => has(fruit, 'lopsided') && turn < -APART && center.y < KNOBBED_TO,
  );
  const flat = faces.filter((face) => !knobbed.includes(face));
  const knobs = knobbed.map(({ center }) => {
    const girth = body.radiusAt(center.y);
    const knob = spike(center, lerp(-140, -70, center.y), girth * 0.36, girth * 0.42);
    return knob.map((at, index) => ({ ...at, sharp: armed || index !== 1 }));
  });
  const prickles = (armed ? flat : []).map(({ center, turn }) =>
    spike(center, turn * lerp(1.4, 0.6, center.y), 0.03, 0.014),
  );
  return [
    ...skin(body, lighter(ripe, 0.08), pose),
    wash(
      faces.map(({ left, right, bottom }) => [left, right, bottom]),
      lighter(ripe, 0.5),
      { opacity: 0.4 },
    ),
    lines(
      faces.map(({ left, top, right, bottom }) => [left, top, right, bottom, left]),
      darker(ripe, 0.55),
      { weight: WEIGHT.outline },
    ),
    dots(
      flat.map(({ center }) => center),
      darker(ripe, 0.48),
      WEIGHT.bold * 1.8,
    ),
    wash(prickles, inked(ripe)),
    wash(knobs, lighter(ripe, 0.12), { rounded: true }),
    lines(knobs, inked(ripe), { rounded: true, weight: WEIGHT.outline }),
  ];
}
