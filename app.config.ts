import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Notes',
  slug: 'wear-os-notes',
  version,
  platforms: ['android', 'web'],
  icon: './assets/icon.png',
  android: { package: 'app.wearosnotes' },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
};

export default config;
