import type { LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { GUTTER, useColumn } from '~/components/layout/measures';
import { SpeciesList } from '~/components/species/SpeciesList';
import { useGalleryGrid } from '~/components/species/SpeciesTile';
import type { SpeciesRow } from '~/lib/species-rows';
import { familyRevealed, useGuide } from '~/stores/guide';
import { changeSetting, useChosenState, useNameOrder } from '~/stores/settings';
import { LetterStrip } from './LetterStrip';

const lettersOf = (rows: SpeciesRow[]) =>
  rows.flatMap((row) => (row.kind === 'letter' ? row.letter : []));

const showAllStates = () => changeSetting('default_state', null);

export function GuideList({ rows }: { rows: SpeciesRow[] }) {
  const navigation = useNavigation();
  const { view, query, familyToReveal } = useGuide();
  const subject = `${useChosenState()} ${useNameOrder()} ${query}`;
  const focused = useIsFocused();
  const { margin } = useColumn();
  const gallery = useGalleryGrid();
  const list = useRef<LegendListRef>(null);
  const [topLetter, setTopLetter] = useState<string>();
  // The last letters cannot reach the top, so a tapped letter stays marked until the list moves on.
  const [tapped, setTapped] = useState<{ letter: string; subject: string }>();

  useEffect(() => {
    if (!familyToReveal || !focused) return;
    const index = rows.findIndex(
      (row) => row.kind === 'family' && row.family.latin === familyToReveal,
    );
    void list.current?.scrollToIndex({ index, animated: false }).then(familyRevealed);
  }, [familyToReveal, focused, rows]);

  const letters = view === 'alphabet' ? lettersOf(rows) : [];
  const marked = tapped?.subject === subject ? tapped.letter : topLetter;
  const jumpTo = (letter: string) => {
    setTapped({ letter, subject });
    const index = rows.findIndex((row) => row.kind === 'letter' && row.letter === letter);
    void list.current?.scrollToIndex({ index, animated: false });
  };

  return (
    <>
      {letters.length > 1 && (
        <View className="pb-1" style={{ paddingHorizontal: margin - GUTTER }}>
          <LetterStrip
            letters={letters}
            current={letters.find((letter) => letter === marked) ?? letters[0]}
            onJump={jumpTo}
          />
        </View>
      )}
      <SpeciesList
        listRef={list}
        data={rows}
        subject={subject}
        margin={view === 'gallery' ? gallery.margin : margin}
        onFirstVisibleItemChanged={({ index }) =>
          setTopLetter(lettersOf(rows.slice(0, index + 1)).at(-1))
        }
        onUserScroll={() => setTapped(undefined)}
        onChoose={({ id }) => navigation.navigate('Species', { id })}
        onShowAllStates={showAllStates}
      />
    </>
  );
}
