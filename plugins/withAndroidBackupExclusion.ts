import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';

const RESOURCE_NAME = 'data_extraction_rules';

// Android traverses each domain separately, so excluding `root` does not exclude the others.
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
  $: { domain, path: '.' },
}));

const DATA_EXTRACTION_RULES = {
  'data-extraction-rules': {
    'cloud-backup': { exclude: EXCLUSIONS },
    'device-transfer': { exclude: EXCLUSIONS },
  },
};

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
        xml: DATA_EXTRACTION_RULES,
      });
      return modConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

/**
 * Excludes the app's data from cloud backup and device-to-device transfer on Android 12 and later,
 * where `android:allowBackup="false"` no longer disables the transfer.
 */
const withAndroidBackupExclusion: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesFile, withRulesAttribute]);

export default withAndroidBackupExclusion;
