// React Native breaks a word that is wider than its box, and cannot measure text before it lays it
// out. Layouts use this estimate, which errs on the wide side, to make room instead.
import { memoize, sumBy } from 'es-toolkit';

const LETTER_WIDTHS: [RegExp, number][] = [
  [/[ijl.,;:'’()]/, 0.32],
  [/[ftI]/, 0.38],
  [/[crsz]/, 0.47],
  [/[mwMW]/, 0.88],
  [/[A-Z]/, 0.7],
];
const ORDINARY_LETTER = 0.555;

const letterWidth = memoize(
  (letter: string) => LETTER_WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? ORDINARY_LETTER,
);

const widthOf = (word: string): number => sumBy([...word], letterWidth);

/** The width in ems of the widest word in the texts. A line may end at a hyphen. */
export const widestWord = (...texts: string[]): number =>
  Math.max(0, ...texts.flatMap((text) => text.split(/[\s-]/)).map(widthOf));

/** What a box that may hold any species' name must have room for. */
export const WIDEST_NAME = widestWord('Krascheninnikovia');
