import { View } from 'react-native';
import { useNameOf } from '~/components/species/Names';
import { pickSpecies } from '~/components/species/pick-species';
import { SpeciesSummary } from '~/components/species/SpeciesSummary';
import { RowCard } from '~/components/ui/Card';
import { Icon } from '~/components/ui/Icon';
import { LinkRow } from '~/components/ui/Row';
import { Tappable } from '~/components/ui/Tappable';
import { Text } from '~/components/ui/Text';
import { TextField } from '~/components/ui/TextField';
import { t } from '~/i18n';
import type { DraftFields } from '~/lib/sightings/draft';
import { TEXT_RULES } from '~/lib/sightings/limits';
import {
  formatDayAndTime,
  isInFuture,
  wallClockOf,
  withWallClock,
} from '~/lib/sightings/timestamps';
import { useServices } from '~/stores/app';
import { editDraft } from '~/stores/editor/state';
import { openSheet } from '~/stores/sheet';
import { useTheme } from '~/theme/ThemeProvider';
import { ListChoices } from './ListChoices';

const CHEVRON_ROOM = 34;
/** With less room than this beside its label, the place field takes a line of its own. */
const PLACE_FIELD_EMS = 10;

const chooseSpecies = () =>
  pickSpecies(t('editor.chooseSpecies'), (speciesId) => editDraft({ speciesId }));

function ChosenSpecies({ speciesId }: { speciesId: number }) {
  const name = useNameOf()(speciesId);
  return (
    <Tappable
      aria-label={t('editor.changeSpecies', { name })}
      className="flex-row items-center pr-3.5"
      onPress={chooseSpecies}
    >
      <SpeciesSummary speciesId={speciesId} beside={CHEVRON_ROOM} />
      <Icon name="chevron-forward" tone="muted" size={20} />
    </Tappable>
  );
}

export function DetailsCard({
  fields: { speciesId, listName, observedAt, placeName },
}: {
  fields: DraftFields;
}) {
  const { pickDateTime } = useServices();
  const { em } = useTheme();
  const chooseList = () =>
    openSheet({ title: t('lists.choose'), content: <ListChoices current={listName} /> });
  const chooseTime = () =>
    pickDateTime(wallClockOf(observedAt), (clock) =>
      editDraft({ observedAt: withWallClock(observedAt, clock) }),
    );

  return (
    <RowCard>
      {speciesId === null ? (
        <LinkRow icon="leaf-outline" label={t('editor.chooseSpecies')} onPress={chooseSpecies} />
      ) : (
        <ChosenSpecies speciesId={speciesId} />
      )}
      <LinkRow
        icon="albums-outline"
        label={t('editor.list')}
        value={listName}
        onPress={chooseList}
      />
      <LinkRow
        icon="calendar-outline"
        label={t('editor.when')}
        value={formatDayAndTime(observedAt)}
        onPress={chooseTime}
      />
      {isInFuture(observedAt) && (
        <Text role="alert" tone="warning" className="bg-warning-tint px-3.5 py-2">
          {t('editor.future')}
        </Text>
      )}
      <View className="flex-row flex-wrap items-start gap-x-3 px-3.5 py-2">
        <View className="min-h-11 flex-row items-center gap-3">
          <Icon name="trail-sign-outline" tone="accent" />
          <Text>{t('editor.place')}</Text>
        </View>
        <View className="shrink grow" style={{ flexBasis: em * PLACE_FIELD_EMS }}>
          <TextField
            aria-label={t('editor.place')}
            placeholder={t('editor.placePlaceholder')}
            autoCapitalize="words"
            value={placeName}
            rule={TEXT_RULES.placeName}
            onChangeText={(typed) => editDraft({ placeName: typed })}
          />
        </View>
      </View>
    </RowCard>
  );
}
