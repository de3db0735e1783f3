import {fireEvent, screen} from '@testing-library/react-native';
import {buildClient} from '../support/factories';
import {
  chooseOption,
  openTab,
  pressButton,
  renderApp,
  toggleCheckbox,
  typeText,
} from '../support/renderApp';
import {stagePickedFile} from '../support/spreadsheets';

async function previewFile(content: string) {
  const device = await renderApp();
  await stagePickedFile(device, content);
  await pressButton('Import a spreadsheet');
  await pressButton('Choose file');
  return device;
}

describe('import', () => {
  it('shows each problem with its row, then imports into the caseload', async () => {
    await previewFile('Name;DOB\nLund, Ada;4/17/19\nBen Ames;2/30/15');
    expect(await screen.findByText('Row 3 · Ben Ames')).toBeOnTheScreen();

    await pressButton('Import 2 clients');

    expect(
      await screen.findByRole('button', {name: /^Ada Lund, 7;8/}),
    ).toBeOnTheScreen();
  });

  it('imports pasted rows without a header after the columns are matched', async () => {
    await renderApp();
    await pressButton('Import a spreadsheet');
    await pressButton('Paste rows');
    await typeText('Spreadsheet rows', 'Ada Lund\t4/17/19\nBen Ames\t5/20/15');
    await pressButton('Preview rows');

    await pressButton('Match columns');
    await pressButton('Column 1, Left out');
    await chooseOption('Full name');
    await pressButton('Done');

    expect(
      await screen.findByRole('button', {name: 'Import 2 clients'}),
    ).toBeEnabled();
  });

  it('gives new clients the chosen setting, which names their review an IEP', async () => {
    await previewFile('Name,Annual review\nAda Lund,1/21/2027');

    await chooseOption('School');
    await pressButton('Import 1 client');

    expect(
      await screen.findByRole('button', {name: /^Ada Lund.*IEP in 10 days/}),
    ).toBeOnTheScreen();
  });

  it('rereads the dates when the other order is chosen', async () => {
    await previewFile('Name,DOB\nAda Lund,03/04/2018');

    await chooseOption('April 3');

    expect(screen.getByText('Apr 3, 2018')).toBeOnTheScreen();
  });

  it('asks for each missing domain before it imports', async () => {
    await previewFile('Name,Goal\nAda Lund,Hum\nAda Lund,Pause');

    await pressButton('Import 1 client');
    await chooseOption('Voice');
    await chooseOption('Fluency');

    expect(screen.getByLabelText(/^Voice · Hum/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Fluency · Pause/)).toBeOnTheScreen();
  });

  it('applies one domain to all goals that lack one', async () => {
    await previewFile('Name,Goal\nAda Lund,Hum\nAda Lund,Sing');

    await pressButton('Choose');
    fireEvent.press(screen.getByRole('switch', {name: /all 2 goals/}));
    await chooseOption('Voice');
    await pressButton('Import 1 client');

    expect(screen.getByText('Imported 1 client and 2 goals')).toBeOnTheScreen();
  });

  it('leaves out an unchecked client', async () => {
    await previewFile('Name\nAda Lund\nBen Ames');

    await toggleCheckbox('Ben Ames');
    await pressButton('Import 1 client');

    expect(screen.queryByText('Ben Ames')).not.toBeOnTheScreen();
  });

  it('names the cause of a refusal', async () => {
    await previewFile('Name\n"Ada');

    expect(await screen.findByText(/Row 2 has a quotation/)).toBeOnTheScreen();
  });

  it('keeps the preview when the write fails', async () => {
    const {conditions} = await previewFile('Name\nAda Lund');
    await screen.findByText('Ada Lund');

    conditions.add('writesFail');
    await pressButton('Import 1 client');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Import 1 client'})).toBeEnabled();
  });
});

describe('export', () => {
  async function openExport() {
    const device = await renderApp({clients: [buildClient()]});
    await openTab('Caseload');
    await pressButton('More options');
    await pressButton(/^Export/);
    return device;
  }

  it('shares a CSV file whose name holds no client name', async () => {
    const {services} = await openExport();

    await chooseOption('Client list');
    await pressButton('Share CSV');

    expect(services.share.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/\/tallylark-clients-2027-01-11\.csv$/),
      'text/csv',
    );
  });

  it('says when the period has no sessions', async () => {
    const {services} = await openExport();

    await pressButton('Share CSV');

    expect(screen.getByText(/no sessions on these dates/)).toBeOnTheScreen();
    expect(services.share.shareFile).not.toHaveBeenCalled();
  });

  it('refuses a range that ends before it starts', async () => {
    await openExport();

    await chooseOption('Choose dates');
    await typeText('From', '02/01/2027');
    await pressButton('Share CSV');

    expect(screen.getByText(/on or after the From date/)).toBeOnTheScreen();
  });
});
