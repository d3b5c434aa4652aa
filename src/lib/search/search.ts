import { growsIn, nativeTo, type Species } from '../species';
import { nearMisses, type NameMatch } from './near-misses';
import { holds, spell, type Spelling } from './spelling';
import { tidyLine } from '../text';

const SHORTEST_QUERY = 2;
/** Longer than any name, so a pasted page finds nothing without being read to its end. */
const LONGEST_QUERY = 80;

export interface SearchResult {
  /** False while the query is too short to filter by. */
  filtered: boolean;
  /** Matches on the English or Latin name. */
  matches: Species[];
  /** Further species that match only on another common name or an old Latin one. */
  byOtherName: NameMatch[];
  /** Offered only when nothing matches in any state. */
  nearMisses: NameMatch[];
  hiddenByState: number;
}

function matchNames(all: Species[], query: Spelling) {
  const letters = query.tails[0] ?? '';
  const byName: Species[] = [];
  const byOtherName: NameMatch[] = [];
  for (const species of all) {
    const { main, other, allLetters } = species.spellings;
    if (!allLetters.includes(letters)) continue;
    if (main.some((name) => holds(name, query))) {
      byName.push(species);
    } else {
      const via = other.find(({ spelling }) => holds(spelling, query))?.name;
      if (via) byOtherName.push({ species, via });
    }
  }
  return { byName, byOtherName, count: byName.length + byOtherName.length };
}

/** Searches within a state, keeping the order of `all`. */
export function searchSpecies(all: Species[], text: string, state: string | null): SearchResult {
  const query = spell(tidyLine(text).slice(0, LONGEST_QUERY));
  if (query.spaced.length < SHORTEST_QUERY) {
    const matches = nativeTo(all, state);
    return { filtered: false, matches, byOtherName: [], nearMisses: [], hiddenByState: 0 };
  }

  const anywhere = matchNames(all, query);
  const matches = nativeTo(anywhere.byName, state);
  const byOtherName = anywhere.byOtherName.filter(({ species }) => growsIn(species, state));
  const near = anywhere.count === 0 ? nearMisses(all, query) : [];
  const nearInState = near.filter(({ species }) => growsIn(species, state));
  return {
    filtered: true,
    matches,
    byOtherName,
    nearMisses: nearInState.length > 0 ? nearInState : near,
    hiddenByState: anywhere.count - matches.length - byOtherName.length,
  };
}
