import { ellipse, point, symmetric, type Path } from '../../canvas';

/** Something of known size to stand beside a plant. Its outlines are 100 units tall. */
export interface Figure {
  outlines: Path[];
  feet: number;
  /** The room that it needs beside the plant, as a share of its height. */
  clearance: number;
  note: string;
}

export const FIGURE_UNITS = 100;

/** Reads "x,y x,y …". Points on the ground stay sharp. */
const outline = (...rows: string[]): Path =>
  rows
    .join(' ')
    .split(' ')
    .map((pair) => {
      const [x = 0, y = 0] = pair.split(',').map(Number);
      return point(x, y, y === 0);
    });

const PERSON: Figure = {
  outlines: [
    symmetric(
      outline(
        '0,50 2,36 2.6,8 2,0 9.5,0 6.4,4 8,26 9.2,48 7.4,62 8.6,74 10,60',
        '10.2,44 13.4,44 13.6,62 12.4,82 3,84.5 2.4,89',
      ),
    ),
    ellipse(point(0, 93.4), 5, 6.8, 8),
  ],
  feet: 6,
  clearance: 0.2,
  note: 'The figure is 6 ft tall.',
};

const BOOT: Figure = {
  outlines: [
    outline(
      '30,0 8,0 8,5 0,4 -6,0 -44,0 -46,14 -32,20 -10,28 -5,48 -9,97',
      '-9,100 12,98 32,100 33,97 32,70 26,36 32,18',
    ),
  ],
  feet: 1,
  clearance: 0.65,
  note: 'The boot is 1 ft tall.',
};

const HAND: Figure = {
  outlines: [
    outline(
      '-14,0 -14,10 -22,28 -24,50 -33,76 -26,80 -16,52 -15,54 -19,94 -10,95 -6,56 -4,56 -3,102',
      '6,102 5,56 7,55 14,95 23,93 16,52 18,36 31,56 39,51 27,24 14,10 14,0',
    ),
  ],
  feet: 7 / 12,
  clearance: 0.55,
  note: 'The hand is 7 in long.',
};

/** Beside a person, a plant below this height would be too small to see. */
const CHEST_HIGH_FT = 4.2;
const KNEE_HIGH_FT = 1.5;

export function figureFor(plantFeet: number): Figure {
  if (plantFeet >= CHEST_HIGH_FT) return PERSON;
  return plantFeet >= KNEE_HIGH_FT ? BOOT : HAND;
}
