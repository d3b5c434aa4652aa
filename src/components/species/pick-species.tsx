import { useState, type ReactNode } from 'react';
import { searchSpecies } from '~/lib/search/search';
import { plainRows, searchExtraRows } from '~/lib/species-rows';
import { useChosenState, useSortedSpecies } from '~/stores/settings';
import { closeSheet, openSheet } from '~/stores/sheet';
import { SheetDock } from '../sheets/SheetDock';
import { SearchField } from './SearchField';
import { SpeciesList } from './SpeciesList';

interface Props {
  /** Offers only these species, in place of those of the chosen state. */
  among?: Set<number>;
  /** Lets several be picked: these are checked, and the sheet stays open. */
  checkedIds?: number[];
  onPick: (speciesId: number) => void;
  /** Controls below the search field. */
  children?: ReactNode;
}

export function SpeciesPicker({ among, checkedIds, onPick, children }: Props) {
  const [query, setQuery] = useState('');
  const chosenState = useChosenState();
  const [state, setState] = useState(among ? null : chosenState);
  const all = useSortedSpecies();
  const result = searchSpecies(among ? all.filter(({ id }) => among.has(id)) : all, query, state);

  return (
    <>
      <SpeciesList
        data={[...plainRows(result.matches), ...searchExtraRows(result)]}
        subject={query}
        checkedIds={checkedIds}
        onShowAllStates={() => setState(null)}
        onChoose={({ id }) => {
          if (!checkedIds) closeSheet();
          onPick(id);
        }}
      />
      <SheetDock>
        <SearchField
          query={query}
          onChange={setQuery}
          count={result.matches.length}
          autoFocus={!among}
        />
        {children}
      </SheetDock>
    </>
  );
}

export const pickSpecies = (title: string, onPick: Props['onPick']): void =>
  openSheet({ title, tall: true, content: <SpeciesPicker onPick={onPick} /> });
