import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Declares a watch app that needs no phone. */
const withWatchApp: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const watch = 'android.hardware.type.watch';
    const otherFeatures = manifest['uses-feature']?.filter((feature) => feature.$['android:name'] !== watch) ?? [];
    manifest['uses-feature'] = [...otherFeatures, { $: { 'android:name': watch, 'android:required': 'true' } }];

    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, 'com.google.android.wearable.standalone', 'true');
    AndroidConfig.Manifest.addUsesLibraryItemToMainApplication(application, { name: 'com.google.android.wearable', required: false });
    return mod;
  });

export default withWatchApp;
