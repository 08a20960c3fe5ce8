import { unreadable } from '@chapter/domain/spreadsheets/table';

const SAVE = 'Save it as CSV or XLSX and import that';
const ORIGINAL = 'Ask for the spreadsheet it came from, saved as CSV or XLSX, or paste the cells';

/** Files that people mistake for a spreadsheet, by how they begin. */
const FOREIGN_STARTS: [RegExp, string][] = [
  [/^%PDF-/, `That is a PDF. ${ORIGINAL}`],
  [
    /^\xd0\xcf\x11\xe0/,
    `That is an old Excel file (.xls), or an Office file with a password. ${SAVE}, with no password`,
  ],
  [/^(?:\x89PNG|\xff\xd8\xff|GIF8|RIFF....WEBP|....ftyp)/s, `That is a picture. ${ORIGINAL}`],
  [/^\x1f\x8b/, 'That is a compressed file (.gz). Unpack it and import the CSV or XLSX inside'],
  [/^\{\\rtf/, `That is a rich text document (.rtf). ${ORIGINAL}`],
  [
    /^(?:\xef\xbb\xbf)?\s*<(?:\?xml|!doctype|html|table|meta|head)/i,
    `That is a web page or XML, even if its name ends in .xls. Open it in Excel. ${SAVE}`,
  ],
  [/^(?:\xef\xbb\xbf)?\s*(?:\[\s*)?\{\s*"/, `That is a JSON file. ${ORIGINAL}`],
  [/^BEGIN:VCARD/i, 'That is a contacts file (.vcf). Export the contacts as CSV and import that'],
];

/** Zipped formats, by the name of a part inside. */
const FOREIGN_PARTS: [RegExp, string][] = [
  [/^Index(?:\/|\.zip)/, `That is an Apple Numbers file. ${SAVE}, with File, Export To`],
  [/^content\.xml$/, `That is an OpenDocument file (.ods). ${SAVE}`],
  [/^xl\/workbook\.bin$/, `That is a binary Excel workbook (.xlsb). ${SAVE}`],
  [/^word\//, `That is a Word document. ${ORIGINAL}`],
];

const startOf = (bytes: Buffer) => bytes.toString('latin1', 0, 256);

export const isZip = (bytes: Buffer): boolean => startOf(bytes).startsWith('PK\x03\x04');

export function refuseForeignFile(bytes: Buffer): void {
  const foreign = FOREIGN_STARTS.find(([start]) => start.test(startOf(bytes)));
  if (foreign) throw unreadable(foreign[1]);
}

export function refuseForeignZip(parts: readonly string[]): void {
  if (parts.includes('xl/workbook.xml')) return;
  const foreign = FOREIGN_PARTS.find(([part]) => parts.some((name) => part.test(name)));
  throw unreadable(
    foreign?.[1] ??
      'That is a ZIP file with no workbook in it. Unpack it and import the CSV or XLSX inside',
  );
}
