import type { PressableProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text, type Tone } from './Text';

const LOOKS = {
  primary: { box: 'border-accent bg-accent', tone: 'on-accent' },
  tinted: { box: 'border-tint bg-tint', tone: 'accent' },
  outlined: { box: 'border-line bg-card', tone: 'ink' },
  danger: { box: 'border-danger-tint bg-danger-tint', tone: 'danger' },
} satisfies Record<string, { box: string; tone: Tone }>;

export type ButtonLook = keyof typeof LOOKS;

interface Props extends PressableProps {
  label: string;
  look?: ButtonLook;
  icon?: IconName;
  endIcon?: IconName;
}

function Pill({ label, look = 'outlined', icon, endIcon, className, ...rest }: Props) {
  const { box, tone } = LOOKS[look];
  return (
    <Tappable
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-[28px] border ${box} ${className}`}
      {...rest}
    >
      {icon && <Icon name={icon} tone={tone} size={20} />}
      <Text face="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} tone={tone} size={18} />}
    </Tappable>
  );
}

export function Button({ className = '', ...rest }: Props) {
  return <Pill look="primary" className={`px-4 py-3 ${className}`} {...rest} />;
}

/** A smaller pill, for filters and side actions. */
export function Chip({ className = '', ...rest }: Props) {
  return <Pill className={`px-3 py-1.5 ${className}`} {...rest} />;
}
