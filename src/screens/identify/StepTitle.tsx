import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '~/components/ui/Icon';
import { Heading, Text } from '~/components/ui/Text';

interface Props {
  step: number;
  title: string;
  done: boolean;
  /** A control at the end of the line. */
  children?: ReactNode;
}

export function StepTitle({ step, title, done, children }: Props) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View className="max-w-full flex-row items-center gap-2.5">
        <View
          className={`min-h-8 min-w-8 items-center justify-center rounded-full ${done ? 'bg-accent' : 'bg-tint'}`}
        >
          {done ? (
            <Icon name="checkmark" tone="on-accent" size={20} />
          ) : (
            <Text face="strong" tone="accent">
              {step}
            </Text>
          )}
        </View>
        <Heading className="shrink">{title}</Heading>
      </View>
      {children}
    </View>
  );
}
