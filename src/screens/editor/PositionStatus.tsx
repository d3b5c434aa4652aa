import { Announced } from '~/components/ui/Announced';
import { Chip } from '~/components/ui/Button';
import { Callout } from '~/components/ui/Callout';
import { Text } from '~/components/ui/Text';
import { t } from '~/i18n';
import { formatCoordinates } from '~/lib/map/coordinates';
import { isRough, type Position } from '~/lib/sightings/sighting';
import { useServices } from '~/stores/app';
import { locate } from '~/stores/editor/position';
import { useEditor } from '~/stores/editor/state';

function describeSource(position: Position): string {
  if (position.source === 'manual') return t('position.manual');
  // Rounded up, so that a fix which draws the warning never reads "100 m".
  return position.accuracyM === null
    ? t('position.gps')
    : t('position.gpsWithin', { meters: Math.ceil(position.accuracyM) });
}

/** Where the position came from, and its coordinates. */
export function PositionStatus({ position }: { position: Position | null }) {
  const searching = useEditor((editor) => editor.gps === 'searching');
  const source = position ? describeSource(position) : t('position.none');
  const status = searching ? t('position.status.searching') : source;
  return (
    <Announced testID="position" message={status} className="max-w-full grow">
      <Text face="strong">{status}</Text>
      {position && <Text tone="muted">{formatCoordinates(position)}</Text>}
    </Announced>
  );
}

/** What went wrong with GPS, if anything, and what to do about it. */
export function GpsAdvice({ position }: { position: Position | null }) {
  const { location } = useServices();
  const gps = useEditor((editor) => editor.gps);
  if (gps === 'searching' || (gps === 'idle' && !(position && isRough(position)))) return null;
  return (
    <Callout
      tone="warning"
      icon="warning-outline"
      message={gps === 'idle' ? t('position.rough') : t(`position.status.${gps}`)}
    >
      {gps === 'denied' && (
        <Chip label={t('position.openSettings')} onPress={() => location.openSettings()} />
      )}
      <Chip label={t('position.retryGps')} onPress={() => void locate('asked')} />
    </Callout>
  );
}
