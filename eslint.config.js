const reactNative = require('@react-native/eslint-config/flat');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');
const typescript = require('typescript-eslint');

const tooling = ['./dev', './test', './bench'];
const server = (...subjects) => subjects.map(subject => `./server/src/${subject}`);

const importBoundaries = [
  { target: './protocol', from: ['./server', './mobile', ...tooling] },
  { target: './server', from: ['./mobile', ...tooling] },
  { target: './mobile', from: ['./server', ...tooling] },
  // A press flows one way: frames, incidents, notifications, senders.
  { target: server('incidents'), from: server('frames') },
  { target: server('notifications'), from: server('frames', 'incidents') },
  { target: server('sms', 'push', 'mail'), from: server('frames', 'incidents', 'notifications') },
  {
    target: ['./mobile/src/!(modules)/**', './mobile/src/*.tsx'],
    from: './mobile/src/modules',
    message: 'Only index.js builds the real device. Use the Device that is handed in.',
  },
];

module.exports = [
  { ignores: ['**/dist/', '**/build/', 'mobile/ios/Pods/', 'mobile/vendor/', 'test-results/'] },
  ...reactNative,
  ...typescript.configs.recommended,
  {
    languageOptions: { parser: typescript.parser },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: __dirname, zones: importBoundaries }],
      'no-control-regex': 'error',
      'no-void': 'off',
      'react-native/no-color-literals': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{protocol,server,mobile,dev,bench}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{protocol,server,mobile}/src/**'],
    ignores: ['server/src/{admin,core/command}.ts'],
    rules: { 'no-console': 'error' },
  },
  {
    // tsc checks these against the browser's types.
    files: ['server/public/*.js'],
    rules: { 'no-undef': 'off' },
  },
];
