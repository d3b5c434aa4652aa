import { useState } from 'react';
import { View } from 'react-native';
import { searchSpecies } from '~/lib/search/search';
import { plainRows, searchExtraRows } from '~/lib/species-rows';
import { useChosenState, useSortedSpecies } from '~/stores/settings';
import { closeSheet, openSheet } from '~/stores/sheet';
import { useColumn } from '../layout/measures';
import { SearchField } from './SearchField';
import { SpeciesList } from './SpeciesList';

interface Props {
  /** Offers only these species, in place of those of the chosen state. */
  among?: Set<number>;
  onPick: (speciesId: number) => void;
}

export function SpeciesPicker({ among, onPick }: Props) {
  const [query, setQuery] = useState('');
  const chosenState = useChosenState();
  const [state, setState] = useState(among ? null : chosenState);
  const all = useSortedSpecies();
  const result = searchSpecies(among ? all.filter(({ id }) => among.has(id)) : all, query, state);
  const { margin } = useColumn();

  return (
    <>
      <SpeciesList
        data={[...plainRows(result.matches), ...searchExtraRows(result)]}
        subject={query}
        onShowAllStates={() => setState(null)}
        onChoose={({ id }) => {
          closeSheet();
          onPick(id);
        }}
      />
      <View className="border-t border-line bg-card py-2.5" style={{ paddingHorizontal: margin }}>
        <SearchField
          query={query}
          onChange={setQuery}
          count={result.matches.length}
          autoFocus={!among}
        />
      </View>
    </>
  );
}

export const pickSpecies = (title: string, onPick: Props['onPick']): void =>
  openSheet({ title, tall: true, content: <SpeciesPicker onPick={onPick} /> });
