import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { FurtherQuestions } from '~/components/key/FurtherQuestions';
import { MatchCounter } from '~/components/key/MatchCounter';
import { GUTTER, useColumn } from '~/components/layout/measures';
import { SheetDock } from '~/components/sheets/SheetDock';
import { useKeyMatches } from '~/stores/key';
import { closeSheet } from '~/stores/sheet';

export function NarrowSheet() {
  const { matches } = useKeyMatches();
  const { margin } = useColumn();
  const page = useRef<ScrollView>(null);
  return (
    <>
      <ScrollView
        ref={page}
        contentContainerStyle={{ paddingHorizontal: margin, paddingBottom: GUTTER }}
      >
        <FurtherQuestions onNewQuestion={() => page.current?.scrollTo({ y: 0 })} />
      </ScrollView>
      <SheetDock>
        <MatchCounter count={matches.length} onShow={closeSheet} />
      </SheetDock>
    </>
  );
}
