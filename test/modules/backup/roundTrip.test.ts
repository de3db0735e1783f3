import {Uint8ArrayReader, ZipReader} from '@zip.js/zip.js';
import fc from 'fast-check';
import {defineStoredValue} from '@database/defineStoredValue';
import {BACKUP_TABLES, exportBackup} from '@modules/backup';
import {clientTable, saveClient} from '@modules/clients';
import {
  saveDraft,
  selectOpenSheet,
  setSheetStopwatch,
} from '@modules/dataSheet';
import {fluencySampleTable} from '@modules/fluency';
import {goalTable} from '@modules/goals';
import {saveSessionRecord} from '@modules/sessions';
import {updateSettings} from '@modules/settings';
import {IDLE_STOPWATCH, startStopwatch} from '@modules/timers';
import {checkpointSheetStopwatch} from '@store/checkpointSheetStopwatch';
import {restoreBackup} from '@store/restoreBackup';
import {
  exportBytes,
  listTemporaryFiles,
  openBytes,
  PASSWORD,
  readRecords,
  restoreBytes,
} from '../../support/backups';
import {
  AUDIO_NAME,
  buildFluencySample,
  openStoreWithEveryTable,
} from '../../support/everyTable';
import {
  buildClient,
  buildGoal,
  buildSessionRecord,
  NOW,
} from '../../support/factories';
import {openTestStore} from '../../support/openTestStore';

// key_check belongs to the device key. The manifest carries the stored values that travel.
const TABLES_NOT_BACKED_UP = ['key_check', 'stored_values'];

describe('backup coverage', () => {
  it('lists every table as backed up or as left out', async () => {
    const {database} = await openTestStore();

    const rows = await database.execute(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );

    expect(rows.map(row => row.name).sort()).toEqual(
      [
        ...BACKUP_TABLES.map(table => table.name),
        ...TABLES_NOT_BACKED_UP,
      ].sort(),
    );
  });

  it('is tested with a row in every table', async () => {
    const records = await readRecords(await openStoreWithEveryTable());

    expect(Object.values(records)).not.toContainEqual([]);
  });
});

describe('export', () => {
  it('encrypts every entry with AES-256 under an opaque name', async () => {
    const bytes = await exportBytes(await openStoreWithEveryTable());

    const entries = await new ZipReader(
      new Uint8ArrayReader(bytes),
    ).getEntries();

    for (const entry of entries) {
      expect(entry.extraFieldAES?.strength).toBe(3);
      expect(entry.filename).toMatch(/^(\d+\.dat|manifest\.(json|sha256))$/);
    }
  });

  it('leaves only the archive in the temporary directory', async () => {
    const app = await openStoreWithEveryTable();

    await exportBytes(app);

    expect(listTemporaryFiles(app)).toEqual([
      expect.stringMatching(/^Tallylark-backup-[\d-]+\.zip$/),
    ]);
  });

  it('rejects and deletes an archive that was written short', async () => {
    const app = await openStoreWithEveryTable();
    const {archiver, files} = app.services;
    const {create} = archiver;
    jest
      .spyOn(archiver, 'create')
      .mockImplementation(async (source, path, password) => {
        await create(source, path, password);
        await app.disk.write(
          path,
          (await files.readBytes(path)).slice(0, -200),
        );
      });

    await expect(exportBytes(app)).rejects.toThrow();

    expect(listTemporaryFiles(app)).toEqual([]);
  });

  it('deletes the plaintext when the archiver rejects', async () => {
    const app = await openStoreWithEveryTable();
    jest
      .spyOn(app.services.archiver, 'create')
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(exportBytes(app)).rejects.toThrow('ENOSPC');

    expect(listTemporaryFiles(app)).toEqual([]);
  });

  it('reports each phase in order', async () => {
    const phases = new Set<string>();

    await exportBackup(await openStoreWithEveryTable(), PASSWORD, ({phase}) =>
      phases.add(phase),
    );

    expect([...phases]).toEqual([
      'collecting',
      'encrypting',
      'decrypting',
      'verifying',
    ]);
  });
});

