import type { ComponentProps } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useTheme } from '~/theme/ThemeProvider';
import { GUTTER, useColumn } from './measures';

/** Room between the caret and the keyboard: for the dock, and a field's count or error. */
const KEYBOARD_CLEARANCE_EMS = 8;

/** A scrolling column of cards that keeps the field being typed in above the keyboard. */
export function ScrollBody(props: ComponentProps<typeof KeyboardAwareScrollView>) {
  const { margin } = useColumn();
  const { em } = useTheme();
  return (
    <KeyboardAwareScrollView
      bottomOffset={em * KEYBOARD_CLEARANCE_EMS}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: 12, paddingHorizontal: margin, paddingBottom: GUTTER }}
      {...props}
    />
  );
}
