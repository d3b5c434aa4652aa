import { create } from 'zustand';
import type { Database } from '~/db/database';
import type { Log } from '~/db/log/log';
import type { Catalogue } from '~/lib/catalogue';
import type { Services } from '~/services/services';

interface StartedApp {
  services: Services;
  catalogue: Catalogue;
  catalogueDb: Database;
  log: Log;
}

/** Filled by `startApp`, before any screen is shown. */
export const useApp = create(() => ({}) as StartedApp);

export const useCatalogue = (): Catalogue => useApp((app) => app.catalogue);

export const useServices = (): Services => useApp((app) => app.services);
