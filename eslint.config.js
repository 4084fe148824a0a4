const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// What each folder under src/ may import. The message catalogue is pure text, so every layer may use it.
const LAYERS = {
  domain: ['i18n/t'],
  i18n: ['domain'],
  design: [],
  native: ['domain', 'i18n'],
  api: ['domain'],
  data: ['domain', 'native/contracts'],
  services: ['data', 'api', 'native', 'domain', 'i18n'],
  context: ['services', 'domain'],
  components: ['design', 'domain', 'i18n'],
  features: [
    'context',
    'components',
    'design',
    'services',
    'domain',
    'i18n',
    'navigation/routes',
    'native/contracts',
    'native/feedback',
    'native/systemSettings',
  ],
  navigation: [
    'features',
    'context',
    'components',
    'design',
    'services',
    'domain',
    'i18n',
    'native/contracts',
    'native/restart',
  ],
};

const NETWORK = 'Only src/api may touch a network.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'RTCPeerConnection', 'WebTransport'];
const NETWORK_MEMBERS = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
];
const NETWORK_MODULES = '^(axios|expo/fetch|(node:)?(https?|net))($|/)';
const NO_NETWORK_IMPORTS = { regex: NETWORK_MODULES, message: NETWORK };
const NO_PLATFORM_IMPORTS = { regex: '^(react|expo|@expo|@react)', message: 'This layer is plain TypeScript.' };

const SOURCE = ['App.tsx', 'index.ts', 'src/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.{ts,tsx}'];

function layerRules([layer, allowed]) {
  const permitted = allowed.map((path) => `${path}($|/)`).join('|') || '$';
  const others = Object.keys(LAYERS)
    .filter((other) => other !== layer)
    .join('|');
  // features/data is a feature, not the data layer, which lies two levels up from there.
  const up = layer === 'features' ? '(\\.\\./){2,}' : '(\\.\\./)+';
  const patterns = [
    { regex: `^${up}(?!${permitted})(${others})/`, message: `${layer} may import only: ${allowed.join(', ')}.` },
  ];
  if (layer !== 'api') patterns.push(NO_NETWORK_IMPORTS);
  if (['domain', 'i18n', 'data', 'api', 'services'].includes(layer)) patterns.push(NO_PLATFORM_IMPORTS);
  return { files: [`src/${layer}/**`], ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['dist/', 'dist-native/', '.expo/', 'ios/', 'android/', 'test-results/'] },
  expo,
  {
    files: ['*.js', 'scripts/**', 'plugins/**', 'test/**', 'bench/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/phone/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright's fixtures call a function named "use".
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: SOURCE,
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [NO_NETWORK_IMPORTS] }],
    },
  },
  {
    files: SOURCE,
    ignores: [...TESTS, 'src/api/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK })),
        { name: 'parseFloat', message: 'Use readAmount.' },
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_MEMBERS.map((property) => ({ property, message: NETWORK })),
        { object: 'Alert', property: 'alert', message: 'It does nothing in a browser: use useConfirm.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `:matches(ImportExpression, CallExpression[callee.name="require"]) > Literal[value=/^(axios|expo.fetch)/]`,
          message: NETWORK,
        },
      ],
    },
  },
  ...Object.entries(LAYERS).map(layerRules),
]);
