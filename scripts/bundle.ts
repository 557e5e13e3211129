/** Builds the release bytecode of both platforms into build/ and checks it. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, rmSync, statSync} from 'node:fs';
import {type Bundle, findBundleProblems} from './checks/bundle';
import {
  type Platform,
  PLATFORMS,
  readText,
  reportProblems,
  resolvePath,
  runReactNative,
} from './project';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermescPath(): string {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}.`);
  }
  return resolvePath('node_modules/hermes-compiler/hermesc', hermescPath);
}

// The options of Metro and hermesc are those of the Gradle and Xcode builds.
function buildBundle(platform: Platform): Bundle {
  const outputDirectory = resolvePath('build', platform);
  const scriptPath = resolvePath(outputDirectory, 'index.js');
  const sourceMapPath = `${scriptPath}.map`;
  const bytecodePath = resolvePath(outputDirectory, 'index.hbc');

  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});
  runReactNative('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  execFileSync(getHermescPath(), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    scriptPath,
  ]);

  return {
    platform,
    byteCount: statSync(bytecodePath).size,
    sourcePaths: JSON.parse(readText(sourceMapPath)).sources,
  };
}

for (const platform of PLATFORMS) {
  console.log(`${platform}: bundling`);
  const bundle = buildBundle(platform);
  console.log(`${platform}: ${(bundle.byteCount / 1e6).toFixed(2)} MB`);
  reportProblems(findBundleProblems(bundle));
}
