import type { ExpoConfig } from 'expo/config';
import identity from './identity.json';
import { version } from './package.json';

const config: ExpoConfig = {
  name: identity.name,
  slug: identity.slug,
  scheme: identity.scheme,
  version,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: identity.bundleIdentifier, supportsTablet: true },
  android: { package: identity.bundleIdentifier },
  web: { bundler: 'metro', output: 'single' },
};

export default config;
