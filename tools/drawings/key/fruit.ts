import type { Color } from '../../catalogue/traits';
import {
  ACCENT,
  ORIGIN,
  place,
  point,
  stem,
  step,
  WOOD,
  type Part,
  type Placement,
} from '../canvas';
import { open } from '../flower/flat-faced';
import { acorn } from '../fruit/acorn';
import { ball } from '../fruit/ball';
import { berry } from '../fruit/berry';
import { follicles } from '../fruit/capsule';
import { cone } from '../fruit/cone';
import { tuft } from '../fruit/downy';
import type { FruitMaker } from '../fruit/fruit';
import { bur, husk } from '../fruit/nut';
import { pod } from '../fruit/pod';
import { pairedSamara } from '../fruit/samara';
import { typical, type Icons, type Sketch } from './typical';

const CLOSE_UP = { facing: 1, prominence: 0.6, index: 0 };
const STALK = { length: 0.14, width: 0.05 };

/** One fruit on a stub of stalk. */
function oneFruit(
  maker: FruitMaker,
  sketch: Sketch<'fruit'>,
  { heading = 165, ...placement }: Placement = {},
): Part {
  const subject = typical({ fruit: sketch });
  const { fruit, random } = subject;
  const unit = maker({ ...fruit, subject, random, ripe: ACCENT[fruit.color[0]] });
  const stalk = stem(
    [point(0, -STALK.length), point(0, STALK.length)],
    STALK.width,
    STALK.width,
    WOOD.brown,
  );
  return place([...stalk, ...unit.draw({ ...CLOSE_UP, heading })], { heading, ...placement });
}

/** Three berries, of which the hindmost may show a second color. */
function berries(main: Color, second = main): Part {
  const hanging: [Color, heading: number, reach: number][] = [
    [main, 180, 1.35],
    [main, 212, 0.6],
    [second, 148, 0.6],
  ];
  return hanging.flatMap(([color, heading, reach]) => {
    const at = step(ORIGIN, heading, reach);
    return [
      ...stem([ORIGIN, at], STALK.width, STALK.width, WOOD.brown),
      ...oneFruit(berry, { color }, { at, heading }),
    ];
  });
}

export const fruit: Icons<'fruit'> = () => ({
  cone: oneFruit(cone, { type: 'cone', size_in: 2, ratio: 1.4, scales: 'thick' }),
  acorn: oneFruit(acorn, { type: 'acorn', ratio: 1.3, cup: 0.35 }),
  nut: [
    ...oneFruit(
      bur,
      { type: 'bur', color: 'green', size_in: 2.3, details: 'spiny' },
      { at: point(0.65, 0.55) },
    ),
    ...oneFruit(husk, { type: 'husk', parts: 4, details: 'ribbed' }),
  ],
  winged: oneFruit(
    pairedSamara,
    { type: 'paired-samara', color: 'tan', wing_angle: 70 },
    { heading: 180 },
  ),
  pod: oneFruit(pod, { type: 'pod', size_in: 3, ratio: 4.5 }, { heading: 138 }),
  fleshy: berries('red', 'blue'),
  dry: [
    ...oneFruit(
      ball,
      { type: 'ball', color: 'tan' },
      { at: point(0.1, 0.05), heading: 62, scale: 0.62 },
    ),
    ...oneFruit(tuft, { type: 'tuft', color: 'white' }, { at: point(0, 0.55), heading: 8 }),
    ...oneFruit(
      follicles,
      { type: 'follicles', color: 'red-brown', parts: 3 },
      { at: point(-0.2, 0), heading: -28, scale: 0.85 },
    ),
  ],
});

export const fruitColor: Icons<'fruit_color'> = () => ({
  red: berries('red', 'pink'),
  yellow: berries('yellow', 'orange'),
  dark: berries('blue', 'black'),
  white: berries('white', 'gray'),
  green: berries('green'),
  brown: berries('brown'),
});

/** A flower in each color, the first in front. */
const blossoms = (...colors: Color[]): Part =>
  colors
    .map((color, index) => {
      const subject = typical();
      const unit = open({
        ...subject.flower,
        subject,
        random: subject.random,
        size_in: 1,
        petal: ACCENT[color],
        center: ACCENT.yellow,
      });
      return place(unit.draw({ ...CLOSE_UP, heading: 0 }), {
        at: step(ORIGIN, 135, index * 0.66),
        scale: 1 - index * 0.2,
      });
    })
    .reverse()
    .flat();

export const flowerColor: Icons<'flower_color'> = () => ({
  white: blossoms('white'),
  yellow: blossoms('yellow'),
  red: blossoms('red', 'orange'),
  pink: blossoms('pink'),
  purple: blossoms('purple', 'blue'),
  green: blossoms('green', 'brown'),
});
