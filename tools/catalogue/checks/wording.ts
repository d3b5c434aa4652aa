import type { SpeciesRecord } from '../record';
import { causesOf, type Rule } from './rule';

const LEAST_WORDS = 120;

const BARRED: [RegExp, string][] = [
  [
    /\b((in)?edible|medicin\w*|remed(y|ies)|tast(e|es|y|ing)|delicious|flavor\w*|jell(y|ies)|jams?|syrup)\b/i,
    'the guide never suggests eating a plant or using it as medicine',
  ],
  [/\d ?(mm|cm|m|meters?)\b/, 'measure in inches and feet'],
  [/\b(grey\w*|colour\w*|centre\w*|odour\w*|fibres?)\b/i, 'use American spelling'],
];

/** Every sentence of a record that a reader sees. */
const proseOf = ({ account, similar, caution }: SpeciesRecord): string =>
  [account, similar, caution].flatMap(Object.values).join(' ');

const wordCount = (record: SpeciesRecord): number =>
  Object.values(record.account).join(' ').split(' ').length;

export function wordingFaults(record: SpeciesRecord): string[] {
  const prose = proseOf(record);
  const words = wordCount(record);
  return causesOf([
    [words < LEAST_WORDS, `the account has ${words} words and needs ${LEAST_WORDS}`],
    ...BARRED.map(([pattern, reason]): Rule => {
      const found = pattern.exec(prose);
      return [found !== null, `"${found?.[0]}": ${reason}`];
    }),
  ]);
}
