import { loadCatalogue } from '~/db/catalogue/load-catalogue';
import { createLog } from '~/db/log/log';
import type { Services } from '~/services/services';
import { useApp } from './app';
import { forgetUnknownState, loadSettings } from './settings';

/** The log is not touched here, so neither its size nor its state can hold up the guide. */
export async function startApp(services: Services): Promise<void> {
  // First, because the text size is needed even to show a failure.
  await loadSettings();
  const catalogueDb = await services.openCatalogue();
  const catalogue = await loadCatalogue(catalogueDb).catch(async (error: unknown) => {
    await catalogueDb.closeAsync();
    throw error;
  });
  forgetUnknownState(catalogue);
  useApp.setState({ services, catalogue, catalogueDb, log: createLog(services.openLog) });
}
