import { t } from '~/i18n';
import type { Named, NameOrder } from '~/lib/species';
import { useCatalogue } from '~/stores/app';
import { useNameOrder } from '~/stores/settings';
import { Text } from '../ui/Text';

export const inOrder = ({ english, latin }: Named, order: NameOrder): [string, string] =>
  order === 'english' ? [english, latin] : [latin, english];

/** Gives any species id its leading name, even one that has left the guide. */
export function useNameOf(): (speciesId: number) => string {
  const { species } = useCatalogue();
  const order = useNameOrder();
  return (id) => species.get(id)?.[order] ?? t('species.unknown', { id });
}

/** The face of a species' leading name when it is a title. */
export const useTitleFace = () => (useNameOrder() === 'latin' ? 'latin-strong' : 'book-strong');

const LATIN_FACES = {
  species: { first: 'latin-strong', second: 'latin' },
  family: { first: 'book-strong', second: 'book' },
} as const;

/** Both names in the user's order. A species' Latin name is italic, a family's upright. */
export function Names({ of, rank = 'species' }: { of: Named; rank?: keyof typeof LATIN_FACES }) {
  const order = useNameOrder();
  const [first, second] = inOrder(of, order);
  return (
    <>
      <Text face={order === 'latin' ? LATIN_FACES[rank].first : 'strong'}>{first}</Text>
      <Text face={order === 'latin' ? 'regular' : LATIN_FACES[rank].second} tone="muted">
        {second}
      </Text>
    </>
  );
}

export function SpeciesNames({ speciesId }: { speciesId: number }) {
  const species = useCatalogue().species.get(speciesId);
  const nameOf = useNameOf();
  return species ? <Names of={species} /> : <Text face="strong">{nameOf(speciesId)}</Text>;
}
