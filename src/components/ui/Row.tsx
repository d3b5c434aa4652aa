import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface RowProps {
  label: string;
  value?: string;
  onPress: () => void;
}

const ROW = 'flex-row items-center gap-3 px-3.5 py-3.5';

function LabelAndValue({ label, value, chosen }: Omit<RowProps, 'onPress'> & { chosen?: boolean }) {
  return (
    <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
      <Text
        face={chosen ? 'strong' : 'regular'}
        tone={chosen ? 'accent' : 'ink'}
        className="max-w-full"
      >
        {label}
      </Text>
      {value !== undefined && (
        <Text tone="muted" className="max-w-full">
          {value}
        </Text>
      )}
    </View>
  );
}

/** A row that leads somewhere. */
export function LinkRow({ icon, onPress, ...text }: RowProps & { icon: IconName }) {
  return (
    <Tappable onPress={onPress} className={ROW}>
      <Icon name={icon} tone="accent" />
      <LabelAndValue {...text} />
      <Icon name="chevron-forward" tone="muted" size={20} />
    </Tappable>
  );
}

/** One of several choices. */
export function OptionRow({ chosen, onPress, ...text }: RowProps & { chosen: boolean }) {
  return (
    <Tappable role="radio" aria-checked={chosen} onPress={onPress} className={ROW}>
      <Icon
        name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
        tone={chosen ? 'accent' : 'muted'}
        size={24}
      />
      <LabelAndValue {...text} chosen={chosen} />
    </Tappable>
  );
}
