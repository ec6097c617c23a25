const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'sonner-native',
  'lucide-react-native',
  'react-error-boundary',
  'ofetch',
  'destr',
  'ufo',
  'stemmer',
  'bible-passage-reference-parser',
  'nanoid',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babel, options] = preset.transform['\\.[jt]sx?$'];
  // Jest runs CommonJS, where a screen's `import()` has to become a `require`.
  const transformer = [
    babel,
    { ...options, presets: ['babel-preset-expo'], plugins: ['@babel/plugin-transform-dynamic-import'] },
  ];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/{src,tests}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`, '/generated/.*/'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/phone.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/tests/support/start-server.ts',
  globalTeardown: '<rootDir>/tests/support/stop-server.ts',
  testTimeout: 180_000,
  // The last toast fades a few seconds after its test.
  openHandlesTimeout: 15_000,
};
