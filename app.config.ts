import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Stowline',
  slug: 'stowline',
  scheme: 'stowline',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  plugins: ['expo-router', 'expo-sqlite', 'expo-localization'],
};

export default config;
