import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { GUTTER, useColumn } from '~/components/layout/measures';
import { SpeciesList } from '~/components/species/SpeciesList';
import { initialOf } from '~/lib/ordering';
import type { SpeciesRow } from '~/lib/species-rows';
import { familyRevealed, useGuide } from '~/stores/guide';
import { changeSetting, useChosenState, useNameOrder } from '~/stores/settings';
import { LetterStrip } from './LetterStrip';

const MOSTLY_VISIBLE = { itemVisiblePercentThreshold: 60, minimumViewTime: 100 };

export function GuideList({ rows }: { rows: SpeciesRow[] }) {
  const navigation = useNavigation();
  const { view, query, familyToReveal } = useGuide();
  const state = useChosenState();
  const order = useNameOrder();
  const focused = useIsFocused();
  const { margin } = useColumn();
  const list = useRef<FlashListRef<SpeciesRow>>(null);
  const [topLetter, setTopLetter] = useState<string>();

  useEffect(() => {
    if (!familyToReveal || !focused) return;
    const index = rows.findIndex(
      (row) => row.kind === 'family' && row.family.latin === familyToReveal,
    );
    void list.current?.scrollToIndex({ index }).then(familyRevealed);
  }, [familyToReveal, focused, rows]);

  const letters = rows.flatMap((row) => (row.kind === 'letter' ? row.letter : []));
  const jumpTo = (letter: string) => {
    setTopLetter(letter);
    void list.current?.scrollToIndex({
      index: rows.findIndex((row) => row.kind === 'letter' && row.letter === letter),
    });
  };

  return (
    <>
      {letters.length > 1 && (
        <View style={{ paddingHorizontal: margin - GUTTER }}>
          <LetterStrip
            letters={letters}
            current={letters.find((letter) => letter === topLetter) ?? letters[0]}
            onJump={jumpTo}
          />
        </View>
      )}
      <SpeciesList
        // Each view has rows of its own heights, which the list would otherwise carry over.
        key={view}
        ref={list}
        data={rows}
        subject={`${state} ${order} ${query}`}
        margin={view === 'gallery' ? GUTTER : margin}
        viewabilityConfig={MOSTLY_VISIBLE}
        onViewableItemsChanged={({ viewableItems }) => {
          const visible = viewableItems.flatMap(({ item }) =>
            item?.kind === 'species' ? initialOf(item.species, order) : [],
          );
          // The last letters cannot scroll to the top, so a letter stays marked while it is in view.
          setTopLetter((letter) => visible.find((shown) => shown === letter) ?? visible[0]);
        }}
        onChoose={({ id }) => navigation.navigate('Species', { id })}
        onShowAllStates={() => changeSetting('default_state', null)}
      />
    </>
  );
}
