import { AppError } from '@chalkline/domain/errors';
import { readCsv } from './readCsv.js';
import { readWorkbook } from './readWorkbook.js';

const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

function normalizeCell(cell) {
  const text = cell.text.replace(INVISIBLE_CHARACTERS, '').replace(/[^\S\n]+/g, ' ');
  return { ...cell, text: text.normalize().trim() };
}

function normalizeRows(rows) {
  return rows
    .map(({ rowNumber, cells }) => ({ rowNumber, cells: cells.map(normalizeCell) }))
    .filter(({ cells }) => cells.some(({ text }) => text));
}

/**
 * Reads an .xlsx or CSV file by its content, as `[{ name, rows: [{ rowNumber, cells }] }]` without
 * empty sheets or rows. A cell is `{ text }`, with a `date` where Excel stored one.
 */
export function readSheets(bytes) {
  const isWorkbook = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  const sheets = (isWorkbook ? readWorkbook(bytes) : [readCsv(bytes)])
    .map(({ name, rows }) => ({ name, rows: normalizeRows(rows) }))
    .filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw new AppError('SPREADSHEET_EMPTY', 'the file has no filled cell');
  return sheets;
}
