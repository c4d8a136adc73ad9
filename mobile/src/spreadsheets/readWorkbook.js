import { AppError } from '@chalkline/domain/errors';
import { SheetJs } from './sheetJs.js';

const ISO_DATE_FORMAT = 'yyyy-mm-dd';
// `nodim` ignores a declared range, which formatted empty cells can stretch to a million rows.
const READ_OPTIONS = { dense: true, nodim: true, cellNF: true, dateNF: ISO_DATE_FORMAT };
const MAX_COLUMN_COUNT = 100;

function readCell(cell, date1904) {
  const text = cell?.w ?? String(cell?.v ?? '');
  const isDate = cell?.t === 'n' && SheetJs.SSF.is_date(cell.z ?? '');
  // SheetJS drops the leading zeros of a format such as "00.00", which item numbers have.
  const isPadded = cell?.t === 'n' && /^0+\.0+$/.test(cell.z);
  if (!isDate) return { text: isPadded ? text.padStart(cell.z.length, '0') : text };
  const date = SheetJs.SSF.format(ISO_DATE_FORMAT, Math.floor(cell.v), { date1904 });
  return { text: cell.w ?? date, date };
}

/** A cell that is merged over several rows, such as a firm's name, applies to each of them. */
function fillMergedRows({ '!data': cellRows = [], '!merges': merges = [] }) {
  for (const { s: start, e: end } of merges) {
    for (const cells of cellRows.slice(start.r + 1, end.r + 1).filter(Boolean)) {
      cells[start.c] = cellRows[start.r]?.[start.c];
    }
  }
  return cellRows;
}

function readRows(worksheet, date1904) {
  const { e: lastCell } = SheetJs.utils.decode_range(worksheet['!ref'] ?? 'A1');
  const length = Math.min(lastCell.c + 1, MAX_COLUMN_COUNT);
  // flatMap skips the holes that empty rows leave.
  return fillMergedRows(worksheet).flatMap((cells, rowIndex) => ({
    rowNumber: rowIndex + 1,
    cells: Array.from({ length }, (_, columnIndex) => readCell(cells[columnIndex], date1904)),
  }));
}

/** Returns the visible sheets of an .xlsx file. */
export function readWorkbook(bytes) {
  try {
    const { SheetNames, Sheets, Workbook } = SheetJs.read(bytes, READ_OPTIONS);
    return SheetNames.filter((name, index) => !Workbook?.Sheets?.[index]?.Hidden).map((name) => ({
      name,
      rows: readRows(Sheets[name], Workbook?.WBProps?.date1904),
    }));
  } catch (error) {
    throw new AppError('SPREADSHEET_UNREADABLE', `the workbook is unreadable: ${error.message}`);
  }
}
