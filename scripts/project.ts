import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export interface PackageManifest {
  version: string;
  dependencies: Record<string, string>;
  codegenConfig?: {name: string; includesGeneratedCode?: boolean};
}

export function resolvePath(...segments: string[]): string {
  return path.resolve(PROJECT_ROOT, ...segments);
}

export function readText(filePath: string): string {
  return readFileSync(resolvePath(filePath), 'utf8');
}

export function readPackageManifest(directory: string): PackageManifest {
  return JSON.parse(readText(path.join(directory, 'package.json')));
}

/** Runs a script of the react-native package and returns its standard output. */
export function runReactNative(script: string, args: string[]): string {
  return execFileSync(
    process.execPath,
    [resolvePath('node_modules/react-native', script), ...args],
    {cwd: PROJECT_ROOT, encoding: 'utf8', maxBuffer: Infinity},
  );
}

/** Prints each problem and makes the process fail if there is any. */
export function reportProblems(problems: string[]): void {
  for (const problem of problems) {
    console.error(`error: ${problem}`);
    process.exitCode = 1;
  }
}
