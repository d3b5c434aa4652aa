import { uniqBy } from 'es-toolkit';
import { OptionList } from '~/components/sheets/OptionList';
import { askListName } from '~/components/sightings/ask-list-name';
import { Button } from '~/components/ui/Button';
import { t } from '~/i18n';
import { GENERAL_LIST } from '~/lib/sightings/sighting';
import { foldText } from '~/lib/text';
import { editDraft } from '~/stores/editor/state';
import { useLists } from '~/stores/lists';

export function ListChoices({ current }: { current: string }) {
  const stored = (useLists().data ?? []).map(({ name }) => name);
  const names = uniqBy([...stored, GENERAL_LIST, current], foldText);
  const spelledAsStored = (typed: string) =>
    names.find((name) => foldText(name) === foldText(typed)) ?? typed;
  const choose = (name: string) => editDraft({ listName: spelledAsStored(name) });

  return (
    <>
      <OptionList
        options={names.map((name) => ({ value: name, label: name }))}
        chosen={spelledAsStored(current)}
        onChoose={choose}
      />
      <Button look="tinted" icon="add" label={t('lists.add')} onPress={() => askListName(choose)} />
    </>
  );
}
