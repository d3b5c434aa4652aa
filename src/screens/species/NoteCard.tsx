import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { View } from 'react-native';
import { askToDiscard } from '~/components/sheets/ask-action';
import { Chip } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { Heading, Text } from '~/components/ui/Text';
import { TextField } from '~/components/ui/TextField';
import { t } from '~/i18n';
import { TEXT_RULES } from '~/lib/sightings/limits';
import { useOpenTab } from '~/navigation/use-open-tab';
import { describeError } from '~/stores/describe-error';
import { useSpeciesNote } from '~/stores/notes';
import { filterSightings, useSightingCount } from '~/stores/sightings';

function SightingsLink({ speciesId }: { speciesId: number }) {
  const openTab = useOpenTab();
  const count = useSightingCount(speciesId).data;
  if (count === undefined) return null;

  const label = t('sightings.count', { count });
  const open = () => {
    filterSightings({ listId: null, speciesId });
    openTab('Sightings');
  };
  return count > 0 ? (
    <Chip look="tinted" label={label} endIcon="chevron-forward" onPress={open} />
  ) : (
    <Text tone="muted">{label}</Text>
  );
}

export function NoteCard({ speciesId }: { speciesId: number }) {
  const navigation = useNavigation();
  const { text, readError, saveFailure, unsaved, type, revert } = useSpeciesNote(speciesId);

  usePreventRemove(unsaved, ({ data }) =>
    askToDiscard({ title: t('species.noteUnsaved'), message: t('species.noteUnsavedHint') }, () => {
      revert();
      navigation.dispatch(data.action);
    }),
  );

  return (
    <Card className="gap-2 p-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Heading>{t('species.notes')}</Heading>
        <SightingsLink speciesId={speciesId} />
      </View>
      {readError && <Text tone="danger">{describeError(readError)}</Text>}
      {text !== undefined && (
        <>
          <TextField
            multiline
            aria-label={t('species.notes')}
            placeholder={t('species.notesPlaceholder')}
            value={text}
            rule={TEXT_RULES.speciesNote}
            error={saveFailure && `${t('failed.save')} ${saveFailure}`}
            onChangeText={type}
          />
          {saveFailure !== undefined && (
            <Chip label={t('common.tryAgain')} className="self-start" onPress={() => type(text)} />
          )}
        </>
      )}
    </Card>
  );
}
