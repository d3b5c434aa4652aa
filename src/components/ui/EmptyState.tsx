import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { t } from '~/i18n';
import { describeError } from '~/stores/describe-error';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Heading, Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyMessage({ icon, title, hint, children }: Props) {
  return (
    <View className="w-full max-w-md items-center gap-3 self-center px-6 py-8">
      <View className="mb-1 h-24 w-24 items-center justify-center rounded-full bg-tint">
        <Icon name={icon} tone="accent" size={46} />
      </View>
      <Heading aria-level={1} className="text-center">
        {title}
      </Heading>
      {hint && (
        <Text tone="muted" className="max-w-full text-center">
          {hint}
        </Text>
      )}
      {children && <View className="mt-2 gap-2.5 self-stretch">{children}</View>}
    </View>
  );
}

/** Fills a screen that has nothing else to show. */
export function EmptyState(props: Props) {
  return (
    <ScrollView contentContainerClassName="grow justify-center">
      <EmptyMessage {...props} />
    </ScrollView>
  );
}

export function ErrorState({
  title,
  error,
  onRetry,
}: {
  title?: string;
  error: unknown;
  onRetry: () => void;
}) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title ?? t('failed.read')}
      hint={describeError(error)}
    >
      <Button label={t('common.tryAgain')} onPress={() => onRetry()} />
    </EmptyState>
  );
}
