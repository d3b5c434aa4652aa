import type { Services } from '~/services/services';
import { useControls } from '../controls';

export const watchConnection: Services['watchConnection'] = (report) => {
  const update = () => report(useControls.getState().online && navigator.onLine);
  const listening = new AbortController();
  for (const change of ['online', 'offline'])
    addEventListener(change, update, { signal: listening.signal });
  listening.signal.onabort = useControls.subscribe(update);
  update();
  return () => listening.abort();
};
