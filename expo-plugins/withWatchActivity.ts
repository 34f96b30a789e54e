import { type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

/** Makes MainActivity extend the module's WatchActivity, which receives intents and results before React is ready. */
const withWatchActivity: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    const contents = mod.modResults.contents
      .replace(/^import com\.facebook\.react\.ReactActivity$/m, 'import app.wearosnotes.watch.WatchActivity')
      .replace('class MainActivity : ReactActivity()', 'class MainActivity : WatchActivity()');
    if (!contents.includes('watch.WatchActivity') || !contents.includes(': WatchActivity()')) {
      throw new Error("Expo's MainActivity template has changed: update withWatchActivity.");
    }
    mod.modResults.contents = contents;
    return mod;
  });

export default withWatchActivity;
