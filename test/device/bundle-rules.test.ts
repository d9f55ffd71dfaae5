import { findBundleViolations } from '../../dev/bundle-rules';

const VALID_BUNDLE = {
  sizeBytes: 7_000_000,
  sourcePaths: ['/src/root.tsx', '/node_modules/expo/dev/index.js'],
};

it('accepts a bundle of app code at the size limit', () => {
  expect(findBundleViolations(VALID_BUNDLE)).toEqual([]);
});

it('rejects a bundle over the size limit', () => {
  expect(
    findBundleViolations({ ...VALID_BUNDLE, sizeBytes: 7_000_001 })
  ).toEqual([expect.stringContaining('7000001')]);
});

it.each(['/dev/start.ts', '/test/fakes.ts', '/server/src/main.ts'])(
  'rejects a bundle that contains %s',
  (sourcePath) => {
    const sourcePaths = [...VALID_BUNDLE.sourcePaths, sourcePath];

    expect(findBundleViolations({ ...VALID_BUNDLE, sourcePaths })).toEqual([
      expect.stringContaining(sourcePath),
    ]);
  }
);

it('rejects a source map in an unknown path format', () => {
  const sourcePaths = ['src/root.tsx'];

  expect(findBundleViolations({ ...VALID_BUNDLE, sourcePaths })).toHaveLength(
    1
  );
});
