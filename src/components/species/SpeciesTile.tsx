import { View } from 'react-native';
import { t } from '~/i18n';
import type { Species } from '~/lib/species';
import { WIDEST_NAME, widestWord } from '~/lib/word-width';
import { useTheme } from '~/theme/ThemeProvider';
import { gridOf, GUTTER } from '../layout/measures';
import { Badge } from '../ui/Badge';
import { CARD } from '../ui/Card';
import { Tappable } from '../ui/Tappable';
import { Names } from './Names';
import { Picture } from './Picture';
import { TouchWarning } from './SpeciesSummary';

/** A tile's border, and the padding before its names. */
const TRIM = 12;
/** Given up for the few names that need it. */
const END_PADDING = 8;
const TALLEST_PICTURE = 220;
const INSET_SHARE = 0.38;
const MOST_COLUMNS = 6;

export function useGalleryGrid() {
  const { width, em } = useTheme();
  const within = (margin: number) => ({
    margin,
    ...gridOf(width - 2 * margin, WIDEST_NAME * em + TRIM, 1, MOST_COLUMNS),
  });
  // On a small phone, thinner margins are worth a second column.
  const [usual, thin] = [within(GUTTER), within(GUTTER / 2)];
  return usual.columns === 1 && thin.columns > 1 ? thin : usual;
}

interface Props {
  species: Species;
  width: number;
  onPress: (species: Species) => void;
}

export function SpeciesTile({ species, width, onPress }: Props) {
  const snug =
    widestWord(species.english, species.latin) * useTheme().em > width - TRIM - END_PADDING;
  const height = Math.min(width, TALLEST_PICTURE);
  const inset = Math.round(Math.min(width * INSET_SHARE, height / 2));
  return (
    <Tappable testID="species" className={CARD} style={{ width }} onPress={() => onPress(species)}>
      <View className="bg-paper" style={{ height }}>
        <Picture
          file={species.habitPhoto ?? species.habitDrawing}
          fit={species.habitPhoto ? 'cover' : 'contain'}
        />
        <View
          className="absolute bottom-1.5 right-1.5 overflow-hidden rounded-full border-2 border-card bg-paper p-1"
          style={{ width: inset, height: inset }}
        >
          <Picture file={species.leafDrawing} style={{ flex: 1 }} />
        </View>
        {(species.harmsOnTouch || species.rare) && (
          <View className="absolute inset-x-1.5 top-1.5 items-start">
            {species.harmsOnTouch && <TouchWarning />}
            {species.rare && (
              <Badge tone="warning" label={t('species.rare')} className="self-end" />
            )}
          </View>
        )}
      </View>
      <View className={`py-2 pl-2.5 ${snug ? '' : 'pr-2'}`}>
        <Names of={species} />
      </View>
    </Tappable>
  );
}
