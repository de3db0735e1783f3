import {applyMigrations} from '@database/applyMigrations';
import {MIGRATIONS} from '@database/migrations';
import {openDatabase} from '@database/openDatabase';
import type {Database, Transaction} from '@database/types';
import {finishSheet} from '@modules/dataSheet';
import {deleteAllData} from '@store/deleteAllData';
import {deleteClient} from '@store/deleteClient';
import {
  exportBytes,
  readRecords,
  restoreBytes,
  type TestApp,
} from '../support/backups';
import {createTestDevice, type TestDevice} from '../support/createTestDevice';
import {openStoreWithEveryTable} from '../support/everyTable';
import {NOW} from '../support/factories';
import {openTestStore} from '../support/openTestStore';

const WRITE_PATTERN =
  /^\s*(INSERT|UPDATE|DELETE|CREATE|ALTER|COMMIT|VACUUM|PRAGMA user_version =)/;

async function cloneDevice(entries: TestDevice['disk']['entries']) {
  const device = await createTestDevice();
  for (const [path, entry] of entries) {
    await device.disk.write(path, entry);
  }
  return device;
}

/**
 * Once armed, fails the SQL or file write with the given index, and records the
 * disk as a kill at that moment would leave it.
 */
function injectFault(
  {services: {databaseFile, files}, disk}: TestDevice,
  failingIndex: number,
) {
  const fault = {isArmed: false, diskAtFault: null};
  let writeIndex = 0;
  function countWrite() {
    if (fault.isArmed && writeIndex++ === failingIndex) {
      fault.diskAtFault = new Map(disk.entries);
      throw new Error(`Injected fault at write ${failingIndex}`);
    }
  }

  const {open} = databaseFile;
  databaseFile.open = async () => {
    const connection = await open();
    return {
      ...connection,
      async execute(sql, parameters) {
        if (WRITE_PATTERN.test(sql)) {
          countWrite();
        }
        return connection.execute(sql, parameters);
      },
    };
  };
  for (const name of [
    'writeText',
    'copyFile',
    'moveFile',
    'remove',
    'makeDirectory',
  ]) {
    const write = files[name];
    files[name] = async (...writeArguments) => {
      countWrite();
      return write(...writeArguments);
    };
  }
  return fault;
}

async function relaunchAndRead(
  entries: TestDevice['disk']['entries'],
  readState,
) {
  return readState(await openTestStore({device: await cloneDevice(entries)}));
}

/** Fails each write of `operation` in turn. Checks the running app, and a relaunch after a kill. */
async function expectAtomic(
  operation: (app: TestApp) => Promise<unknown>,
  readState = readRecords,
) {
  const {entries} = (await openStoreWithEveryTable('Theo')).disk;
  const referenceApp = await openTestStore({
    device: await cloneDevice(entries),
  });
  const oldState = await readState(referenceApp);
  await operation(referenceApp);
  const newState = await readState(referenceApp);
  expect(newState).not.toEqual(oldState);

  for (let failingIndex = 0; ; failingIndex += 1) {
    const device = await cloneDevice(entries);
    const fault = injectFault(device, failingIndex);
    const app = await openTestStore({device});
    fault.isArmed = true;
    const [{status}] = await Promise.allSettled([operation(app)]);
    if (fault.diskAtFault === null) {
      expect(failingIndex).toBeGreaterThan(1);
      return;
    }
    const allowedStates =
      status === 'fulfilled' ? [newState] : [oldState, newState];
    expect(allowedStates).toContainEqual(await readState(app));
    expect([oldState, newState]).toContainEqual(
      await relaunchAndRead(fault.diskAtFault, readState),
    );
  }
}

function listSchema(database: Database) {
  return database.execute(
    'SELECT sql, user_version FROM sqlite_schema, pragma_user_version',
  );
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
});

afterEach(() => {
  jest.mocked(Date.now).mockRestore();
});

describe('a failure or a kill at any write leaves the data wholly old or wholly new', () => {
  it('in Finish', async () => {
    await expectAtomic(({store}) => store.dispatch(finishSheet()));
  });

  it('in deleting a client', async () => {
    await expectAtomic(async ({store, database}) => {
      const [{id}] = await database.execute('SELECT id FROM clients');
      await store.dispatch(deleteClient(id));
    });
  });

  it('in deleting all data', async () => {
    await expectAtomic(({store}) => store.dispatch(deleteAllData()));
  });

  it('in a restore', async () => {
    const bytes = await exportBytes(await openStoreWithEveryTable('Maya'));

    await expectAtomic(app => restoreBytes(app, bytes));
  });

  it('in a migration of existing rows', async () => {
    async function migrateRows(transaction: Transaction) {
      await transaction.execute(
        'CREATE INDEX goals_by_domain ON goals (domain)',
      );
      await transaction.execute('UPDATE sessions SET durationSec = 60');
    }

    await expectAtomic(
      async ({database}) => {
        await applyMigrations(
          database,
          [...MIGRATIONS, migrateRows],
          MIGRATIONS.length,
        );
      },
      async app => [await readRecords(app), await listSchema(app.database)],
    );
  });

  it('in the first migration, which the next launch completes', async () => {
    const expectedSchema = await listSchema((await openTestStore()).database);

    for (let failingIndex = 0; ; failingIndex += 1) {
      const device = await createTestDevice();
      const fault = injectFault(device, failingIndex);
      fault.isArmed = true;
      await Promise.allSettled([openDatabase(device.services)]);
      if (fault.diskAtFault === null) {
        expect(failingIndex).toBeGreaterThan(20);
        return;
      }
      expect(
        await listSchema((await openTestStore({device})).database),
      ).toEqual(expectedSchema);
    }
  });
});
