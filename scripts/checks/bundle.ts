import path from 'node:path';
import {type Platform, resolvePath} from '../project';

const MAX_BYTE_COUNT = 6_500_000;

export interface Bundle {
  platform: Platform;
  byteCount: number;
  /** Absolute paths of the bundled modules. */
  sourcePaths: string[];
}

export function findBundleProblems({
  platform,
  byteCount,
  sourcePaths,
}: Bundle): string[] {
  const problems = sourcePaths
    .filter(sourcePath => sourcePath.startsWith(resolvePath('dev') + path.sep))
    .map(sourcePath => `The ${platform} bundle includes ${sourcePath}.`);
  if (byteCount > MAX_BYTE_COUNT) {
    problems.push(
      `The ${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTE_COUNT}.`,
    );
  }
  return problems;
}
