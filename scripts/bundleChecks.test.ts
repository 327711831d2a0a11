import {listBundleErrors} from './bundleChecks';

test('accepts bytecode of exactly 6 MB', () => {
  const bundle = {bytecodeSizeBytes: 6_000_000, sourcePaths: ['index.js']};

  expect(listBundleErrors(bundle)).toEqual([]);
});

test('rejects bytecode above 6 MB', () => {
  const bundle = {bytecodeSizeBytes: 6_000_001, sourcePaths: ['index.js']};

  expect(listBundleErrors(bundle)).toEqual([
    'bytecode is 6000001 bytes; the limit is 6000000',
  ]);
});

test.each(['dev/testLogins.ts', 'node_modules/react-native-web/dist/index.js'])(
  'rejects a bundle that contains %s',
  sourcePath => {
    const bundle = {bytecodeSizeBytes: 1, sourcePaths: [sourcePath]};

    expect(listBundleErrors(bundle)).toEqual([
      `bundle contains development module ${sourcePath}`,
    ]);
  },
);

test("accepts a library's own dev directory", () => {
  const bundle = {
    bytecodeSizeBytes: 1,
    sourcePaths: ['node_modules/library/dev/index.js'],
  };

  expect(listBundleErrors(bundle)).toEqual([]);
});
