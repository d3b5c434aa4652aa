import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '~/theme/ThemeProvider';

export function Input({ className = '', ...rest }: TextInputProps & { 'aria-label': string }) {
  const { colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      className={`min-h-11 min-w-0 font-regular text-body text-ink outline-none ${className}`}
      {...rest}
    />
  );
}
