import { ScrollView } from 'react-native';
import { LongList } from '~/components/layout/LongList';
import { SightingSummary } from '~/components/sightings/SightingSummary';
import { Card, CardSlice } from '~/components/ui/Card';
import { ErrorState } from '~/components/ui/EmptyState';
import { Tappable } from '~/components/ui/Tappable';
import { closeSheet } from '~/stores/sheet';
import { useSightingsById } from '~/stores/sightings';

type OnOpen = (id: string) => void;

/** The card of the pin that was tapped. */
export function PinCard({ id, onOpen }: { id: string; onOpen: OnOpen }) {
  const sighting = useSightingsById([id]).data?.[0];
  if (!sighting) return null;
  return (
    <Card className="shrink self-stretch">
      <ScrollView>
        <Tappable testID="pin-card" onPress={() => onOpen(sighting.id)}>
          <SightingSummary sighting={sighting} />
        </Tappable>
      </ScrollView>
    </Card>
  );
}

/** Sightings that have no pin of their own: stacked on one spot, or with no position. */
export function SightingsSheet({ ids, onOpen }: { ids: string[]; onOpen: OnOpen }) {
  const { data: sightings = [], error, refetch } = useSightingsById(ids);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <LongList
      data={sightings}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === sightings.length - 1}>
          <Tappable
            testID="sighting"
            onPress={() => {
              closeSheet();
              onOpen(item.id);
            }}
          >
            <SightingSummary sighting={item} />
          </Tappable>
        </CardSlice>
      )}
    />
  );
}
