import { View } from 'react-native';
import { askAction, type SheetAction } from '~/components/sheets/ask-action';
import { askListName } from '~/components/sightings/ask-list-name';
import { IconButton } from '~/components/ui/IconButton';
import { Text } from '~/components/ui/Text';
import { t } from '~/i18n';
import { GENERAL_LIST, type CountedList } from '~/lib/sightings/sighting';
import { foldText } from '~/lib/text';
import { changeListName, removeList } from '~/stores/lists';

function askToDelete({ id, name, count }: CountedList): void {
  const destroy: SheetAction = {
    label: count > 0 ? t('lists.deleteSightings') : t('lists.delete'),
    look: 'danger',
    run: () => void removeList(id, 'delete'),
  };
  const move: SheetAction = {
    label: t('lists.moveSightings'),
    look: 'primary',
    run: () => void removeList(id, 'move'),
  };
  const isGeneral = foldText(name) === foldText(GENERAL_LIST);
  const holds = t('lists.holds', { name, count });

  askAction({
    title: t('lists.deleteTitle'),
    message: isGeneral && count > 0 ? `${holds} ${t('lists.generalHint')}` : holds,
    actions: isGeneral || count === 0 ? [destroy] : [move, destroy],
  });
}

export function ListRow({ list }: { list: CountedList }) {
  const { id, name, count } = list;
  return (
    <View testID="list" className="flex-row items-center gap-2 px-3.5 py-2.5">
      <View className="flex-1">
        <Text face="strong">{name}</Text>
        <Text tone="muted">{t('sightings.count', { count })}</Text>
      </View>
      <IconButton
        icon="create-outline"
        label={t('lists.rename', { name })}
        onPress={() => askListName((typed) => changeListName(id, typed), name)}
      />
      <IconButton
        icon="trash-outline"
        label={t('lists.deleteNamed', { name })}
        onPress={() => askToDelete(list)}
      />
    </View>
  );
}
