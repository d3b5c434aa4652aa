import { askText } from '~/components/sheets/ask-text';
import { t } from '~/i18n';
import type { Point } from '~/lib/map/camera';
import { parseCoordinates } from '~/lib/map/coordinates';

export const askCoordinates = (onPlace: (point: Point) => void): void =>
  askText(t('position.type'), {
    label: t('position.coordinates'),
    placeholder: t('position.example'),
    // The number pads lack a minus sign, a comma or compass letters.
    keyboardType: 'numbers-and-punctuation',
    autoCorrect: false,
    submitLabel: t('position.place'),
    async submit(text) {
      const point = parseCoordinates(text);
      if (typeof point === 'string') throw new Error(t(`position.faults.${point}`));
      onPlace(point);
    },
  });
