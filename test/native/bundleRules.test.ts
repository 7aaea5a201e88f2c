import { findBundleFaults } from '../../mobile/scripts/bundleRules';

const ROOT = '/home/dev/test/earshot';
const faultsOf = (bytes, ...files) =>
  findBundleFaults({ bytes, sources: files.map(file => `${ROOT}/${file}`) }, ROOT);

test('the app and its libraries may be released, wherever the checkout lies', () => {
  expect(
    faultsOf(6_000_000, 'mobile/index.js', 'protocol/src/frame.ts', 'node_modules/a/dev/b.js'),
  ).toEqual([]);
});

test.each([
  'dev/seed.ts',
  'test/support/fakeClock.ts',
  'node_modules/react-native-web/dist/index.js',
])('%s may not', file => {
  expect(faultsOf(1, file)).toEqual([`holds ${file}`]);
});

test('nor may more than 6 MB', () => {
  expect(faultsOf(6_000_001)).toEqual(['is over 6.00 MB of JavaScript']);
});
