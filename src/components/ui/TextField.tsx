import { View, type TextInputProps } from 'react-native';
import { t } from '~/i18n';
import { storedLength, type TextRule } from '~/lib/sightings/limits';
import { useTheme } from '~/theme/ThemeProvider';
import { Announced } from './Announced';
import { Input } from './Input';
import { Text } from './Text';

/** The share of its limit from which a field shows its count. */
const NEARLY_FULL = 0.8;
const MULTILINE_EMS = 6.5;

interface Props extends TextInputProps {
  'aria-label': string;
  value: string;
  rule?: TextRule;
  error?: string;
}

/** It sets no `maxLength`, which would cut pasted text without a word. */
export function TextField({ rule, error, className, ...input }: Props) {
  const { em } = useTheme();
  const limit = rule?.limit ?? Infinity;
  const length = rule ? storedLength(input.value, rule) : 0;
  const fault = length > limit ? t('common.tooLong', { count: length - limit, limit }) : error;
  const count =
    length >= limit * NEARLY_FULL && t('common.position', { position: length, total: limit });

  return (
    <View className={`gap-1 ${className ?? ''}`}>
      <Input
        textAlignVertical={input.multiline ? 'top' : 'center'}
        style={input.multiline && { minHeight: em * MULTILINE_EMS }}
        className={`rounded-xl border bg-page px-3 py-2 ${fault ? 'border-danger' : 'border-line focus:border-accent'}`}
        {...input}
      />
      {fault ? (
        <Announced message={fault} role="alert">
          <Text tone="danger">{fault}</Text>
        </Announced>
      ) : (
        count && (
          <Text tone="muted" className="text-right">
            {count}
          </Text>
        )
      )}
    </View>
  );
}
