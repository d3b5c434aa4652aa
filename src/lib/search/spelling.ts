import type { Named } from '../species';
import { foldText } from '../text';

const HYPHENS = /[-\u2010-\u2015\u2212]/g;
const SILENT_MARKS = /[.'`\u00ad\u200b]/g;

/** A name or a query, in each form that it is compared in. */
export interface Spelling {
  /** Hyphens read as spaces: "bigcone douglas fir". */
  spaced: string;
  /** Hyphens dropped: "bigcone douglasfir". */
  closed: string;
  /** Run together from each word on: "bigconedouglasfir", "douglasfir", "fir". */
  tails: string[];
}

export function spell(text: string): Spelling {
  const folded = foldText(text).replace(SILENT_MARKS, '');
  const words = folded.replace(HYPHENS, ' ').split(' ').filter(Boolean);
  return {
    spaced: words.join(' '),
    closed: folded.replace(HYPHENS, ''),
    tails: words.map((_, index) => words.slice(index).join('')),
  };
}

/**
 * Whether a name holds the query. Spaces may differ ("red cedar", "whiteoak") only from the start
 * of a word: otherwise "ash" would find Gaultheria shallon.
 */
export function holds(name: Spelling, query: Spelling): boolean {
  const runTogether = query.tails[0] ?? '';
  return (
    name.spaced.includes(query.spaced) ||
    name.closed.includes(query.closed) ||
    name.tails.some((tail) => tail.startsWith(runTogether))
  );
}

export interface Spellings {
  main: Spelling[];
  other: { name: string; spelling: Spelling }[];
  /** Every name run together: one test of this rules out most species. */
  allLetters: string;
}

export function spellNames({ english, latin }: Named, others: string[]): Spellings {
  const main = [spell(english), spell(latin)];
  const other = others.map((name) => ({ name, spelling: spell(name) }));
  const every = [...main, ...other.map(({ spelling }) => spelling)];
  return { main, other, allLetters: every.map(({ tails }) => tails[0]).join(' ') };
}
