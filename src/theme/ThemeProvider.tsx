import { vars } from 'nativewind';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { Platform, useColorScheme, useWindowDimensions, View } from 'react-native';
import { PALETTES } from './colors';
import { TEXT_SIZES } from './typography';

const ThemeContext = createContext({
  colors: PALETTES.light,
  /** The width of the app's window. */
  width: 0,
  /** The size of body text, with the phone's own font scale applied. */
  em: TEXT_SIZES.body.size,
});

export const useTheme = () => useContext(ThemeContext);

// CSS needs the unit, but on phones NativeWind would read "22.5px" as 22.
const points = (size: number) => (Platform.OS === 'web' ? `${size}px` : size);

export function ThemeProvider({ textScale, children }: { textScale: number; children: ReactNode }) {
  const colors = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const window = useWindowDimensions();
  const outerWidth = useTheme().width;
  const [width, setWidth] = useState(outerWidth || window.width);

  const variables = Object.fromEntries([
    ...Object.entries(colors).map(([name, color]) => [`--color-${name}`, color]),
    ...Object.entries(TEXT_SIZES).flatMap(([name, { size, leading }]) => [
      [`--size-${name}`, points(size * textScale)],
      [`--leading-${name}`, points(Math.round(leading * textScale))],
    ]),
  ]);
  const em = TEXT_SIZES.body.size * textScale * window.fontScale;

  return (
    <ThemeContext value={{ colors, width, em }}>
      <View
        className="flex-1"
        style={vars(variables)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {children}
      </View>
    </ThemeContext>
  );
}
