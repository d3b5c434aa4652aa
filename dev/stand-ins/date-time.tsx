import { useState } from 'react';
import { Button } from '~/components/ui/Button';
import { t } from '~/i18n';
import type { WallClock } from '~/lib/sightings/timestamps';
import type { Services } from '~/services/services';
import { closeSheet, openSheet } from '~/stores/sheet';

function DateTimeForm({
  current,
  onPick,
}: {
  current: WallClock;
  onPick: (picked: WallClock) => void;
}) {
  const [clock, setClock] = useState<WallClock | undefined>(current);
  return (
    <>
      <input
        type="datetime-local"
        required
        min="1900-01-01T00:00"
        max="9999-12-31T23:59"
        aria-label={t('editor.when')}
        defaultValue={current}
        onChange={({ target }) => setClock(target.validity.valid ? target.value : undefined)}
        className="min-h-14 rounded-xl border border-line bg-card px-3 font-regular text-body text-ink"
        style={{ colorScheme: 'light dark' }}
      />
      <Button
        label={t('common.done')}
        disabled={!clock}
        onPress={() => {
          closeSheet();
          if (clock) onPick(clock);
        }}
      />
    </>
  );
}

export const pickDateTime: Services['pickDateTime'] = (current, onPick) =>
  openSheet({
    title: t('editor.when'),
    content: <DateTimeForm current={current} onPick={onPick} />,
  });
