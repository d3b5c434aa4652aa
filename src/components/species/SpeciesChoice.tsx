import { t } from '~/i18n';
import type { NameMatch } from '~/lib/search/near-misses';
import type { Species } from '~/lib/species';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { SpeciesSummary, TouchWarning } from './SpeciesSummary';

const CHECK_BOX_ROOM = 38;

interface Props extends NameMatch {
  /** Given only where several may be chosen. */
  checked?: boolean;
  onPress: (species: Species) => void;
}

/** A species as a row to tap. */
export function SpeciesChoice({ species, via, checked, onPress }: Props) {
  const checkable = checked !== undefined;
  return (
    <Tappable
      testID="species"
      role={checkable ? 'checkbox' : 'button'}
      aria-checked={checked}
      className={checkable ? 'flex-row items-center pr-3' : ''}
      onPress={() => onPress(species)}
    >
      <SpeciesSummary speciesId={species.id} beside={checkable ? CHECK_BOX_ROOM : 0}>
        {via && <Text tone="accent">{t('search.alsoCalled', { name: via })}</Text>}
        {species.harmsOnTouch && <TouchWarning />}
      </SpeciesSummary>
      {checkable && (
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          tone={checked ? 'accent' : 'muted'}
          size={26}
        />
      )}
    </Tappable>
  );
}
