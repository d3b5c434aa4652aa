import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '~/i18n';
import { widestWord } from '~/lib/word-width';
import { useCatalogue } from '~/stores/app';
import { useTheme } from '~/theme/ThemeProvider';
import { useColumn } from '../layout/measures';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { SpeciesNames } from './Names';
import { Picture } from './Picture';

const THUMBNAIL = 60;
/** The card's border and padding, and the gap after the thumbnail. */
const TRIM = 38;

export function TouchWarning() {
  return (
    <Badge
      tone="danger"
      icon="warning"
      label={t('species.caution.touch')}
      className="my-0.5 self-start"
    />
  );
}

interface Props {
  speciesId: number;
  /** The width of whatever shares the row. */
  beside?: number;
  /** Lines below the names. */
  children?: ReactNode;
}

/** A leaf thumbnail and both names. The thumbnail gives way where a name would not fit beside it. */
export function SpeciesSummary({ speciesId, beside = 0, children }: Props) {
  const species = useCatalogue().species.get(speciesId);
  const { em } = useTheme();
  const room = useColumn().columnWidth - TRIM - THUMBNAIL - beside;
  const roomy = !species || widestWord(species.english, species.latin) * em <= room;

  return (
    <View className="shrink grow flex-row gap-3 px-3 py-2.5">
      {roomy && (
        <View
          className="items-center justify-center overflow-hidden rounded-xl bg-paper"
          style={{ width: THUMBNAIL, height: THUMBNAIL }}
        >
          {species ? (
            <Picture file={species.leafDrawing} />
          ) : (
            <Icon name="help" tone="on-paper" size={30} />
          )}
        </View>
      )}
      <View className="flex-1 justify-center">
        <SpeciesNames speciesId={speciesId} />
        {children}
      </View>
    </View>
  );
}
