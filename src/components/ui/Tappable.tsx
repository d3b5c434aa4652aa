import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped: big enough for a thumb, and visibly pressed. */
export function Tappable({ className = '', disabled, ...rest }: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`min-h-11 min-w-11 active:opacity-60 ${disabled ? 'opacity-50' : ''} ${className}`}
      {...rest}
    />
  );
}
