import { utf8ToBytes } from '@noble/hashes/utils.js';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import Papa from 'papaparse';
import { SheetJs } from './sheetJs.js';

// A table is `{ columns: [{ key, label, width, isDate }], records }`.

// Excel expects the list separator of its locale, and reads UTF-8 only after a byte order mark.
const CSV_DELIMITERS = { en: ',', de: ';' };
// Papa's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;
const EXCEL_EPOCH = new Date(1899, 11, 30);
// Excel shows this built-in format as the reader's own short date.
const LOCAL_DATE_FORMAT = 'm/d/yy';

export function writeCsv({ columns, records }, language) {
  const header = columns.map(({ label }) => label);
  const rows = records.map((record) => columns.map(({ key }) => record[key]));
  const options = {
    delimiter: CSV_DELIMITERS[language],
    quotes: true,
    escapeFormulae: FORMULA_PATTERN,
  };
  return utf8ToBytes(`${Papa.BYTE_ORDER_MARK}${Papa.unparse([header, ...rows], options)}\r\n`);
}

/** A cell of type "s" is text, whatever it starts with. */
function createCell(value, { isDate }) {
  if (!value) return null;
  if (!isDate) return { t: 's', v: value, z: '@' };
  return {
    t: 'n',
    v: differenceInCalendarDays(parseISO(value), EXCEL_EPOCH),
    z: LOCAL_DATE_FORMAT,
  };
}

export function writeWorkbook({ columns, records }, sheetName) {
  const worksheet = SheetJs.utils.aoa_to_sheet([
    columns.map(({ label }) => label),
    ...records.map((record) => columns.map((column) => createCell(record[column.key], column))),
  ]);
  worksheet['!cols'] = columns.map(({ width }) => ({ wch: width }));
  worksheet['!autofilter'] = { ref: worksheet['!ref'] };
  const workbook = SheetJs.utils.book_new(worksheet, sheetName);
  // The preview of iOS shows only shared strings.
  const options = { type: 'array', bookType: 'xlsx', bookSST: true, compression: true };
  return new Uint8Array(SheetJs.write(workbook, options));
}
