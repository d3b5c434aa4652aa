import { t } from '~/i18n';
import { TEXT_RULES } from '~/lib/sightings/limits';
import { askText } from '../sheets/ask-text';

/** Asks for a new list's name or, given the current one, a new name for it. */
export const askListName = (accept: (name: string) => unknown, current?: string): void =>
  askText(current ? t('lists.renameTitle') : t('lists.add'), {
    label: t('lists.name'),
    initial: current,
    rule: TEXT_RULES.listName,
    submitLabel: t('common.done'),
    async submit(typed) {
      const name = TEXT_RULES.listName.tidy(typed);
      if (name === '') throw new Error(t('lists.nameMissing'));
      await accept(name);
    },
  });
