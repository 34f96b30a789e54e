import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import path from 'node:path';

const internet = 'android.permission.INTERNET';
const debugBuildTypes = ['debug', 'debugOptimized'];

/** A debug build loads its JavaScript from Metro. Its manifest outranks the main one, which blocks INTERNET. */
const withDebugInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, ['android', async (mod) => {
    for (const buildType of debugBuildTypes) {
      const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', buildType, 'AndroidManifest.xml');
      const document = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
      const others = document.manifest['uses-permission']?.filter((permission) => permission.$['android:name'] !== internet) ?? [];
      document.manifest['uses-permission'] = [...others, { $: { 'android:name': internet, 'tools:node': 'replace' } }];
      await AndroidConfig.Manifest.writeAndroidManifestAsync(file, document);
    }
    return mod;
  }]);

export default withDebugInternet;
