import { useEffect, useState } from 'react';
import { useServices } from '~/stores/app';

// The map reports no failure, so tiles that have not come by now count as unreachable.
const LOAD_DEADLINE_MS = 10_000;

export function useOnline(): boolean {
  const { watchConnection } = useServices();
  const [online, setOnline] = useState(true);
  useEffect(() => watchConnection(setOnline), [watchConnection]);
  return online;
}

/** Whether a map is without its tiles, and the `onLoad` to give that map. */
export function useTiles() {
  const { MapView } = useServices();
  const online = useOnline();
  const [progress, setProgress] = useState<'loading' | 'late' | 'loaded'>('loading');
  useEffect(() => {
    if (progress !== 'loading') return;
    const deadline = setTimeout(() => setProgress('late'), LOAD_DEADLINE_MS);
    return () => clearTimeout(deadline);
  }, [progress]);
  return {
    missing: !MapView || !online || progress === 'late',
    onLoad: () => setProgress('loaded'),
  };
}
