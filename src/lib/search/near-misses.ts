import { difference, uniq } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import type { Species } from '../species';
import type { Spelling } from './spelling';

const SHORTEST_QUERY = 4;
/** People add these to any name: "maple tree". */
const IDLE_WORDS = ['tree', 'trees', 'bush', 'shrub', 'the'];
const LETTERS_FOR_TWO_SLIPS = 6;

export interface NameMatch {
  species: Species;
  /** The other name or old Latin name that matched, when neither main name did. */
  via?: string;
}

/** The fewest slips that turn the query into the start of some word of the name. */
function slipsFrom(typed: string, name: Spelling): number {
  let fewest = Infinity;
  for (const tail of name.tails) {
    // Hardly anyone gets both opening letters wrong, and this spares most comparisons.
    if (tail[0] !== typed[0] && tail[1] !== typed[1]) continue;
    for (let length = typed.length - 1; length <= typed.length + 2; length++) {
      fewest = Math.min(fewest, distance(typed, tail.slice(0, length)));
    }
  }
  return fewest;
}

/** The species whose names come closest to a misspelled query. */
function bySpelling(all: Species[], query: Spelling): NameMatch[] {
  const typed = query.tails[0] ?? '';
  if (typed.length < SHORTEST_QUERY) return [];

  let fewest = typed.length < LETTERS_FOR_TWO_SLIPS ? 1 : 2;
  let closest: NameMatch[] = [];
  const consider = (species: Species, name: Spelling, via?: string) => {
    const slips = slipsFrom(typed, name);
    if (slips < fewest) [fewest, closest] = [slips, []];
    if (slips === fewest && closest.at(-1)?.species !== species) closest.push({ species, via });
  };
  for (const species of all) {
    for (const spelling of species.spellings.main) consider(species, spelling);
    for (const { spelling, name } of species.spellings.other) consider(species, spelling, name);
  }
  return closest;
}

/** The species that share the most words with the query: "oak white", "Q. alba", "Fagaceae". */
function byWords(all: Species[], query: Spelling): NameMatch[] {
  const words = difference(uniq(query.spaced.split(' ')), IDLE_WORDS);
  const scored = all.map((species) => {
    const starts = [
      ...species.spellings.main.flatMap(({ tails }) => tails),
      species.family.toLowerCase(),
    ];
    const shared = words.filter((word) => starts.some((start) => start.startsWith(word)));
    // An initial counts only beside a real word.
    return { species, score: shared.some((word) => word.length > 2) ? shared.length : 0 };
  });
  const best = scored.reduce((most, { score }) => Math.max(most, score), 1);
  return scored.filter(({ score }) => score === best).map(({ species }) => ({ species }));
}

export function nearMisses(all: Species[], query: Spelling): NameMatch[] {
  const misspelled = bySpelling(all, query);
  return misspelled.length > 0 ? misspelled : byWords(all, query);
}
