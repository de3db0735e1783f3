import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {strFromU8, unzipSync} from 'fflate';
import {darkColors, lightColors} from '@styles/colors';
import {fontFamilies} from '@styles/tokens';
import {
  readProjectFile,
  readProjectFiles,
  resolveProjectPath,
} from './readProjectFile';

const mainManifest = readProjectFile(
  'android/app/src/main/AndroidManifest.xml',
);
const releaseManifest = readProjectFile(
  'android/app/src/release/AndroidManifest.xml',
);
const buildScript = readProjectFile('android/app/build.gradle');
const kotlinSource = readProjectFiles('android/app/src/main/java', /\.kt$/);

/** The manifests of every direct dependency, including those in bundled .aar files. */
function readLibraryManifests(): string[] {
  const {dependencies} = JSON.parse(readProjectFile('package.json'));
  return Object.keys(dependencies)
    .map(name => resolveProjectPath(`node_modules/${name}/android`))
    .filter(directory => existsSync(directory))
    .flatMap(directory =>
      readdirSync(directory, {recursive: true, encoding: 'utf8'})
        .filter(name =>
          /^(src\/main\/AndroidManifest\w*\.xml|libs\/.*\.aar)$/.test(name),
        )
        .map(name => `${directory}/${name}`),
    )
    .map(path =>
      path.endsWith('.aar')
        ? strFromU8(unzipSync(readFileSync(path))['AndroidManifest.xml']!)
        : readProjectFile(path),
    );
}

function listMergedPermissions(manifests: string[]): string[] {
  const elements = [
    ...manifests
      .join('')
      .matchAll(
        /<uses-permission[^>]*android:name="(?:android\.permission\.)?([\w.]+)"[^>]*>/g,
      ),
  ];
  const names = new Set(elements.map(([, name]) => name!));
  elements
    .filter(([element]) => element.includes('tools:node="remove"'))
    .forEach(([, name]) => names.delete(name!));
  return [...names].sort();
}

it('releases with only these permissions, and so without INTERNET', () => {
  const manifests = [...readLibraryManifests(), mainManifest, releaseManifest];

  expect(listMergedPermissions(manifests)).toEqual([
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'FOREGROUND_SERVICE',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

it('turns off backup', () => {
  expect(mainManifest).toContain('android:allowBackup="false"');
  expect(mainManifest).toContain('android:fullBackupContent="false"');
  expect(mainManifest).toContain(
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  );
});

it.each(['cloud-backup', 'device-transfer'])(
  'excludes every storage domain from %s',
  section => {
    const rules = readProjectFile(
      'android/app/src/main/res/xml/data_extraction_rules.xml',
    ).split(section)[1]!;

    expect(rules.match(/(?<=<exclude domain=")\w+(?=" path="\.")/g)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
    expect(rules).not.toContain('<include');
  },
);

it('requires API 30, where the app lock accepts the device passcode', () => {
  expect(readProjectFile('android/build.gradle')).toContain(
    'minSdkVersion = 30',
  );
});

it('signs only the debug build with the debug key', () => {
  expect(
    buildScript.match(/\w+(?= \{\s*signingConfig signingConfigs\.debug)/g),
  ).toEqual(['debug']);
  expect(buildScript.match(/signingConfigs\.debug/g)).toHaveLength(1);
});

it('hides the recents snapshot without FLAG_SECURE on Android 13', () => {
  const activity = readProjectFile(
    'android/app/src/main/java/com/tallylark/app/MainActivity.kt',
  );

  expect(activity).toContain('setRecentsScreenshotEnabled(false)');
  expect(activity).not.toMatch(/(add|set)Flags/);
});

it('uses only the on-device speech recogniser', () => {
  expect(kotlinSource.match(/SpeechRecognizer\.create\w+/g)).toEqual([
    'SpeechRecognizer.createOnDeviceSpeechRecognizer',
  ]);
  expect(kotlinSource).not.toContain('triggerModelDownload');
  expect(mainManifest).toContain('android.speech.RecognitionService');
});

it('has no logging or network call in native code', () => {
  expect(kotlinSource).not.toMatch(
    /\bLog\.|println|printStackTrace|java\.net|okhttp/,
  );
});

it('copies only files that exist', () => {
  const sourcePaths = buildScript.match(/(?<=from\(")[^"]+/g)!;

  expect(
    sourcePaths.filter(
      path => !existsSync(resolveProjectPath(`android/app/${path}`)),
    ),
  ).toEqual([]);
});

it('bundles a font for each family of the theme', () => {
  const fontNames = buildScript
    .match(/Inter_\w+(?=\.ttf")/g)!
    .map(name => name.replace(/_\d+/, '-'));

  expect(fontNames).toEqual(Object.values(fontFamilies));
});

it.each([
  ['values', lightColors],
  ['values-night', darkColors],
])('launches on the theme background in %s', (directory, colors) => {
  expect(
    readProjectFile(`android/app/src/main/res/${directory}/colors.xml`),
  ).toContain(`"background">${colors.background}<`);
});
