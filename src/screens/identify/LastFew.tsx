import { useNavigation } from '@react-navigation/native';
import { SpeciesChoice } from '~/components/species/SpeciesChoice';
import { RowCard } from '~/components/ui/Card';
import type { Species } from '~/lib/species';

/** With so few left, their leaves settle it sooner than another question would. */
const FEW = 3;

export function LastFew({ matches }: { matches: Species[] }) {
  const navigation = useNavigation();
  if (matches.length === 0 || matches.length > FEW) return null;
  return (
    <RowCard>
      {matches.map((species) => (
        <SpeciesChoice
          key={species.id}
          species={species}
          onPress={({ id }) => navigation.navigate('Species', { id })}
        />
      ))}
    </RowCard>
  );
}
