import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod, XML } from 'expo/config-plugins';
import path from 'node:path';

const resourceName = 'data_extraction_rules';
const everything = { exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ $: { domain, path: '.' } })) };

/** From Android 12, `allowBackup="false"` can leave transfer to a new device on. These rules exclude every file from both. */
const withoutDataExtraction: ConfigPlugin = (config) => {
  const withRules = withDangerousMod(config, ['android', async (mod) => {
    await XML.writeXMLAsync({
      path: path.join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${resourceName}.xml`),
      xml: { 'data-extraction-rules': { 'cloud-backup': everything, 'device-transfer': everything } },
    });
    return mod;
  }]);
  return withAndroidManifest(withRules, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:dataExtractionRules'] = `@xml/${resourceName}`;
    return mod;
  });
};

export default withoutDataExtraction;
