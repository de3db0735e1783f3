import {DATABASE_PATH} from '../../dev/standIns/createDatabaseFile';
import {readDiskFile} from '../../dev/standIns/createMemoryDisk';
import {exportBytes} from '../support/backups';
import {BIRTH_DATE, openStoreWithEveryTable} from '../support/everyTable';

const NAME = 'Zenobia';

it('keeps names, birth dates and free text out of the database file', async () => {
  const {disk} = await openStoreWithEveryTable(NAME);

  const bytes = Buffer.from(readDiskFile(disk, DATABASE_PATH));

  // The schedule's start time shows that the search does find plain columns.
  expect(
    ['09:00', NAME, BIRTH_DATE].filter(text => bytes.includes(text)),
  ).toEqual(['09:00']);
});

it('keeps names, birth dates and free text out of a backup file', async () => {
  const bytes = Buffer.from(
    await exportBytes(await openStoreWithEveryTable(NAME)),
  );

  expect([NAME, BIRTH_DATE].filter(text => bytes.includes(text))).toEqual([]);
});
