import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, disabled, onPress }: Props) {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center rounded-full border border-line bg-card"
    >
      <Icon name={icon} size={24} />
    </Tappable>
  );
}
