import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { askToDiscard } from '~/components/sheets/ask-action';
import { t } from '~/i18n';
import type { Position } from '~/lib/sightings/sighting';
import { locate, setPosition } from '~/stores/editor/position';

/** Any way out of "Set on map" but `finish` asks about a placed pin, and takes back a fix asked for there. */
export function usePinExit(stored: Position | null, pinPlaced: boolean) {
  const navigation = useNavigation();
  const [beforeGps, setBeforeGps] = useState<{ position: Position | null }>();
  const finished = useRef(false);

  usePreventRemove(pinPlaced || beforeGps !== undefined, ({ data }) => {
    const abandon = () => {
      if (beforeGps) setPosition(beforeGps.position);
      navigation.dispatch(data.action);
    };
    if (finished.current) navigation.dispatch(data.action);
    else if (pinPlaced) askToDiscard({ title: t('position.discardPin') }, abandon);
    else abandon();
  });

  return {
    tryGps() {
      setBeforeGps(beforeGps ?? { position: stored });
      void locate('asked');
    },
    /** With no position given, keeps the sighting's as it now stands. */
    finish(chosen?: Position | null) {
      finished.current = true;
      if (chosen !== undefined) setPosition(chosen);
      navigation.goBack();
    },
  };
}
