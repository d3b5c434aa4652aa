import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useLayoutEffect, useRef, type Ref } from 'react';
import { Keyboard } from 'react-native';
import { useColumn } from './measures';

export interface LongListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<FlashListRef<Row> | null>;
  /** The list returns to its top when this changes. */
  subject?: string;
  /** The space at each side, where not that of the reading column. */
  margin?: number;
}

// Holding a row in place would keep a newly added first row out of sight.
const FREE_POSITION = { disabled: true };

/** A virtualized list. */
export function LongList<Row>({ ref, subject, margin, ...rest }: LongListProps<Row>) {
  const list = useRef<FlashListRef<Row>>(null);
  const column = useColumn();
  useImperativeHandle<FlashListRef<Row> | null, FlashListRef<Row> | null>(ref, () => list.current);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  return (
    <FlashList
      ref={list}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={FREE_POSITION}
      contentContainerStyle={{ paddingHorizontal: margin ?? column.margin, paddingBottom: 8 }}
      {...rest}
    />
  );
}
