import { t } from '~/i18n';
import { closeSheet, openSheet } from '~/stores/sheet';
import { Button, type ButtonLook } from '../ui/Button';
import { Text } from '../ui/Text';

export interface SheetAction {
  label: string;
  look: ButtonLook;
  run?: () => void;
}

interface Request {
  title: string;
  message?: string;
  actions: SheetAction[];
  cancelLabel?: string;
}

/** Offers a few actions, and always a way out. */
export function askAction({
  title,
  message,
  actions,
  cancelLabel = t('common.cancel'),
}: Request): void {
  const buttons: SheetAction[] = [...actions, { label: cancelLabel, look: 'outlined' }];
  openSheet({
    title,
    content: (
      <>
        {message && <Text className="mb-1">{message}</Text>}
        {buttons.map(({ label, look, run }) => (
          <Button
            key={label}
            label={label}
            look={look}
            onPress={() => {
              closeSheet();
              run?.();
            }}
          />
        ))}
      </>
    ),
  });
}

export const askToDiscard = (
  wording: Pick<Request, 'title' | 'message'>,
  discard: () => void,
): void =>
  askAction({
    ...wording,
    actions: [{ label: t('common.discard'), look: 'danger', run: discard }],
    cancelLabel: t('common.keepEditing'),
  });
