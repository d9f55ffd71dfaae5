const MAX_BUNDLE_SIZE_BYTES = 7_000_000;
const FORBIDDEN_DIRECTORIES = ['/dev/', '/test/', '/server/'];
const APP_ROOT_PATH = '/src/root.tsx';

interface Bundle {
  readonly sizeBytes: number;
  /** The `sources` of the source map: paths from the repository root, with a leading slash. */
  readonly sourcePaths: readonly string[];
}

/** Returns one message for each rule that a native bundle breaks. */
export function findBundleViolations({
  sizeBytes,
  sourcePaths,
}: Bundle): string[] {
  const violations = sourcePaths
    .filter((sourcePath) =>
      FORBIDDEN_DIRECTORIES.some((prefix) => sourcePath.startsWith(prefix))
    )
    .map((sourcePath) => `the bundle contains ${sourcePath}`);
  // If Metro changed its path format, the directory rule would match nothing.
  if (!sourcePaths.includes(APP_ROOT_PATH)) {
    violations.push(`the source map does not list ${APP_ROOT_PATH}`);
  }
  if (sizeBytes > MAX_BUNDLE_SIZE_BYTES) {
    violations.push(
      `${sizeBytes} bytes exceeds the limit of ${MAX_BUNDLE_SIZE_BYTES}`
    );
  }
  return violations;
}
