// Writes src/assets/licences.json, which the Licenses screen shows.
// Run it after changing `dependencies` in package.json, or the lexicon.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {format, resolveConfig} from 'prettier';

const PROJECT_URL = new URL('../', import.meta.url);
const OUTPUT_PATH = fileURLToPath(
  new URL('src/assets/licences.json', PROJECT_URL),
);
const COPYRIGHT_PATTERN = /^_?Copyright (\(|&|©|\d).*$/gm;
/** A file that holds each licence, and the part of it that is the licence's text. */
const TEXT_SOURCES = {
  MIT: ['node_modules/react/LICENSE', /Permission.*/s],
  'Apache-2.0': [
    'node_modules/typescript/LICENSE.txt',
    /Apache License.*(?=END OF TERMS)/s,
  ],
  'OFL-1.1': [
    'node_modules/@expo-google-fonts/inter/LICENSE_FONT',
    /SIL OPEN FONT LICENSE Version.*/s,
  ],
  'WordNet-3.0': ['src/assets/lexicon.json', /This data is derived.*/s],
};

function readText(path) {
  return readFileSync(new URL(path, PROJECT_URL), 'utf8');
}

/** Removes horizontal rules, and the line breaks within each paragraph. */
function unwrapParagraphs(text) {
  return text
    .replace(/^-{5,}\r?$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

function readLicenceText(licenceId) {
  if (!(licenceId in TEXT_SOURCES)) {
    throw new RangeError(`TEXT_SOURCES has no entry for ${licenceId}`);
  }
  const [path, pattern] = TEXT_SOURCES[licenceId];
  const source = path.endsWith('.json')
    ? JSON.parse(readText(path)).licenceNotice
    : readText(path);
  return unwrapParagraphs(source.match(pattern)[0]);
}

function readCopyrightLines(packageDirectory) {
  return readdirSync(new URL(packageDirectory, PROJECT_URL))
    .filter(fileName => /^licen[cs]e/i.test(fileName))
    .flatMap(
      fileName =>
        readText(`${packageDirectory}/${fileName}`).match(COPYRIGHT_PATTERN) ??
        [],
    )
    .map(line =>
      unwrapParagraphs(line)
        .replace(/^_|_$/g, '')
        .replace('&copy;', '©')
        .replace('&ndash;', '–'),
    );
}

/** Credits the author when the package's licence file has no copyright line. */
function readPackageNotice(name) {
  const packageDirectory = `node_modules/${name}`;
  const {license, author} = JSON.parse(
    readText(`${packageDirectory}/package.json`),
  );
  return {
    name,
    licenceIds: license.split(' AND '),
    copyright:
      readCopyrightLines(packageDirectory).join('\n') ||
      `By ${(author.name ?? author).replace(/\s*[<(].*/, '')}`,
  };
}

/** wink-lexicon is a development dependency, but lexicon.json ships its data. */
function readLexiconNotice() {
  const {name, licenceIds, copyright} = readPackageNotice('wink-lexicon');
  return {
    name,
    licenceIds: [...licenceIds, 'WordNet-3.0'],
    copyright: `${copyright}\nWordNet 3.0 Copyright 2006 by Princeton University`,
  };
}

const {dependencies} = JSON.parse(readText('package.json'));
const packages = [
  ...Object.keys(dependencies).map(readPackageNotice),
  readLexiconNotice(),
];
const licenceIds = new Set(packages.flatMap(notice => notice.licenceIds));
const texts = Object.fromEntries(
  [...licenceIds].map(licenceId => [licenceId, readLicenceText(licenceId)]),
);
writeFileSync(
  OUTPUT_PATH,
  await format(JSON.stringify({packages, texts}, null, 2), {
    ...(await resolveConfig(OUTPUT_PATH)),
    filepath: OUTPUT_PATH,
  }),
);
