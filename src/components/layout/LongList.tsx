import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { Platform, View } from 'react-native';
import { useColumn } from './measures';

export interface LongListProps<Row> extends Omit<
  LegendListProps<Row>,
  'data' | 'renderItem' | 'children'
> {
  data: Row[];
  renderItem: (info: { item: Row; index: number }) => ReactNode;
  listRef?: RefObject<LegendListRef | null>;
  /** The list returns to its top when this changes. */
  subject?: string;
  /** The space at each side, where not that of the reading column. */
  margin?: number;
}

const DRAW_AHEAD = 250;

const KEYBOARD_MANNERS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const,
});

/** A hidden list would measure its new rows as zero high, so it waits until it is shown. */
function useHeldWhileHidden<T>(value: T): T {
  const shown = useIsFocused();
  const [held, setHeld] = useState(value);
  if (shown && held !== value) setHeld(value);
  return shown ? value : held;
}

/** A virtualized list. Legend List lands a far jump among rows of uneven height; FlashList does not. */
export function LongList<Row>(props: LongListProps<Row>) {
  const { listRef, subject, margin, testID, ...rest } = useHeldWhileHidden(props);
  const ownRef = useRef<LegendListRef>(null);
  const list = listRef ?? ownRef;
  // Rows beyond the screen wait for the first scroll: the next keystroke would only replace them.
  const [scrolledSubject, setScrolledSubject] = useState<string | undefined | null>(null);
  const column = useColumn();
  const side = margin ?? column.margin;
  useLayoutEffect(() => {
    if (list.current?.getState().scroll)
      void list.current.scrollToOffset({ offset: 0, animated: false });
  }, [list, subject]);

  return (
    <View testID={testID} className="flex-1">
      <LegendList
        ref={list}
        recycleItems
        drawDistance={scrolledSubject === subject ? DRAW_AHEAD : 0}
        onScroll={() => setScrolledSubject(subject)}
        tabIndex={0}
        // By place and kind, so that new data changes the rows on screen without rebuilding them.
        keyExtractor={(row, index) => `${index} ${rest.getItemType?.(row, index)}`}
        // A row is otherwise drawn again only when its own item changes.
        extraData={rest.renderItem}
        {...KEYBOARD_MANNERS}
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingLeft: side, paddingRight: side, paddingBottom: 8 }}
        {...rest}
      />
    </View>
  );
}
