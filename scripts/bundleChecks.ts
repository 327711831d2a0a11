const MAX_BYTECODE_SIZE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^dev[\\/]|node_modules[\\/]react-native-web[\\/]/;

export interface BundleSummary {
  bytecodeSizeBytes: number;
  /** The bundled modules, relative to the project root. */
  sourcePaths: string[];
}

/** Returns one message for each reason that a bundle cannot be released. */
export function listBundleErrors({
  bytecodeSizeBytes,
  sourcePaths,
}: BundleSummary): string[] {
  const errors = sourcePaths
    .filter(sourcePath => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
    .map(sourcePath => `bundle contains development module ${sourcePath}`);
  if (bytecodeSizeBytes > MAX_BYTECODE_SIZE_BYTES) {
    errors.push(
      `bytecode is ${bytecodeSizeBytes} bytes; the limit is ${MAX_BYTECODE_SIZE_BYTES}`,
    );
  }
  return errors;
}
