import { t } from '~/i18n';
import { Chip } from './Button';

export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  return (
    <Chip
      look="tinted"
      label={label}
      aria-label={t('common.remove', { name: label })}
      endIcon="close"
      onPress={onRemove}
    />
  );
}
