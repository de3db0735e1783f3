import {strToU8, zipSync} from 'fflate';
import type {PickedDocument} from '@services/types';
import type {TestDevice} from './createTestDevice';

type WorkbookCell = string | number | {serialDate: number} | null;

const NAMESPACES =
  'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main" xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships"';
const RELATIONSHIP_TYPE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function formatCellXml(cell: WorkbookCell, reference: string) {
  if (cell === null) {
    return '';
  }
  if (typeof cell === 'string') {
    return `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  }
  return typeof cell === 'number'
    ? `<c r="${reference}"><v>${cell}</v></c>`
    : `<c r="${reference}" s="1"><v>${cell.serialDate}</v></c>`;
}

export function formatRowsXml(rows: WorkbookCell[][]) {
  return rows
    .map((cells, rowIndex) => {
      const cellsXml = cells.map((cell, columnIndex) =>
        formatCellXml(
          cell,
          `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`,
        ),
      );
      return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
    })
    .join('');
}

/** A minimal .xlsx file, from each sheet's `<row>` elements by sheet name. */
export function buildWorkbook(rowsXmlByName: Record<string, string>) {
  const names = Object.keys(rowsXmlByName);
  const entries: Record<string, string> = {
    'xl/workbook.xml': `<workbook ${NAMESPACES}><sheets>${names
      .map(
        (name, index) =>
          `<sheet name="${name}" sheetId="${index + 1}" r:id="sheet${index}"/>`,
      )
      .join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="styles" Type="${RELATIONSHIP_TYPE}/styles" Target="styles.xml"/>${names
      .map(
        (_, index) =>
          `<Relationship Id="sheet${index}" Type="${RELATIONSHIP_TYPE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
      )
      .join('')}</Relationships>`,
    'xl/styles.xml': `<styleSheet ${NAMESPACES}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };
  names.forEach((name, index) => {
    entries[`xl/worksheets/sheet${index}.xml`] =
      `<worksheet ${NAMESPACES}><sheetData>${rowsXmlByName[name]}</sheetData></worksheet>`;
  });
  return zipSync(
    Object.fromEntries(
      Object.entries(entries).map(([path, xml]) => [path, strToU8(xml)]),
    ),
  );
}

/** Makes the device's document picker return `content` once. Resolves with the copy's path. */
export async function stagePickedFile(
  {services, disk}: TestDevice,
  content: string | Uint8Array,
) {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  const path = `${services.files.temporaryDirectory}/picked`;
  await disk.write(path, bytes);
  const document: PickedDocument = {
    name: 'caseload.csv',
    path,
    byteCount: bytes.length,
    dispose: () => services.files.remove(path),
  };
  (services.documentPicker.pick as jest.Mock).mockResolvedValueOnce(document);
  return path;
}
