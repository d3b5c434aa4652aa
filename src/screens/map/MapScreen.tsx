import { useIsFocused } from '@react-navigation/native';
import { Header } from '~/components/layout/Header';
import { Measured } from '~/components/layout/Measured';
import { Screen } from '~/components/layout/Screen';
import { ErrorState } from '~/components/ui/EmptyState';
import { t } from '~/i18n';
import { usePlacedSightings } from '~/stores/sightings';
import { SightingsMap } from './SightingsMap';

export function MapScreen() {
  const { data, error, refetch } = usePlacedSightings(useIsFocused());
  return (
    <Screen header={<Header title={t('tabs.Map')} />}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Measured>{(size) => data && <SightingsMap {...data} size={size} />}</Measured>
      )}
    </Screen>
  );
}
