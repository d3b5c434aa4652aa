import { Header } from '~/components/layout/Header';
import { Screen } from '~/components/layout/Screen';
import { ScrollBody } from '~/components/layout/ScrollBody';
import { Button } from '~/components/ui/Button';
import { Callout } from '~/components/ui/Callout';
import { Card } from '~/components/ui/Card';
import { Text } from '~/components/ui/Text';
import { TextField } from '~/components/ui/TextField';
import { t } from '~/i18n';
import type { Draft } from '~/lib/sightings/draft';
import { TEXT_RULES } from '~/lib/sightings/limits';
import { deleteEdited, saveDraft } from '~/stores/editor/close';
import { editDraft, useEditor } from '~/stores/editor/state';
import { DetailsCard } from './DetailsCard';
import { PositionCard } from './PositionCard';
import { useLeaving } from './use-leaving';

function SightingForm({ draft }: { draft: Draft }) {
  const restored = useEditor((editor) => editor.restored);
  const { fields, isNew } = draft;
  useLeaving(draft);

  return (
    <Screen
      header={<Header title={isNew ? t('editor.newTitle') : t('editor.editTitle')} exit="close" />}
      dock={<Button label={t('common.save')} onPress={saveDraft} />}
    >
      <ScrollBody>
        {restored && (
          <Callout tone="accent" icon="refresh-outline" message={t('editor.restored')} />
        )}
        <DetailsCard fields={fields} />
        <PositionCard position={fields.position} />
        <Card className="gap-1.5 p-3.5">
          <Text>{t('editor.note')}</Text>
          <TextField
            multiline
            aria-label={t('editor.note')}
            placeholder={t('editor.notePlaceholder')}
            value={fields.note}
            rule={TEXT_RULES.note}
            onChangeText={(note) => editDraft({ note })}
          />
        </Card>
        {!isNew && (
          <Button
            look="danger"
            icon="trash-outline"
            label={t('editor.delete')}
            onPress={deleteEdited}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

export function EditorScreen() {
  const draft = useEditor((editor) => editor.draft);
  return draft && <SightingForm draft={draft} />;
}
