import { AndroidConfig, type ConfigPlugin, withAndroidStyles } from 'expo/config-plugins';

const appTheme = { name: 'AppTheme' };
const launchTheme = { name: 'Theme.App.SplashScreen' };

const items = [
  { parent: appTheme, name: 'android:windowBackground', value: '@android:color/black' },
  // The system's swipe would quit the app from any screen; the app's own goes back one.
  { parent: appTheme, name: 'android:windowSwipeToDismiss', value: 'false' },
  { parent: launchTheme, name: 'android:windowSwipeToDismiss', value: 'false' },
];

/** List this before expo-splash-screen, which rewrites the launch theme: mods run last to first. */
const withWatchTheme: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => {
    for (const item of items) mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, { ...item, add: true });
    return mod;
  });

export default withWatchTheme;
