import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '~/db/database';
import { installCatalogue, type CatalogueFolder } from './install';

/** plugins/with-backup-rules.ts keeps this folder out of the phone's backup. */
const FOLDER_NAME = 'catalogue';

export async function openCatalogue(): Promise<Database> {
  const bundled = Asset.fromModule(require('../../../../assets/catalogue.db'));
  const directory = new Directory(Paths.document, FOLDER_NAME);
  const fileNamed = (name: string) => new File(directory, name);
  directory.create({ idempotent: true });

  const folder: CatalogueFolder = {
    list: () => directory.list().map(({ name }) => name),
    async copyBundledTo(name) {
      // In a release this uses no network: it finds the file in the app, or unpacks it on Android.
      const { localUri } = await bundled.downloadAsync();
      await new File(localUri!).copy(fileNamed(name));
    },
    // Not File.rename, which copies on Android 7.
    rename: (from, to) => fileNamed(from).move(fileNamed(to)),
    remove: (name) => fileNamed(name).delete(),
    open: (name) => openDatabaseAsync(name, { useNewConnection: true }, directory.uri),
  };
  // Metro gives every bundled file the hash of its content.
  return installCatalogue(folder, bundled.hash!);
}
