// Keeps the user's log and settings in the phone's backup, and the catalogue out of it: Android
// backs up nothing of an app with over 25 MB, and the catalogue can always be installed again.
import path from 'node:path';
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** With these named, Android backs up nothing else: expo-sqlite's folder, and async-storage's. */
const BACKED_UP = {
  include: [{ $: { domain: 'file', path: 'SQLite' } }, { $: { domain: 'database', path: '.' } }],
};

const ANDROID_RULE_FILES = [
  {
    // Android 11 and older.
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: { 'full-backup-content': BACKED_UP },
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: { 'data-extraction-rules': { 'cloud-backup': BACKED_UP, 'device-transfer': BACKED_UP } },
  },
];

// iOS backs up all of Documents but what is marked, and expo-file-system cannot set the mark.
const EXCLUDE_CATALOGUE_SWIFT = `    var catalogueFolder = URL.documentsDirectory.appendingPathComponent("catalogue", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: catalogueFolder, withIntermediateDirectories: true)
    try? catalogueFolder.setResourceValues(notBackedUp)`;

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      );
      for (const { name, xml } of ANDROID_RULE_FILES)
        await XML.writeXMLAsync({ path: path.join(resources, 'xml', `${name}.xml`), xml });
      return mod;
    },
  ]);

const withRulesInManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const { attribute, name } of ANDROID_RULE_FILES) application.$[attribute] = `@xml/${name}`;
    return mod;
  });

const withCatalogueExcluded: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'wingseed-backup-rules',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_CATALOGUE_SWIFT,
      anchor: /return super\.application\(.*didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

const withSettingsIncluded: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return mod;
  });

const withBackupRules: ConfigPlugin = (config) =>
  withPlugins(config, [
    withRuleFiles,
    withRulesInManifest,
    withCatalogueExcluded,
    withSettingsIncluded,
  ]);

export default withBackupRules;
