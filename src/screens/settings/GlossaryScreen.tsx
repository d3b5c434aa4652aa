import { View } from 'react-native';
import { Header } from '~/components/layout/Header';
import { LongList } from '~/components/layout/LongList';
import { Screen } from '~/components/layout/Screen';
import { CardSlice } from '~/components/ui/Card';
import { Text } from '~/components/ui/Text';
import { t } from '~/i18n';
import { useCatalogue } from '~/stores/app';

export function GlossaryScreen() {
  const { glossary } = useCatalogue();
  return (
    <Screen header={<Header title={t('settings.glossary')} exit="back" withinSettings />}>
      <LongList
        data={glossary}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === glossary.length - 1}>
            <View className="p-3.5">
              <Text role="heading" face="strong" tone="accent">
                {item.term}
              </Text>
              <Text>{item.meaning}</Text>
            </View>
          </CardSlice>
        )}
      />
    </Screen>
  );
}
