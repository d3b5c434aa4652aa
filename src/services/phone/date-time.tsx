import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '~/components/ui/Button';
import { t } from '~/i18n';
import { wallClockOf, type WallClock } from '~/lib/sightings/timestamps';
import { closeSheet, openSheet } from '~/stores/sheet';
import { useTheme } from '~/theme/ThemeProvider';
import type { Services } from '../services';

// The pickers deal in instants. They are run in UTC, where every clock time happens exactly once.
const ZONE = 'UTC';
const instantOf = (clock: WallClock) => new Date(`${clock}:00Z`);

type OnPick = (instant: Date) => void;

const openDialog = (mode: 'date' | 'time', value: Date, onPick: OnPick) =>
  DateTimePickerAndroid.open({
    mode,
    value,
    timeZoneName: ZONE,
    onValueChange: (_, picked) => onPick(picked),
  });

function Calendar({ initial, onPick }: { initial: Date; onPick: OnPick }) {
  const { colors } = useTheme();
  const [value, setValue] = useState(initial);
  return (
    <>
      <DateTimePicker
        mode="datetime"
        // The wheels of this mode show no year.
        display="inline"
        accentColor={colors.accent}
        value={value}
        timeZoneName={ZONE}
        onValueChange={(_, picked) => setValue(picked)}
        style={{ alignSelf: 'center' }}
      />
      <Button
        label={t('common.done')}
        onPress={() => {
          closeSheet();
          onPick(value);
        }}
      />
    </>
  );
}

export const pickDateTime: Services['pickDateTime'] = (current, onPick) => {
  const initial = instantOf(current);
  const finish: OnPick = (instant) => onPick(wallClockOf(instant.toISOString()));
  // Android has no picker for both at once.
  if (Platform.OS === 'android')
    openDialog('date', initial, (day) => openDialog('time', day, finish));
  else
    openSheet({ title: t('editor.when'), content: <Calendar initial={initial} onPick={finish} /> });
};
