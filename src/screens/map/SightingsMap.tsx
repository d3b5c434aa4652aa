import { useMemo, useState } from 'react';
import { MapNote, MapPanel } from '~/components/map/MapPanel';
import { useOpenEditor } from '~/components/sightings/use-open-editor';
import { useNameOf } from '~/components/species/Names';
import { Chip } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { t } from '~/i18n';
import { cameraFitting, type Camera, type Size } from '~/lib/map/camera';
import { clusterSightings, type PlacedSighting, type Spot } from '~/lib/map/clusters';
import type { MapMarker } from '~/services/map';
import { openSheet } from '~/stores/sheet';
import { MapFilters } from './MapFilters';
import { PinCard, SightingsSheet } from './SightingCards';

interface Props {
  placed: PlacedSighting[];
  unplacedIds: string[];
  size: Size;
}

export function SightingsMap({ placed, unplacedIds, size }: Props) {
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

  const list = (title: string, ids: string[]) =>
    openSheet({ title, tall: true, content: <SightingsSheet ids={ids} onOpen={editSighting} /> });

  const press = (spot: Spot) => {
    const { lat, lon } = spot;
    if (spot.kind === 'sighting') {
      setSelectedId(spot.id);
      // Centered, the pin stands clear of its card.
      return moveTo({ lat, lon, zoom: camera.zoom });
    }
    const zoom = clusters.zoomToSplit(spot.clusterId);
    if (zoom !== undefined) return moveTo({ lat, lon, zoom });
    list(t('map.here', { count: spot.count }), clusters.sightingIdsIn(spot.clusterId));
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

  const unplaced = t('map.unplaced', { count: unplacedIds.length });
  const note =
    unplacedIds.length > 0 ? (
      <Chip
        label={unplaced}
        endIcon="chevron-forward"
        onPress={() => list(unplaced, unplacedIds)}
      />
    ) : (
      placed.length === 0 && <MapNote text={t('map.empty')} />
    );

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
      bottom={selected ? <PinCard id={selected.id} onOpen={editSighting} /> : note}
    />
  );
}
