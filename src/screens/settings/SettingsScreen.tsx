import { View } from 'react-native';
import { Header } from '~/components/layout/Header';
import { Screen } from '~/components/layout/Screen';
import { ScrollBody } from '~/components/layout/ScrollBody';
import { SpeciesSummary } from '~/components/species/SpeciesSummary';
import { pickState, useStateName } from '~/components/species/StateChip';
import { Card, RowCard } from '~/components/ui/Card';
import { LinkRow } from '~/components/ui/Row';
import { Segmented } from '~/components/ui/Segmented';
import { GroupLabel, Heading, Text } from '~/components/ui/Text';
import { t } from '~/i18n';
import type { ScreenProps } from '~/navigation/routes';
import { useCatalogue } from '~/stores/app';
import { changeSetting, NAME_ORDERS, TEXT_SIZE_CHOICES, useSettings } from '~/stores/settings';

const SUGAR_MAPLE = 931;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const settings = useSettings();
  const stateName = useStateName(settings.default_state);
  const { version, speciesCount, photoCount } = useCatalogue().dataVersion;

  return (
    <Screen header={<Header title={t('settings.title')} exit="back" withinSettings />}>
      <ScrollBody>
        <Card testID="sample">
          <SpeciesSummary speciesId={SUGAR_MAPLE} />
        </Card>

        <GroupLabel className="-mb-1">{t('settings.nameOrder')}</GroupLabel>
        <Segmented
          label={t('settings.nameOrder')}
          values={NAME_ORDERS}
          labelOf={(order) => t(`settings.nameOrders.${order}`)}
          chosen={settings.name_order}
          onChoose={(order) => changeSetting('name_order', order)}
        />

        <GroupLabel className="-mb-1">{t('settings.textSize')}</GroupLabel>
        <Segmented
          label={t('settings.textSize')}
          values={TEXT_SIZE_CHOICES}
          labelOf={(size) => t(`settings.textSizes.${size}`)}
          chosen={settings.text_size}
          onChoose={(size) => changeSetting('text_size', size)}
        />

        <GroupLabel className="-mb-1">{t('settings.guide')}</GroupLabel>
        <RowCard>
          <LinkRow
            icon="location-outline"
            label={t('settings.defaultState')}
            value={stateName}
            onPress={() => pickState(settings.default_state)}
          />
          <LinkRow
            icon="school-outline"
            label={t('settings.glossary')}
            onPress={() => navigation.navigate('Glossary')}
          />
          <LinkRow
            icon="ribbon-outline"
            label={t('settings.credits')}
            onPress={() => navigation.navigate('Credits')}
          />
        </RowCard>

        <View className="items-center gap-0.5 py-4">
          <Heading>{t('appName')}</Heading>
          <Text tone="muted" className="text-center">
            {t('settings.dataVersion', { version, species: speciesCount, count: photoCount })}
          </Text>
          <Text tone="muted" className="text-center">
            {t('settings.privacy')}
          </Text>
        </View>
      </ScrollBody>
    </Screen>
  );
}
