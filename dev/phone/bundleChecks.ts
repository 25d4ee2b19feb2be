export const MAX_BYTECODE_BYTES = 7_000_000;
export const MAX_ASSET_BYTES = 50_000_000;

const LOCAL_HOST = /127\.0\.0\.1|10\.0\.2\.2|localhost/;

export type ReleaseBundle = {
  /** Holds each ASCII string of the program verbatim, including inlined settings. */
  bytecode: Buffer;
  /** Paths are relative to the repository root, with forward slashes. */
  modules: { path: string; source: string }[];
  /** The content, fonts and sounds that the platform packages. */
  assetBytes: number;
};

/**
 * Returns one message for each reason that `bundle` must not ship. `devValues` are strings that only
 * development uses. Libraries mention local hosts themselves, so only our modules are searched for those.
 */
export function findBundleViolations(bundle: ReleaseBundle, devValues: string[]): string[] {
  const ownModules = bundle.modules.filter(({ path }) => !path.includes('node_modules/'));
  const violations = [
    ...ownModules
      .filter(({ path }) => path.startsWith('dev/'))
      .map(({ path }) => `contains the dev module ${path}`),
    ...ownModules
      .filter(({ source }) => LOCAL_HOST.test(source))
      .map(({ path }) => `contains a local address in ${path}`),
    ...devValues
      .filter(value => bundle.bytecode.includes(value))
      .map(value => `contains the dev value "${value}"`),
  ];
  if (bundle.bytecode.length > MAX_BYTECODE_BYTES) {
    violations.push(
      `has ${bundle.bytecode.length} bytes of bytecode; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  if (bundle.assetBytes > MAX_ASSET_BYTES) {
    violations.push(`has ${bundle.assetBytes} bytes of assets; the limit is ${MAX_ASSET_BYTES}`);
  }
  return violations;
}
