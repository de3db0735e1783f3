import {clientTable} from '@modules/clients';
import {goalTable} from '@modules/goals';
import {buildClient, buildGoal} from '../support/factories';
import {openTestStore} from '../support/openTestStore';

it('keeps quotes, IPA and emoji as text', async () => {
  const client = buildClient({
    firstName: 'O\'Hara"); --',
    notes: '/ʃɝ/ 🦜\nsecond line',
  });

  const {database} = await openTestStore({clients: [client]});

  expect(await clientTable.find(database, client.id)).toEqual(client);
});

it('keeps the child rows of a row that is saved again', async () => {
  const client = buildClient();
  const {database} = await openTestStore({
    clients: [client],
    goals: [buildGoal(client)],
  });

  await database.runTransaction(transaction =>
    clientTable.save(transaction, [{...client, firstName: 'May'}]),
  );

  expect(await goalTable.select(database)).toHaveLength(1);
});

it('saves more rows than one statement holds', async () => {
  const {database} = await openTestStore({
    clients: Array.from({length: 450}, () => buildClient()),
  });

  expect(await clientTable.select(database)).toHaveLength(450);
});

it('enforces foreign keys', async () => {
  const {database} = await openTestStore();

  await expect(
    database.runTransaction(transaction =>
      goalTable.save(transaction, [buildGoal(buildClient())]),
    ),
  ).rejects.toThrow('FOREIGN KEY constraint failed');
});

it('rolls back a transaction whose callback rejects', async () => {
  const {database} = await openTestStore();

  await expect(
    database.runTransaction(async transaction => {
      await clientTable.save(transaction, [buildClient()]);
      await clientTable.update(transaction, 'missing-id', {});
    }),
  ).rejects.toThrow('clients has no row with id missing-id');

  expect(await clientTable.select(database)).toEqual([]);
});

it('encrypts equal values with different nonces', async () => {
  const {cipher} = (await openTestStore()).database;

  expect(cipher.encryptJson('Maya')).not.toEqual(cipher.encryptJson('Maya'));
});
