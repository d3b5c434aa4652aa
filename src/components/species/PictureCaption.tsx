import { t } from '~/i18n';
import type { Picture } from '~/lib/pictures';
import { Text } from '../ui/Text';

/** A photo's author and license, or how to read a drawing. */
export function PictureCaption({ picture: { kind, caption } }: { picture: Picture }) {
  return (
    <Text tone="muted">
      {kind === 'photo' ? t('pictures.credit', { credit: caption }) : caption}
    </Text>
  );
}
