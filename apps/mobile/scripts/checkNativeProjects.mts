// The checks of android/ and ios/ that need neither platform's SDK.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { execa } from 'execa';
import { version } from '../app.json';
import { dependencies } from '../package.json';
import { APP_DIRECTORY, BUILD_DIRECTORY, MODULES_DIRECTORY } from './paths.mts';

const IOS_ONLY_PACKAGES = ['@react-native-community/blur'];
const XCODE_PROJECT = 'ios/Ginnel.xcodeproj/project.pbxproj';
const RELATIVE_PATH_PATTERN = /(?<=["' ])\.\.\/[\w@./-]+/g;
/** Each build file, with the directory that its relative paths start from. */
const BUILD_FILES = {
  'android/settings.gradle': 'android',
  'android/app/build.gradle': 'android/app',
  'ios/Podfile': 'ios',
  'ios/Ginnel.xcodeproj/xcshareddata/xcschemes/Ginnel.xcscheme': 'ios',
  [XCODE_PROJECT]: 'ios',
};

const runCommand = execa({ preferLocal: true, cwd: APP_DIRECTORY });

function readAppFile(relativePath: string): string {
  return readFileSync(path.join(APP_DIRECTORY, relativePath), 'utf8');
}

function checkRelativePaths() {
  for (const [buildFile, baseDirectory] of Object.entries(BUILD_FILES)) {
    const relativePaths = readAppFile(buildFile).match(RELATIVE_PATH_PATTERN);
    assert(relativePaths, `${buildFile} has no relative path to check`);
    for (const relativePath of relativePaths) {
      assert(
        existsSync(path.join(APP_DIRECTORY, baseDirectory, relativePath)),
        `${buildFile} refers to ${relativePath}, which does not exist`,
      );
    }
  }
}

/** Gradle reads the version and the fonts from their sources, but Xcode holds copies. */
function checkXcodeProject() {
  const project = readAppFile(XCODE_PROJECT);
  const infoPlist = readAppFile('ios/Ginnel/Info.plist');
  for (const [, projectVersion] of project.matchAll(
    /MARKETING_VERSION = (.+);/g,
  )) {
    assert(
      projectVersion === version,
      `MARKETING_VERSION must be ${version} as in app.json, got ${projectVersion}`,
    );
  }
  const fontFiles = readdirSync(path.join(APP_DIRECTORY, 'assets/fonts'));
  for (const fontFile of fontFiles.filter(name => name.endsWith('.ttf'))) {
    assert(
      project.includes(`${fontFile} in Resources`),
      `${XCODE_PROJECT} lacks ${fontFile}`,
    );
    assert(infoPlist.includes(fontFile), `UIAppFonts lacks ${fontFile}`);
  }
}

function hasNativeCode(packageName: string): boolean {
  const fileNames = readdirSync(path.join(MODULES_DIRECTORY, packageName));
  return fileNames.some(fileName => fileName.endsWith('.podspec'));
}

async function checkAutolinking() {
  const config = JSON.parse((await runCommand`react-native config`).stdout);
  const nativePackages = Object.keys(dependencies)
    .filter(packageName => packageName !== 'react-native')
    .filter(hasNativeCode);
  for (const packageName of nativePackages) {
    const { android, ios } = config.dependencies[packageName]?.platforms ?? {};
    assert(ios, `${packageName} is not linked on iOS`);
    assert(
      android || IOS_ONLY_PACKAGES.includes(packageName),
      `${packageName} is not linked on Android`,
    );
  }
  console.log(`Autolinking finds all ${nativePackages.length} native packages`);
}

async function checkCodegen() {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'codegen');
  await runCommand`react-native codegen --platform all --outputPath ${outputDirectory}`;
  console.log('Codegen succeeds for Android and iOS');
}

checkRelativePaths();
checkXcodeProject();
await checkAutolinking();
await checkCodegen();
