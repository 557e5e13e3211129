/** Checks the phone projects with tools that need neither platform's SDK. */
import {
  findAutolinkingProblems,
  findCodegenProblems,
  listNativePackages,
} from './checks/nativeModules';
import {
  findMissingXcodeFiles,
  findUnlinkedFonts,
  findVersionMismatches,
  findXmlProblems,
} from './checks/projectFiles';
import {PLATFORMS, reportProblems} from './project';

console.log('Checking the project files');
reportProblems([
  ...findXmlProblems(),
  ...findMissingXcodeFiles(),
  ...findUnlinkedFonts(),
  ...findVersionMismatches(),
]);

for (const platform of PLATFORMS) {
  const packageCount = listNativePackages(platform).length;
  console.log(
    `Checking autolinking and codegen of ${packageCount} packages on ${platform}`,
  );
  reportProblems([
    ...findAutolinkingProblems(platform),
    ...findCodegenProblems(platform),
  ]);
}
