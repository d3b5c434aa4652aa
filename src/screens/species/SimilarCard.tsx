import { StackActions, useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { View } from 'react-native';
import { useNameOf } from '~/components/species/Names';
import { SpeciesSummary, TouchWarning } from '~/components/species/SpeciesSummary';
import { useStateName } from '~/components/species/StateChip';
import { Card } from '~/components/ui/Card';
import { IconButton } from '~/components/ui/IconButton';
import { Tappable } from '~/components/ui/Tappable';
import { Heading, Text } from '~/components/ui/Text';
import { t } from '~/i18n';
import { growsIn, type LookAlike, type Species } from '~/lib/species';
import { useOpenTab } from '~/navigation/use-open-tab';
import { useCatalogue } from '~/stores/app';
import { addToCompare } from '~/stores/compare';
import { useChosenState } from '~/stores/settings';
import { Passage } from './Passage';

const COMPARE_BUTTON_ROOM = 56;

export function SimilarCard({ species, similar }: { species: Species; similar: LookAlike[] }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const all = useCatalogue().species;
  const nameOf = useNameOf();
  const state = useChosenState();
  const stateName = useStateName(state);
  if (similar.length === 0) return null;

  const [local, distant] = partition(similar, ({ id }) => {
    const other = all.get(id);
    return other !== undefined && growsIn(other, state);
  });
  const comparePair = async (id: number) => {
    if (await addToCompare([species.id, id])) openTab('Compare');
  };

  return (
    <Card testID="similar">
      <Heading className="px-3.5 pt-3.5">{t('species.similar')}</Heading>
      {[...local, ...distant].map(({ id, difference }, index) => (
        <View key={id} className={`border-line pb-3 ${index > 0 ? 'border-t' : ''}`}>
          <View className="flex-row items-center pr-3">
            <Tappable
              className="flex-1"
              onPress={() => navigation.dispatch(StackActions.push('Species', { id }))}
            >
              <SpeciesSummary speciesId={id} beside={COMPARE_BUTTON_ROOM}>
                {all.get(id)?.harmsOnTouch && <TouchWarning />}
              </SpeciesSummary>
            </Tappable>
            <IconButton
              icon="grid-outline"
              label={t('species.compareWith', { name: nameOf(id) })}
              onPress={() => void comparePair(id)}
            />
          </View>
          <View className="px-3.5">
            <Passage text={difference} />
            {index >= local.length && (
              <Text tone="muted">{t('species.notNativeHere', { state: stateName })}</Text>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}
