import { useNavigation } from '@react-navigation/native';
import { SpeciesSummary, TouchWarning } from '~/components/species/SpeciesSummary';
import { RowCard } from '~/components/ui/Card';
import { Tappable } from '~/components/ui/Tappable';
import type { Species } from '~/lib/species';

/** With so few left, their leaves settle it sooner than another question would. */
const FEW = 3;

export function LastFew({ matches }: { matches: Species[] }) {
  const navigation = useNavigation();
  if (matches.length === 0 || matches.length > FEW) return null;
  return (
    <RowCard>
      {matches.map(({ id, harmsOnTouch }) => (
        <Tappable key={id} onPress={() => navigation.navigate('Species', { id })}>
          <SpeciesSummary speciesId={id}>{harmsOnTouch && <TouchWarning />}</SpeciesSummary>
        </Tappable>
      ))}
    </RowCard>
  );
}
