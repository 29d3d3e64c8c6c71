import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Tafaddal Partner',
  slug: 'tafaddal-partner-preview',
  scheme: 'tafaddal-partner',
  version,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/images/favicon.png' },
};

export default config;
