import {readFileSync} from 'node:fs';
import {DATABASE_PATH} from '../../../dev/standIns/createDatabaseFile';
import expectedRecords from '../../fixtures/format-1/records.json';
import {readRecords, restoreBytes} from '../../support/backups';
import {createTestDevice} from '../../support/createTestDevice';
import {openTestStore} from '../../support/openTestStore';

// These files stand for data that users hold. Never regenerate them after a release.
const FIXTURE_PASSWORD = 'correct horse battery';
const FIXTURE_KEY = '0123456789abcdef'.repeat(4);

function readFixture(fileName: string) {
  return new Uint8Array(
    readFileSync(`${__dirname}/../../fixtures/format-1/${fileName}`),
  );
}

it('opens a database of schema version 1', async () => {
  const device = await createTestDevice();
  const {disk, services} = device;
  await services.keyStore.writeKey(FIXTURE_KEY);
  await disk.write(DATABASE_PATH, readFixture('database.sqlite'));
  await disk.write(
    `${services.files.audioDirectory}/sample-1.m4a`,
    readFixture('sample-1.m4a'),
  );

  const app = await openTestStore({device});

  expect(await readRecords(app)).toMatchObject(expectedRecords);
});

it('restores a backup of format version 1', async () => {
  const app = await openTestStore();

  await restoreBytes(app, readFixture('backup.zip'), FIXTURE_PASSWORD);

  expect(await readRecords(app)).toMatchObject(expectedRecords);
});