describe('restore', () => {
  it('matches every row and recording on a fresh install, right after an edit', async () => {
    const source = await openStoreWithEveryTable();
    const [client] = await clientTable.select(source.database);
    await source.store.dispatch(saveClient({...client, notes: 'Just edited'}));
    const target = await openTestStore();

    await restoreBytes(target, await exportBytes(source));

    expect(await readRecords(target)).toEqual(await readRecords(source));
    expect(target.store.getState().clients).toEqual(
      source.store.getState().clients,
    );
  });

  it('replaces a recording that has the same file name, and deletes the old one', async () => {
    const source = await openStoreWithEveryTable('Maya');
    const target = await openStoreWithEveryTable('Theo');
    const {files} = target.services;

    await restoreBytes(target, await exportBytes(source));

    expect(await readRecords(target)).toEqual(await readRecords(source));
    expect(await files.listDirectory(files.audioDirectory)).toHaveLength(1);
  });

  it('keeps a sample whose recording was already lost', async () => {
    const source = await openStoreWithEveryTable();
    const {files} = source.services;
    await files.remove(`${files.audioDirectory}/${AUDIO_NAME}`);
    const target = await openTestStore();

    await restoreBytes(target, await exportBytes(source));

    expect(await fluencySampleTable.select(target.database)).toMatchObject([
      {audioUri: null, wordCount: 200},
    ]);
  });

  it.each([true, false])('leaves lockEnabled at %s', async lockEnabled => {
    const source = await openTestStore();
    await source.store.dispatch(updateSettings({lockEnabled: !lockEnabled}));
    const target = await openTestStore();
    await target.store.dispatch(updateSettings({lockEnabled}));

    await restoreBytes(target, await exportBytes(source));

    expect(target.store.getState().settings.lockEnabled).toBe(lockEnabled);
  });

  it('deletes stored drafts, which can refer to replaced clients', async () => {
    const storedDraft = defineStoredValue<string | null>('draft', null);
    const target = await openTestStore({
      seed: transaction => storedDraft.write(transaction, 'Theo runs'),
    });

    await restoreBytes(target, await exportBytes(await openTestStore()));

    expect(await storedDraft.read(target.database)).toBeNull();
  });

  it('does not write the old sheet back when the app is left during a restore', async () => {
    const target = await openStoreWithEveryTable();
    const {dispatch} = target.store;
    const expectedRecords = await readRecords(target);
    const backup = await openBytes(target, await exportBytes(target));
    await dispatch(setSheetStopwatch(startStopwatch(IDLE_STOPWATCH, NOW)));
    const {files} = target.services;
    const {readText} = files;
    jest.spyOn(files, 'readText').mockImplementation(path => {
      dispatch(checkpointSheetStopwatch());
      return readText(path);
    });

    await dispatch(restoreBackup(backup, jest.fn()));
    await dispatch(saveDraft());

    expect(await readRecords(target)).toEqual(expectedRecords);
  });

  it('keeps the open sheet when the restore fails', async () => {
    const target = await openStoreWithEveryTable();
    const backup = await openBytes(target, await exportBytes(target));
    target.conditions.add('writesFail');

    await expect(
      target.store.dispatch(restoreBackup(backup, jest.fn())),
    ).rejects.toThrow();

    expect(selectOpenSheet(target.store.getState())).toMatchObject({
      id: 'sheet',
    });
  });

  it('keeps row order and a make-up link across pages of at most 500 rows', async () => {
    const client = buildClient();
    const sessionRecords = Array.from({length: 1001}, (_, index) =>
      buildSessionRecord(client, [], {
        id: `session-${1000 - index}`,
        makeUpForSessionId: index === 0 ? 'session-0' : null,
      }),
    );
    const source = await openTestStore({clients: [client], sessionRecords});
    const bytes = await exportBytes(source);
    const target = await openTestStore();

    const {manifest} = await openBytes(target, bytes);
    await restoreBytes(target, bytes);

    expect(manifest.pages.map(page => page.rowCount)).toEqual([1, 500, 500, 1]);
    expect(await readRecords(target)).toEqual(await readRecords(source));
  });

  it('round-trips generated caseloads', async () => {
    const text = fc.string({unit: 'binary', maxLength: 30});
    const count = fc.nat(9999);
    const target = fc.record({label: text, correct: count, incorrect: count});
    const session = fc.record({
      notes: text,
      date: fc.integer({min: 0, max: NOW}),
      targets: fc.array(target, {maxLength: 3}),
    });
    const caseload = fc.array(
      fc.record({
        firstName: text.filter(Boolean),
        diagnoses: fc.array(text, {maxLength: 3}),
        baselinePct: fc.option(fc.double({min: 0, max: 100, noNaN: true})),
        sessions: fc.array(session, {maxLength: 4}),
        audio: fc.option(fc.uint8Array({maxLength: 2000})),
      }),
      {maxLength: 5},
    );
    const destination = await openStoreWithEveryTable();

    await fc.assert(
      fc.asyncProperty(caseload, async profiles => {
        const source = await openTestStore();
        const {audioDirectory} = source.services.files;
        for (const {baselinePct, sessions, audio, ...fields} of profiles) {
          const client = buildClient(fields);
          const goal = buildGoal(client, {baselinePct});
          const audioUri = audio && `${client.id}.m4a`;
          await source.database.runTransaction(async transaction => {
            await clientTable.save(transaction, [client]);
            await goalTable.save(transaction, [goal]);
            for (const {targets, ...sessionFields} of sessions) {
              await saveSessionRecord(
                transaction,
                buildSessionRecord(
                  client,
                  targets.map(counts => ({...counts, goalId: goal.id})),
                  sessionFields,
                ),
              );
            }
            await fluencySampleTable.save(transaction, [
              buildFluencySample({
                id: client.id,
                clientId: client.id,
                audioUri,
              }),
            ]);
          });
          if (audio) {
            await source.disk.write(`${audioDirectory}/${audioUri}`, audio);
          }
        }

        await restoreBytes(destination, await exportBytes(source));

        expect(await readRecords(destination)).toEqual(
          await readRecords(source),
        );
      }),
      {seed: 20270111, numRuns: 20},
    );
  });
});
