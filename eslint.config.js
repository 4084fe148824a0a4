const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const missing = require('./test/hermes/missing.json');

// What each folder under src/ may import. Problem codes are typed by the message keys.
const LAYERS = {
  log: [],
  domain: ['i18n/messages'],
  formats: ['domain'],
  i18n: ['domain'],
  design: [],
  native: ['formats', 'domain', 'i18n', 'log'],
  api: ['formats', 'domain', 'log'],
  data: ['formats', 'domain', 'native/contracts', 'log'],
  services: ['data', 'api', 'native', 'formats', 'domain', 'i18n', 'log'],
  context: ['services', 'native/contracts', 'formats', 'domain', 'i18n', 'log'],
  components: ['design', 'domain', 'i18n', 'log'],
  features: ['context', 'components', 'design', 'services', 'native', 'formats', 'domain', 'i18n', 'log'],
  navigation: ['features', 'context', 'components', 'design', 'services', 'native', 'domain', 'i18n', 'log'],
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

const HERMES = 'Hermes lacks this on at least one platform.';
const NOT_ON_HERMES = [
  ...Object.entries(missing.statics).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property })),
  ),
  ...Object.values(missing.methods).flatMap((properties) => properties.map((property) => ({ property }))),
].map((builtIn) => ({ ...builtIn, message: HERMES }));
const OPTIONS_NOT_ON_HERMES = { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: HERMES };

const SOURCE = ['App.tsx', 'index*.ts', 'src/**/*.{ts,tsx}'];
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
  if (['log', 'domain', 'formats', 'data', 'api', 'services'].includes(layer)) patterns.push(NO_PLATFORM_IMPORTS);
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
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-properties': ['error', ...NOT_ON_HERMES],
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
        ...NOT_ON_HERMES,
        ...NETWORK_MEMBERS.map((property) => ({ property, message: NETWORK })),
        { object: 'Alert', property: 'alert', message: 'It does nothing in a browser: use useConfirm.' },
      ],
      'no-restricted-syntax': [
        'error',
        OPTIONS_NOT_ON_HERMES,
        {
          selector: `:matches(ImportExpression, CallExpression[callee.name="require"]) > Literal[value=/^(axios|expo.fetch)/]`,
          message: NETWORK,
        },
      ],
    },
  },
  ...Object.entries(LAYERS).map(layerRules),
]);
