import path from 'node:path';

const MAX_BYTES = 6_000_000;
const NOT_FOR_RELEASE = /^(dev|test)\/|(^|\/)node_modules\/(react-native-web|@earshot\/dev)\//;

interface Bundle {
  bytes: number;
  /** The absolute paths in its source map. */
  sources: string[];
}

export const inMegabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(2)} MB`;

/** Why a bundle must not be released. Empty when it may. */
export const findBundleFaults = ({ bytes, sources }: Bundle, repoRoot: string): string[] => {
  const faults = sources
    .map(source => path.relative(repoRoot, source).replaceAll(path.sep, '/'))
    .filter(source => NOT_FOR_RELEASE.test(source))
    .map(source => `holds ${source}`);
  if (bytes > MAX_BYTES) faults.push(`is over ${inMegabytes(MAX_BYTES)} of JavaScript`);
  return faults;
};
