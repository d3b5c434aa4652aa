import { useMemo, useState } from 'react';
import { MapNote, MapPanel } from '~/components/map/MapPanel';
import { useOpenEditor } from '~/components/sightings/use-open-editor';
import { useNameOf } from '~/components/species/Names';
import { IconButton } from '~/components/ui/IconButton';
import { t } from '~/i18n';
import { cameraFitting, type Camera, type Size } from '~/lib/map/camera';
import { clusterSightings, type PlacedSighting, type Spot } from '~/lib/map/clusters';
import type { MapMarker } from '~/services/map';
import { openSheet } from '~/stores/sheet';
import { MapFilters } from './MapFilters';
import { PinCard, StackedSightings } from './SightingCards';

interface Props {
  placed: PlacedSighting[];
  /** How many sightings have no position. */
  unplaced: number;
  size: Size;
}

export function SightingsMap({ placed, unplaced, size }: Props) {
  const nameOf = useNameOf();
  const { editSighting } = useOpenEditor();
  // Both take time in proportion to the log, and must not run again on a pan.
  const clusters = useMemo(() => clusterSightings(placed), [placed]);
  const fitted = useMemo(() => cameraFitting(placed, size), [placed, size]);

  // The user's view holds until the sightings cover different ground.
  const ground = `${fitted.lat} ${fitted.lon}`;
  const [moved, setMoved] = useState<{ ground: string; camera: Camera }>();
  const camera = moved?.ground === ground ? moved.camera : fitted;
  const moveTo = (to: Camera) => setMoved({ ground, camera: to });

  const [selectedId, setSelectedId] = useState<string>();
  const spots = clusters.spotsIn(camera, size);
  const selected = spots.find(({ id }) => id === selectedId);

  const press = (spot: Spot) => {
    if (spot.kind === 'sighting') return setSelectedId(spot.id);
    const zoom = clusters.zoomToSplit(spot.clusterId);
    if (zoom !== undefined) return moveTo({ lat: spot.lat, lon: spot.lon, zoom });
    openSheet({
      title: t('map.here', { count: spot.count }),
      tall: true,
      content: (
        <StackedSightings ids={clusters.sightingIdsIn(spot.clusterId)} onOpen={editSighting} />
      ),
    });
  };
  const toMarker = (spot: Spot): MapMarker => ({
    ...spot,
    label:
      spot.kind === 'sighting'
        ? nameOf(spot.speciesId)
        : t('sightings.count', { count: spot.count }),
    selected: spot === selected,
    onPress: () => press(spot),
  });

  const note =
    unplaced > 0 ? t('map.unplaced', { count: unplaced }) : placed.length === 0 && t('map.empty');

  return (
    <MapPanel
      camera={camera}
      onCameraChange={moveTo}
      markers={spots.map(toMarker)}
      onPress={() => setSelectedId(undefined)}
      top={<MapFilters />}
      extraButton={
        <IconButton icon="scan-outline" label={t('map.fit')} onPress={() => setMoved(undefined)} />
      }
      bottom={
        selected ? (
          <PinCard id={selected.id} onOpen={editSighting} />
        ) : (
          note && <MapNote text={note} />
        )
      }
    />
  );
}
