import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { askToDiscard } from '~/components/sheets/ask-action';
import { t } from '~/i18n';
import { changedFields, type Draft } from '~/lib/sightings/draft';
import { discardDraft } from '~/stores/editor/close';
import { useEditor } from '~/stores/editor/state';

/** Keeps the screen and the draft in step: neither closes without the other, or unasked. */
export function useLeaving({ fields, untouched }: Draft): void {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { open, restored } = useEditor();
  const atRisk = open && (restored || Object.keys(changedFields(fields, untouched)).length > 0);

  usePreventRemove(atRisk, () => askToDiscard({ title: t('editor.discardTitle') }, discardDraft));

  useEffect(
    () => (atRisk ? undefined : navigation.addListener('beforeRemove', discardDraft)),
    [atRisk, navigation],
  );

  useEffect(() => {
    if (!open && focused) navigation.goBack();
  }, [open, focused, navigation]);
}
