// Imports run down this list, never up.
const layers = [
  'App.tsx',
  'src/navigators',
  'src/screens',
  'src/sheets.tsx',
  'src/components',
  'src/hooks',
  'src/api',
  'src/device',
  'src/rules',
  'src/constants',
  'src/types',
];

const networkGlobals = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'WebTransport',
  'EventSource',
  'RTCPeerConnection',
];
const noNetwork = 'The app makes no network requests.';
const noClock = 'Rules are pure: take the day as an argument.';

const sharedSyntaxBans = [
  {
    selector: 'MemberExpression[property.name="sendBeacon"]',
    message: noNetwork,
  },
  {
    selector: `MemberExpression[object.name=/^(window|self|global|globalThis)$/][property.name=/^(${networkGlobals.join('|')})$/]`,
    message: noNetwork,
  },
  {
    // The file library can also reach the network.
    selector: 'Identifier[name=/^(downloadFile|uploadFiles)$/]',
    message: noNetwork,
  },
  {
    selector: 'Literal[value=/^#[0-9a-f]{6}$/i]',
    message: 'Colours live in theme.ts.',
  },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: { es2021: true },
  ignorePatterns: ['dist', 'build', 'android', 'ios', '!.*.js'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}', 'web/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          {
            zones: layers.slice(1).map((layer, above) => ({
              target: layer,
              from: layers.slice(0, above + 1),
            })),
          },
        ],
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...networkGlobals.map(name => ({ name, message: noNetwork })),
        ],
        'no-restricted-syntax': ['error', ...sharedSyntaxBans],
      },
    },
    { files: ['src/theme.ts'], rules: { 'no-restricted-syntax': 'off' } },
    {
      files: ['src/rules/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react', 'react-*', '@react-*'] },
        ],
        'no-restricted-syntax': [
          'error',
          ...sharedSyntaxBans,
          {
            selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
            message: noClock,
          },
          {
            selector:
              'MemberExpression[object.name="Date"][property.name="now"]',
            message: noClock,
          },
        ],
      },
    },
    {
      files: ['*.mjs', '__tests__/**', 'e2e/**', 'bench/**', 'scripts/**'],
      env: { node: true, browser: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['__tests__/**'],
      env: { jest: true },
      rules: {
        'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }],
      },
    },
  ],
};
