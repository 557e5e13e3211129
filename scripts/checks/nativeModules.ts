import {existsSync, readdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {
  type Platform,
  PROJECT_ROOT,
  readPackageManifest,
  resolvePath,
  runReactNative,
} from '../project';

const IOS_ONLY_PACKAGES = ['@invertase/react-native-apple-authentication'];

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
}

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const directory = resolvePath('node_modules', packageName);
  return platform === 'ios'
    ? readdirSync(directory).some(fileName => fileName.endsWith('.podspec'))
    : existsSync(path.join(directory, 'android/src/main')) &&
        !IOS_ONLY_PACKAGES.includes(packageName);
}

/** Lists the dependencies whose native code belongs in the platform's app. */
export function listNativePackages(platform: Platform): string[] {
  return Object.keys(readPackageManifest('.').dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name, platform),
  );
}

export function findAutolinkingProblems(platform: Platform): string[] {
  const {dependencies}: AutolinkingConfig = JSON.parse(
    runReactNative('cli.js', ['config', `--platform=${platform}`]),
  );
  return listNativePackages(platform)
    .filter(name => !dependencies[name]?.platforms[platform])
    .map(name => `${name} is not autolinked on ${platform}.`);
}

export function findCodegenProblems(platform: Platform): string[] {
  const outputDirectory = resolvePath('build/codegen', platform);
  rmSync(outputDirectory, {recursive: true, force: true});
  runReactNative('scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    // Otherwise React Native's own specs are written into node_modules.
    '--forceOutputPath',
  ]);

  const outputPaths = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  });
  return listNativePackages(platform).flatMap(name => {
    const {codegenConfig} = readPackageManifest(`node_modules/${name}`);
    if (!codegenConfig || codegenConfig.includesGeneratedCode) {
      return [];
    }
    return outputPaths.some(output => output.includes(codegenConfig.name))
      ? []
      : [
          `Codegen produced no ${codegenConfig.name} for ${name} on ${platform}.`,
        ];
  });
}
