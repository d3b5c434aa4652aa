import { View } from 'react-native';
import { Chip } from '~/components/ui/Button';
import { TitledCard } from '~/components/ui/Card';
import { Text } from '~/components/ui/Text';
import { t } from '~/i18n';
import type { Species, SpeciesDetail } from '~/lib/species';
import { useCatalogue } from '~/stores/app';
import { explain } from './Passage';

export function OtherNamesCard({ species: { otherNames, synonyms } }: { species: Species }) {
  if (otherNames.length + synonyms.length === 0) return null;
  return (
    <TitledCard title={t('species.otherNames')}>
      {otherNames.length > 0 && <Text>{otherNames.join(', ')}</Text>}
      {synonyms.length > 0 && (
        <Text face="latin" tone="muted">
          {synonyms.join(', ')}
        </Text>
      )}
    </TitledCard>
  );
}

/** The page's glossary terms again, as targets big enough for any thumb. */
export function TermsCard({ detail: { account, similar } }: { detail: SpeciesDetail }) {
  const prose = [...Object.values(account), ...similar.map(({ difference }) => difference)].join(
    ' ',
  );
  const entries = useCatalogue()
    .markTerms(prose)
    .flatMap(({ entry }) => entry ?? []);
  if (entries.length === 0) return null;
  return (
    <TitledCard title={t('species.terms')}>
      <View className="flex-row flex-wrap gap-2">
        {entries.map((entry) => (
          <Chip key={entry.term} label={entry.term} onPress={() => explain(entry)} />
        ))}
      </View>
    </TitledCard>
  );
}
