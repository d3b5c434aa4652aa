import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { formatCount } from '~/i18n';
import type { MapMarker } from '~/services/map';
import { useTheme } from '~/theme/ThemeProvider';
import { Text } from '../ui/Text';

const PIN_OUTLINE =
  'M22 46C16 38 7 29 7 18C7 9.5 13.5 3 22 3C30.5 3 37 9.5 37 18C37 29 28 38 22 46Z';

/** Which point of the art stands on the marker's position, as shares of its width and height. */
export const anchorOf = ({ count }: MapMarker) => ({ x: 0.5, y: count > 1 ? 0.5 : 1 });

/** How a pin or a cluster looks, on any map. */
export function MarkerArt({ marker: { count, selected } }: { marker: MapMarker }) {
  const { colors } = useTheme();
  if (count === 1) {
    return (
      <Svg width={44} height={48} viewBox="0 0 44 48">
        <Path
          d={PIN_OUTLINE}
          fill={colors[selected ? 'pin-selected' : 'pin']}
          stroke={colors.label}
          strokeWidth={2}
        />
        <Circle cx={22} cy={18} r={5.5} fill={colors.label} />
      </Svg>
    );
  }
  return (
    <View className="p-1">
      <View className="absolute inset-0 rounded-full bg-pin opacity-25" />
      <View className="min-h-11 min-w-11 items-center justify-center rounded-full border-2 border-label bg-pin px-1.5">
        <Text face="strong" tone="label">
          {formatCount(count)}
        </Text>
      </View>
    </View>
  );
}
