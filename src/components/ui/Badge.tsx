import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const TINTS = {
  accent: 'bg-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  muted: 'bg-line',
  'on-paper': 'bg-label',
};

interface Props {
  label: string;
  tone?: keyof typeof TINTS;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'accent', icon, className = '' }: Props) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-xl px-2.5 py-0.5 ${TINTS[tone]} ${className}`}
    >
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <Text face={tone === 'on-paper' ? 'regular' : 'strong'} tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
