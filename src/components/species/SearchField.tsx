import { View } from 'react-native';
import { t } from '~/i18n';
import { useTheme } from '~/theme/ThemeProvider';
import { useColumn } from '../layout/measures';
import { Announced } from '../ui/Announced';
import { Icon } from '../ui/Icon';
import { Input } from '../ui/Input';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

/** In a narrower field the count would leave no room to type, so it goes above. */
const EMS_FOR_INLINE_COUNT = 15.5;

interface Props {
  query: string;
  onChange: (query: string) => void;
  /** How many species the list shows. */
  count: number;
  autoFocus?: boolean;
}

export function SearchField({ query, onChange, count, autoFocus }: Props) {
  const { em } = useTheme();
  const inline = useColumn().columnWidth >= em * EMS_FOR_INLINE_COUNT;
  const shown = t('species.count', { count });
  const counter = (
    <Announced message={shown} className={inline && query === '' ? 'pr-4' : ''}>
      <Text testID="species-count" face="strong" tone="accent" className="text-center">
        {shown}
      </Text>
    </Announced>
  );

  return (
    <View className="gap-1">
      {!inline && counter}
      <View className="flex-row items-center rounded-full border border-line bg-page pl-3.5">
        <Icon name="search" tone="muted" />
        <Input
          role="searchbox"
          aria-label={t('search.label')}
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={onChange}
          autoFocus={autoFocus}
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          className="flex-1 px-2 py-2.5"
        />
        {inline && counter}
        {query !== '' && (
          <Tappable
            aria-label={t('search.clear')}
            className="items-center justify-center"
            onPress={() => onChange('')}
          >
            <Icon name="close-circle" tone="muted" />
          </Tappable>
        )}
      </View>
    </View>
  );
}
