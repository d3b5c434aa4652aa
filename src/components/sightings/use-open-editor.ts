import { useNavigation } from '@react-navigation/native';
import { t } from '~/i18n';
import { beginEditing, beginSighting } from '~/stores/editor/open';
import { reportFailure } from '~/stores/notices';

export function useOpenEditor() {
  const navigation = useNavigation();
  const show = (opening: Promise<void>) =>
    void opening.then(() => navigation.navigate('Editor'), reportFailure(t('failed.openEditor')));
  return {
    addSighting: (speciesId: number | null, listName?: string) =>
      show(beginSighting(speciesId, listName)),
    editSighting: (id: string) => show(beginEditing(id)),
  };
}
