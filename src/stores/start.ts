import { loadCatalogue } from '~/db/catalogue/load-catalogue';
import { createLog } from '~/db/log/log';
import type { Services } from '~/services/services';
import { useApp } from './app';
import { loadSettings } from './settings';

/** The log is not touched here, so neither its size nor its state can hold up the guide. */
export async function startApp(services: Services): Promise<void> {
  // The text size is needed even to show a failure; the state, only once the states are known.
  await loadSettings();
  const catalogueDb = await services.openCatalogue();
  const catalogue = await loadCatalogue(catalogueDb).catch(async (error: unknown) => {
    await catalogueDb.closeAsync();
    throw error;
  });
  await loadSettings([...catalogue.states.keys()]);
  useApp.setState({ services, catalogue, catalogueDb, log: createLog(services.openLog) });
}
