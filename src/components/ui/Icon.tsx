import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '~/theme/colors';
import { useTheme } from '~/theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  tone?: ColorName;
  size?: number;
}

/** Always decoration: the control around it carries the label. */
export function Icon({ name, tone = 'ink', size = 22 }: Props) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}
