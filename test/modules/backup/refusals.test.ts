import {Uint8ArrayReader, ZipReader} from '@zip.js/zip.js';
import {
  exportBytes,
  hashDisk,
  openBytes,
  PASSWORD,
  readRecords,
  restoreBytes,
  type TestApp,
} from '../../support/backups';
import {openStoreWithEveryTable} from '../../support/everyTable';
import {openTestStore} from '../../support/openTestStore';

// A local header, the 16-byte salt and the 2-byte password verifier precede the ciphertext.
const LOCAL_HEADER_BYTE_COUNT = 30;
const AES_PREFIX_BYTE_COUNT = 18;

let archiveBytes: Uint8Array;
let target: TestApp;

beforeAll(async () => {
  archiveBytes = await exportBytes(await openStoreWithEveryTable('Maya'));
});

beforeEach(async () => {
  target = await openStoreWithEveryTable('Theo');
});

async function expectRefusal(
  bytes: Uint8Array,
  failure: string,
  password = PASSWORD,
) {
  const digestsBefore = hashDisk(target);
  await expect(restoreBytes(target, bytes, password)).rejects.toMatchObject({
    failure,
  });
  expect(hashDisk(target)).toEqual(digestsBefore);
}

/** Builds a well-formed archive, with correct digests, from edited contents. */
async function rebuildArchive(
  edit: (contents: {manifest: object; pages: Record<string, object[]>}) => void,
) {
  const app = await openTestStore();
  const {files, archiver} = app.services;
  const {directory, manifest} = await openBytes(app, archiveBytes);
  const pages = {};
  const descriptors = manifest.pages.map(page => [page, page.tableName]);
  for (const [page, tableName] of descriptors) {
    pages[tableName] = JSON.parse(
      await files.readText(`${directory}/${page.fileName}`),
    );
  }
  edit({manifest, pages});
  for (const [page, tableName] of descriptors) {
    const path = `${directory}/${page.fileName}`;
    await files.writeText(path, JSON.stringify(pages[tableName]));
    page.sha256 = await files.getSha256(path);
    page.rowCount = pages[tableName].length;
  }
  await files.writeText(`${directory}/manifest.json`, JSON.stringify(manifest));
  await files.writeText(
    `${directory}/manifest.sha256`,
    await files.getSha256(`${directory}/manifest.json`),
  );
  await archiver.create(directory, '/rebuilt.zip', PASSWORD);
  return files.readBytes('/rebuilt.zip');
}

describe('a damaged archive', () => {
  it('is refused when truncated', async () => {
    await expectRefusal(
      archiveBytes.slice(0, archiveBytes.length / 2),
      'notBackup',
    );
  });

  it('is refused with the wrong password', async () => {
    await expectRefusal(archiveBytes, 'unreadable', 'incorrect horse battery');
  });

  it('is refused with a flipped bit in any entry, including damage that extraction accepts', async () => {
    const entries = await new ZipReader(
      new Uint8ArrayReader(archiveBytes),
    ).getEntries();
    const view = new DataView(archiveBytes.buffer, archiveBytes.byteOffset);
    const extractSpy = jest.spyOn(target.services.archiver, 'extract');

    for (const {offset, compressedSize} of entries) {
      const headerByteCount =
        LOCAL_HEADER_BYTE_COUNT +
        view.getUint16(offset + 26, true) +
        view.getUint16(offset + 28, true);
      const bytes = archiveBytes.slice();
      const index =
        offset +
        headerByteCount +
        Math.max(AES_PREFIX_BYTE_COUNT, Math.floor(compressedSize * 0.6));
      bytes[index] += bytes[index] % 2 === 0 ? 1 : -1;
      await expectRefusal(bytes, 'unreadable');
    }

    const extractions = await Promise.allSettled(
      extractSpy.mock.results.map(result => result.value),
    );
    expect(extractions.map(({status}) => status)).toContain('fulfilled');
  });
});

describe('before extraction', () => {
  it.each([
    ['a path outside the directory', {path: '../audio/1.dat'}, 'notBackup'],
    ['an unknown file', {path: 'notes.txt'}, 'notBackup'],
    [
      'more than 8 GB',
      {path: '99.dat', uncompressedByteCount: 8e9},
      'tooLarge',
    ],
  ])('refuses an archive that lists %s', async (_name, entry, failure) => {
    const {archiver} = target.services;
    const {listEntries} = archiver;
    const extractSpy = jest.spyOn(archiver, 'extract');
    jest
      .spyOn(archiver, 'listEntries')
      .mockImplementation(async path => [
        ...(await listEntries(path)),
        {uncompressedByteCount: 1, isDirectory: false, ...entry},
      ]);

    await expectRefusal(archiveBytes, failure);

    expect(extractSpy).not.toHaveBeenCalled();
  });
});

describe('an intact archive', () => {
  it('is refused when its format is newer', async () => {
    const bytes = await rebuildArchive(({manifest}) => {
      manifest.formatVersion = 2;
    });

    await expectRefusal(bytes, 'newerFormat');
  });

  it.each([
    [
      'a row breaks its schema',
      ({pages}) => (pages.trial_targets[0].correct = -1),
    ],
    [
      'a page names an unknown table',
      ({manifest}) => (manifest.pages[0].tableName = 'key_check'),
    ],
    [
      'a recording has a path as its name',
      ({manifest}) => (manifest.recordings[0].audioUri = '../a.m4a'),
    ],
    [
      'a data file has a path as its name',
      ({manifest}) => (manifest.recordings[0].fileName = '../1.dat'),
    ],
  ])('is refused when %s', async (_name, edit) => {
    await expectRefusal(await rebuildArchive(edit), 'invalidContent');
  });

  it.each([
    ['a row refers to a missing client', ({pages}) => (pages.clients = [])],
    ['an id is repeated', ({pages}) => pages.goals.push(pages.goals[0])],
  ])('is rolled back when %s', async (_name, edit) => {
    const recordsBefore = await readRecords(target);
    const {files} = target.services;

    await expect(
      restoreBytes(target, await rebuildArchive(edit)),
    ).rejects.toThrow();

    expect(await readRecords(target)).toEqual(recordsBefore);
    expect(await files.listDirectory(files.audioDirectory)).toHaveLength(1);
  });
});
