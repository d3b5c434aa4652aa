import { t } from '~/i18n';
import type { Sighting } from '~/lib/sightings/sighting';
import { formatDay } from '~/lib/sightings/timestamps';
import { preview } from '~/lib/text';
import { SpeciesSummary } from '../species/SpeciesSummary';
import { Text } from '../ui/Text';

const PREVIEW_CHARACTERS = 56;

export function SightingSummary({ sighting }: { sighting: Sighting }) {
  return (
    <SpeciesSummary speciesId={sighting.speciesId}>
      <Text>
        {[formatDay(sighting.observedAt), sighting.placeName].filter(Boolean).join(' · ')}
      </Text>
      {sighting.note !== '' && (
        <Text tone="muted">{preview(sighting.note, PREVIEW_CHARACTERS)}</Text>
      )}
      {!sighting.position && <Text tone="warning">{t('position.none')}</Text>}
    </SpeciesSummary>
  );
}
