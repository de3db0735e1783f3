import {existsSync, readdirSync} from 'node:fs';
import {CHIME_FILE_NAME, SILENCE_FILE_NAME} from '@nativeModules/sounds';
import {
  readProjectFile,
  readProjectFiles,
  resolveProjectPath,
} from './readProjectFile';

const SOURCE_FILE_PATTERN = /\.(swift|mm?)$/;
const infoPlist = readProjectFile('ios/Tallylark/Info.plist');
const privacyManifest = readProjectFile('ios/Tallylark/PrivacyInfo.xcprivacy');
const project = readProjectFile('ios/Tallylark.xcodeproj/project.pbxproj');
const podfile = readProjectFile('ios/Podfile');
const nativeSource = readProjectFiles('ios/Tallylark', SOURCE_FILE_PATTERN);

it('has a non-empty usage string for exactly these capabilities', () => {
  expect(infoPlist.match(/(?<=<key>NS)\w+(?=UsageDescription)/g)).toEqual([
    'FaceID',
    'Microphone',
    'PhotoLibrary',
    'SpeechRecognition',
  ]);
  expect(infoPlist).not.toMatch(/<string><\/string>|<string\/>/);
});

it.each([
  'UIFileSharingEnabled',
  'LSSupportsOpeningDocumentsInPlace',
  'UIBackgroundModes',
  // These keys would move the database out of the directory that is excluded from backup.
  'RNNitroSQLite_',
])('does not set %s', key => {
  expect(infoPlist).not.toContain(key);
});

it('declares no tracking and no collected data', () => {
  expect(privacyManifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
  expect(privacyManifest).toMatch(
    /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
  );
});

it('declares each required-reason API that the libraries use', () => {
  expect(
    privacyManifest.match(/(?<=NSPrivacyAccessedAPICategory)\w+/g),
  ).toEqual(['FileTimestamp', 'UserDefaults', 'SystemBootTime', 'DiskSpace']);
});

it('builds only the microphone permission handler', () => {
  expect(podfile).toMatch(/^setup_permissions\(\['Microphone'\]\)$/m);
});

it('targets iOS 15.5 in the Podfile and in every build configuration', () => {
  expect(podfile).toContain("platform :ios, '15.5'");
  expect(new Set(project.match(/(?<=DEPLOYMENT_TARGET = )[\d.]+/g))).toEqual(
    new Set(['15.5']),
  );
});

it('covers the window while the scene is inactive', () => {
  expect(infoPlist).toContain('$(PRODUCT_MODULE_NAME).SceneDelegate');
  expect(nativeSource).toMatch(
    /func sceneWillResignActive[^]*window\.addSubview\(cover\)/,
  );
});

it('requires on-device speech recognition', () => {
  expect(nativeSource).toContain(
    'if (!_recognizer.supportsOnDeviceRecognition)',
  );
  expect(nativeSource.match(/requiresOnDeviceRecognition = \w+/g)).toEqual([
    'requiresOnDeviceRecognition = YES',
  ]);
});

it('has no logging or network call in native code', () => {
  expect(nativeSource).not.toMatch(/NSLog|RCTLog|os_log|\bprint\(|URLSession/);
});

it('compiles every source file', () => {
  const uncompiledNames = readdirSync(
    resolveProjectPath('ios/Tallylark'),
  ).filter(
    name =>
      SOURCE_FILE_PATTERN.test(name) &&
      !project.includes(`${name} in Sources */,`),
  );

  expect(uncompiledNames).toEqual([]);
});

it.each([
  CHIME_FILE_NAME,
  SILENCE_FILE_NAME,
  'PrivacyInfo.xcprivacy',
  ...infoPlist.match(/Inter_\w+\.ttf/g)!,
])('bundles %s', fileName => {
  const [, path] = project.match(`name = ${fileName}; path = "?([^";]+)`)!;

  expect(project).toContain(`${fileName} in Resources */,`);
  expect(existsSync(resolveProjectPath(`ios/${path}`))).toBe(true);
});
