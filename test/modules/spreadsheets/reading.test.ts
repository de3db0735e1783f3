import {strToU8, zipSync} from 'fflate';
import {pickSpreadsheet} from '@modules/spreadsheets';
import {openTestStore} from '../../support/openTestStore';
import {
  buildWorkbook,
  formatRowsXml,
  stagePickedFile,
} from '../../support/spreadsheets';
import {planFile} from './planFile';

const HEADER = 'Last Name,First Name,Date of Birth,School';
const ROWS = ['Peña,Zoë,04/17/2019,Alder', 'D’Arcy,Theo,12/02/2015,Birch'];
const CLEAN_TEXT = [HEADER, ...ROWS].join('\n');
const EXPECTED_CLIENTS = [
  {
    firstName: 'Zoë',
    lastInitialOrName: 'Peña',
    dob: '2019-04-17',
    siteName: 'Alder',
  },
  {
    firstName: 'Theo',
    lastInitialOrName: 'D’Arcy',
    dob: '2015-12-02',
    siteName: 'Birch',
  },
];

function encodeText(text: string, encoding: 'latin1' | 'utf16le') {
  return new Uint8Array(Buffer.from(text, encoding));
}

function buildNameRows(rowCount: number) {
  return `Name\n${'Ada Lund\n'.repeat(rowCount)}`;
}

describe('a file as people save it', () => {
  it.each<[string, string | Uint8Array]>([
    ['a clean file', CLEAN_TEXT],
    ['a byte-order mark', `\ufeff${CLEAN_TEXT}`],
    ['Windows-1252', encodeText(CLEAN_TEXT.replace('’', '\x92'), 'latin1')],
    [
      'UTF-16 with tabs',
      encodeText(`\ufeff${CLEAN_TEXT.replaceAll(',', '\t')}`, 'utf16le'),
    ],
    ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
    ['a sep= line', `sep=;\n${CLEAN_TEXT.replaceAll(',', ';')}`],
    ['mixed line endings', `${HEADER}\r\n${ROWS[0]}\r${ROWS[1]}\n`],
    ['quoted cells', CLEAN_TEXT.replace(/[^,\n]+/g, '"$&"')],
    ['padded cells', CLEAN_TEXT.replace(/[^,\n]+/g, ' $& ')],
    ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
    ['a title', `Students\nPrinted Jan 4; page 1; all sites\n\n${CLEAN_TEXT}`],
    ['empty rows', [HEADER, '', ROWS[0], ',,,', ROWS[1], ''].join('\n')],
    [
      'a repeated title and header',
      ['Roster', HEADER, ROWS[0], 'Roster', HEADER, ROWS[1]].join('\n'),
    ],
    [
      'capitalised headers',
      ['LAST_NAME, FIRST_NAME ,D.O.B. (MM/DD/YYYY),SCHOOL', ...ROWS].join('\n'),
    ],
    [
      'a workbook whose first sheet is a cover',
      buildWorkbook({
        Cover: formatRowsXml([['Confidential']]),
        Roster: formatRowsXml([
          HEADER.split(','),
          ['Peña', 'Zoë', {serialDate: 43572}, 'Alder'],
          [null],
          ['D’Arcy', 'Theo', {serialDate: 42340}, 'Birch'],
        ]),
      }),
    ],
  ])('reads %s', async (_variant, content) => {
    const plan = await planFile(content);

    expect(plan.clients).toMatchObject(EXPECTED_CLIENTS);
    expect(plan.problems).toEqual([]);
  });

  it('keeps a pasted "Last, First" column whole', async () => {
    const plan = await planFile('Name\nPeña, Zoë\nLund, Ada');

    expect(plan.clients).toMatchObject([
      {firstName: 'Zoë'},
      {firstName: 'Ada'},
    ]);
  });

  it('counts empty rows, but not line breaks in a cell, in row numbers', async () => {
    const plan = await planFile(
      'Title\n\nName,DOB,Goal\nAda,,"Two\nlines"\n\nBen,never,',
    );

    expect(plan.problems).toMatchObject([{rowNumber: 6}]);
  });
});

describe('limits and refusals', () => {
  it('accepts 5,000 rows', async () => {
    const plan = await planFile(buildNameRows(5000));

    expect(plan.clients).toHaveLength(1);
  });

  it.each<[string, () => string | Uint8Array, RegExp]>([
    ['5,001 rows', () => buildNameRows(5001), /more than 5,000 rows/],
    ['703 columns', () => `Name,DOB\nAda${','.repeat(702)}`, /702 columns/],
    ['an empty file', () => '', /no rows/],
    ['a header without rows', () => HEADER, /no rows/],
    ['an unclosed quotation mark', () => 'Name\nAda\n"Ben\nCy', /Row 3/],
    ['a PDF', () => '%PDF-1.7\nName', /isn’t a spreadsheet/],
    ['binary data', () => new Uint8Array([1, 0, 2]), /isn’t a spreadsheet/],
    [
      'an .xls file',
      () => new Uint8Array([0xd0, 0xcf, 0x11, 0xe0, 0]),
      /older Excel/,
    ],
    [
      'an archive that is no workbook',
      () => zipSync({'word/document.xml': strToU8('<document/>')}),
      /isn’t a spreadsheet/,
    ],
    [
      'a truncated workbook',
      () => buildWorkbook({Roster: formatRowsXml([['Name']])}).slice(0, 200),
      /damaged/,
    ],
    [
      'a workbook that unzips to more than 30 MB',
      () => zipSync({'xl/sharedStrings.xml': new Uint8Array(31 * 1024 * 1024)}),
      /too much data/,
    ],
    [
      'a workbook with a value in its last cell',
      () =>
        buildWorkbook({
          Roster: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
        }),
      /more than 5,000 rows/,
    ],
  ])('refuses %s', async (_variant, createContent, expectedMessage) => {
    await expect(planFile(createContent())).rejects.toThrow(expectedMessage);
  });

  it('refuses a file over 5 MB without reading it', async () => {
    const {store, device, services} = await openTestStore();
    await stagePickedFile(device, new Uint8Array(5 * 1024 * 1024 + 1));
    const readBytes = jest.spyOn(services.files, 'readBytes');

    const picked = await store.dispatch(pickSpreadsheet());

    expect(picked?.result).toEqual({refusal: expect.stringContaining('5 MB')});
    expect(readBytes).not.toHaveBeenCalled();
  });

  it.each([CLEAN_TEXT, '%PDF'])(
    'deletes the picked copy of file %#',
    async content => {
      const {store, device, services} = await openTestStore();
      const path = await stagePickedFile(device, content);

      await store.dispatch(pickSpreadsheet());

      expect(await services.files.exists(path)).toBe(false);
    },
  );
});
