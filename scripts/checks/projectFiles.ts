import {XMLValidator} from 'fast-xml-parser';
import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import {project as openXcodeProject, type ProjectObject} from 'xcode';
import {readPackageManifest, readText, resolvePath} from '../project';

const XML_DIRECTORIES = [
  'android/app/src',
  'ios/Sweatproof',
  'ios/Sweatproof.xcodeproj',
];
const XML_FILE_PATTERN =
  /\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$/;
const XCODE_PROJECT_PATH = 'ios/Sweatproof.xcodeproj/project.pbxproj';
const INFO_PLIST_PATH = 'ios/Sweatproof/Info.plist';

export function findXmlProblems(): string[] {
  return XML_DIRECTORIES.flatMap(directory =>
    readdirSync(resolvePath(directory), {recursive: true, encoding: 'utf8'})
      .filter(fileName => XML_FILE_PATTERN.test(fileName))
      .map(fileName => path.join(directory, fileName)),
  ).flatMap(filePath => {
    const result = XMLValidator.validate(readText(filePath));
    return result === true
      ? []
      : [`${filePath}:${result.err.line}: ${result.err.msg}`];
  });
}

function readXcodeObjects(type: string): Map<string, ProjectObject> {
  const {hash} = openXcodeProject(resolvePath(XCODE_PROJECT_PATH)).parseSync();
  return new Map(
    Object.entries(hash.project.objects[type] ?? {}).filter(
      (entry): entry is [string, ProjectObject] => typeof entry[1] !== 'string',
    ),
  );
}

function getObjectPath(object: ProjectObject | undefined): string {
  return object?.path?.replaceAll('"', '') ?? '';
}

export function findMissingXcodeFiles(): string[] {
  const files = readXcodeObjects('PBXFileReference');
  return [...readXcodeObjects('PBXGroup').values()]
    .flatMap(group =>
      (group.children ?? [])
        .map(child => files.get(child.value))
        .filter(file => file?.sourceTree === '"<group>"')
        .map(file =>
          path.posix.join(getObjectPath(group), getObjectPath(file)),
        ),
    )
    .filter(filePath => !filePath.startsWith('Pods/'))
    .filter(filePath => !existsSync(resolvePath('ios', filePath)))
    .map(filePath => `${XCODE_PROJECT_PATH} refers to missing ${filePath}.`);
}

/** Android packages all of assets/fonts; iOS needs two entries for each font. */
export function findUnlinkedFonts(): string[] {
  const files = readXcodeObjects('PBXFileReference');
  const builtFileNames = [...readXcodeObjects('PBXBuildFile').values()].map(
    ({fileRef = ''}) => getObjectPath(files.get(fileRef)),
  );
  const {UIAppFonts} = plist.parse(readText(INFO_PLIST_PATH)) as {
    UIAppFonts: string[];
  };
  return readdirSync(resolvePath('assets/fonts'))
    .filter(font => font.endsWith('.ttf'))
    .filter(
      font => !builtFileNames.includes(font) || !UIAppFonts.includes(font),
    )
    .map(font => `${font} must be an Xcode resource and listed in UIAppFonts.`);
}

/** Gradle reads the version from package.json; Xcode holds a copy. */
export function findVersionMismatches(): string[] {
  const {version} = readPackageManifest('.');
  return [...readXcodeObjects('XCBuildConfiguration').values()]
    .flatMap(({buildSettings}) => buildSettings?.MARKETING_VERSION ?? [])
    .filter(marketingVersion => marketingVersion !== version)
    .map(
      marketingVersion =>
        `MARKETING_VERSION is ${marketingVersion} but package.json has ${version}.`,
    );
}
