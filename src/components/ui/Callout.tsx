import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Announced } from './Announced';
import { TINTS } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  tone: 'accent' | 'warning' | 'danger';
  icon: IconName;
  title?: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function Callout({ tone, icon, title, message, children }: Props) {
  return (
    <View className={`flex-row gap-2.5 rounded-2xl p-3 ${TINTS[tone]}`}>
      <Icon name={icon} tone={tone} size={24} />
      <View className="flex-1 items-start gap-2">
        <Announced message={message} className="self-stretch">
          {title && (
            <Text face="strong" tone={tone}>
              {title}
            </Text>
          )}
          <Text>{message}</Text>
        </Announced>
        {children}
      </View>
    </View>
  );
}
