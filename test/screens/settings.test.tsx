import {readFileSync} from 'node:fs';
import {screen} from '@testing-library/react-native';
import lexicon from '@assets/lexicon.json';
import licences from '@assets/licences.json';
import {dependencies} from '../../package.json';
import {hashDisk, listTemporaryFiles, readRecords} from '../support/backups';
import {launchWithEveryTable} from '../support/backupScreens';
import {NOW} from '../support/factories';
import {openTestStore} from '../support/openTestStore';
import {
  pressButton,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/renderApp';

describe('name and credentials', () => {
  it('are kept across a relaunch', async () => {
    const device = await renderApp();
    await pressButton('Settings');
    await typeText('Your name', ' Dana Whitfield ');
    await typeText('Credentials', 'CCC-SLP');
    await pressButton('Save');

    await relaunchApp(device);
    await pressButton('Settings');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue(
      'Dana Whitfield',
    );
    expect(screen.getByLabelText('Credentials')).toHaveDisplayValue('CCC-SLP');
  });

  it('stay on screen when the save fails', async () => {
    const {conditions} = await renderApp();
    await pressButton('Settings');
    await typeText('Your name', 'Dana');
    conditions.add('writesFail');

    await pressButton('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Dana');
  });

  it('are not dropped without a question', async () => {
    await renderApp();
    await pressButton('Settings');
    await typeText('Your name', 'Dana');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  async function confirmDeletion(word: string) {
    await pressButton('Settings');
    await pressButton(/^Delete all data/);
    await typeText('Type DELETE to confirm', word);
    await pressButton('Delete everything');
  }

  it('deletes nothing without the typed word', async () => {
    const device = await launchWithEveryTable();
    const digestsBefore = hashDisk(device);

    await confirmDeletion('yes');

    expect(screen.getByText('Type the word DELETE.')).toBeOnTheScreen();
    expect(hashDisk(device)).toEqual(digestsBefore);
  });

  it('deletes rows, drafts, audio, temporary files and the notification', async () => {
    const device = await launchWithEveryTable();
    const {files, notifications} = device.services;
    await files.writeText(`${files.temporaryDirectory}/export.csv`, 'Maya');
    await notifications.schedule({
      fireAt: NOW + 60_000,
      title: '',
      body: '',
      hasSound: true,
    });

    await confirmDeletion('DELETE');

    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
    expect(screen.queryAllByText(/Maya/)).toEqual([]);
    expect(await files.listDirectory(files.audioDirectory)).toEqual([]);
    expect(listTemporaryFiles(device)).toEqual([]);
    expect(notifications.scheduled).toBeNull();
    expect(await readRecords(await openTestStore({device}))).toEqual(
      await readRecords(await openTestStore()),
    );
  });
});

describe('licenses', () => {
  // scripts/generateLicences.mjs updates the list.
  it('lists every dependency with the license that its package declares', () => {
    const expectedLicences = Object.keys(dependencies).map(name => [
      name,
      JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'))
        .license,
    ]);

    expect(
      licences.packages.map(({name, licenceIds}) => [
        name,
        licenceIds.join(' AND '),
      ]),
    ).toEqual([...expectedLicences, ['wink-lexicon', 'MIT AND WordNet-3.0']]);
  });

  it('has the WordNet notice of the lexicon', () => {
    expect(lexicon.licenceNotice.replace(/\s+/g, ' ')).toContain(
      licences.texts['WordNet-3.0'],
    );
  });

  it('has the text of every listed license', () => {
    const licenceIds = licences.packages.flatMap(notice => notice.licenceIds);

    expect(new Set(Object.keys(licences.texts))).toEqual(new Set(licenceIds));
  });

  it('opens a license from About', async () => {
    await renderApp();
    await pressButton('Settings');
    await pressButton(/^About and privacy/);
    await pressButton(/^Open-source licenses/);

    await pressButton(/^@exodus\/bytes/);

    expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });
});
