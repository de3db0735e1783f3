import {openDatabase} from '@database/openDatabase';
import {clientTable} from '@modules/clients';
import {DATABASE_PATH} from '../../dev/standIns/createDatabaseFile';
import {KEY_PATH} from '../../dev/standIns/createStorageServices';
import {createTestDevice} from '../support/createTestDevice';
import {buildClient} from '../support/factories';
import {openTestStore} from '../support/openTestStore';

describe('openDatabase', () => {
  it('creates a 256-bit key on first launch', async () => {
    const {services} = await createTestDevice();

    await openDatabase(services);

    expect(await services.keyStore.readKey()).toMatch(/^[0-9a-f]{64}$/);
  });

  it('reuses a key that outlived its database', async () => {
    const {services} = await createTestDevice();
    await services.keyStore.writeKey('ab'.repeat(32));

    const {status} = await openDatabase(services);

    expect([status, await services.keyStore.readKey()]).toEqual([
      'open',
      'ab'.repeat(32),
    ]);
  });

  it('reads the stored rows after a relaunch', async () => {
    const client = buildClient();
    const {services} = await openTestStore({clients: [client]});

    const {database} = await openDatabase(services);

    expect(await clientTable.select(database)).toEqual([client]);
  });

  it('keeps the file and creates no key when the key is missing', async () => {
    const {services, disk} = await openTestStore({clients: [buildClient()]});
    await disk.remove(KEY_PATH);
    const entriesBefore = new Map(disk.entries);

    expect(await openDatabase(services)).toEqual({status: 'keyLost'});
    expect(disk.entries).toEqual(entriesBefore);
  });

  it('reports a wrong key as lost', async () => {
    const {services} = await openTestStore();
    await services.keyStore.writeKey('cd'.repeat(32));

    expect(await openDatabase(services)).toEqual({status: 'keyLost'});
  });

  it('changes nothing when the keystore rejects', async () => {
    const {services, disk, conditions} = await createTestDevice();
    conditions.add('keyStoreFails');

    expect(await openDatabase(services)).toEqual({status: 'keyStoreFailed'});
    expect(disk.entries.size).toBe(0);
  });

  it('creates no database when the new key cannot be read back', async () => {
    const {services, disk} = await createTestDevice();
    jest.spyOn(services.keyStore, 'writeKey').mockResolvedValue();

    expect(await openDatabase(services)).toEqual({status: 'keyStoreFailed'});
    expect(disk.entries.has(DATABASE_PATH)).toBe(false);
  });

  it('refuses a database from a newer schema version', async () => {
    const {services, database} = await openTestStore();
    await database.runTransaction(transaction =>
      transaction.execute('PRAGMA user_version = 99'),
    );

    expect(await openDatabase(services)).toEqual({status: 'newerVersion'});
  });
});
