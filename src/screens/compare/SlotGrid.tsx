import { useNavigation } from '@react-navigation/native';
import { chunk } from 'es-toolkit';
import { Fragment } from 'react';
import { View } from 'react-native';
import { GRID_GAP, gridOf, GUTTER } from '~/components/layout/measures';
import { SpeciesNames } from '~/components/species/Names';
import { TouchWarning } from '~/components/species/SpeciesSummary';
import { Badge } from '~/components/ui/Badge';
import { Card, RowCard } from '~/components/ui/Card';
import { Tappable } from '~/components/ui/Tappable';
import { Text } from '~/components/ui/Text';
import { t } from '~/i18n';
import { widestWord } from '~/lib/word-width';
import { useCatalogue } from '~/stores/app';
import { useTheme } from '~/theme/ThemeProvider';
import { SlotPicture } from './SlotPicture';
import type { Slot } from './use-slots';

const NARROWEST_SLOT_EMS = 9.5;
/** A slot's border, and the padding around its caption. */
const TRIM = 18;

function Caption({ slot: { speciesId, picture, lines } }: { slot: Slot }) {
  const navigation = useNavigation();
  const species = useCatalogue().species.get(speciesId);
  return (
    <View testID="slot-caption" className="shrink grow py-2 pl-2.5 pr-1.5">
      <Tappable role="link" onPress={() => navigation.navigate('Species', { id: speciesId })}>
        <SpeciesNames speciesId={speciesId} />
      </Tappable>
      {species?.harmsOnTouch && <TouchWarning />}
      {picture?.kind === 'drawing' && picture.type === 'habit' && (
        <Text tone="warning">{t('compare.typicalOutline')}</Text>
      )}
      {lines !== '' && <Text className="mt-1">{lines}</Text>}
    </View>
  );
}

/** Pictures always stand at least two abreast. Where their words would break, captions go below the row. */
export function SlotGrid({ slots }: { slots: Slot[] }) {
  const navigation = useNavigation();
  const { species } = useCatalogue();
  const { width, em } = useTheme();
  const { columns, cellWidth } = gridOf(width - 2 * GUTTER, NARROWEST_SLOT_EMS * em, 2, 4);

  const fitsCell = ({ speciesId, lines }: Slot) => {
    const { english = '', latin = '' } = species.get(speciesId) ?? {};
    return widestWord(english, latin, lines) * em <= cellWidth - TRIM;
  };
  const captionsApart = !slots.every(fitsCell);
  const numberOf = (slot: Slot) => slots.indexOf(slot) + 1;
  const enlarge = (slot: Slot) =>
    navigation.navigate('Viewer', { slides: slots, start: slots.indexOf(slot), comparing: true });

  return chunk(slots, columns).map((row, rowIndex) => (
    <Fragment key={rowIndex}>
      <View className="flex-row" style={{ gap: GRID_GAP }}>
        {row.map((slot) => (
          <Card key={slot.speciesId} style={{ width: cellWidth }}>
            <SlotPicture
              slot={slot}
              number={captionsApart ? numberOf(slot) : undefined}
              onOpen={() => enlarge(slot)}
            />
            {!captionsApart && <Caption slot={slot} />}
          </Card>
        ))}
      </View>
      {captionsApart && (
        <RowCard>
          {row.map((slot) => (
            <View key={slot.speciesId} className="flex-row items-start pl-2.5">
              <Badge label={String(numberOf(slot))} className="mt-2" />
              <Caption slot={slot} />
            </View>
          ))}
        </RowCard>
      )}
    </Fragment>
  ));
}
