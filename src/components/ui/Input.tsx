import { useEffect, useRef } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '~/theme/ThemeProvider';

const SHEET_OPENS_MS = 300;

export function Input({
  className = '',
  autoFocus,
  ...rest
}: TextInputProps & { 'aria-label': string }) {
  const { colors } = useTheme();
  const field = useRef<TextInput>(null);

  // Android shows no keyboard for a sheet whose window is still opening.
  const focusLate = autoFocus && Platform.OS === 'android';
  useEffect(() => {
    if (!focusLate) return;
    const opening = setTimeout(() => field.current?.focus(), SHEET_OPENS_MS);
    return () => clearTimeout(opening);
  }, [focusLate]);

  return (
    <TextInput
      ref={field}
      autoFocus={autoFocus && !focusLate}
      cursorColor={colors.accent}
      selectionColor={Platform.select({ ios: colors.accent })}
      className={`min-h-11 min-w-0 font-regular text-body text-ink outline-none placeholder:text-muted ${className}`}
      {...rest}
    />
  );
}
