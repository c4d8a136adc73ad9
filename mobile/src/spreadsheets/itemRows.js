import { MAX_ITEM_NUMBER_LENGTH, MAX_LINE_LENGTH, MAX_NAME_LENGTH } from '@chalkline/domain/limits';
import { normalizeSearchText } from '@chalkline/domain/searchText';
import { joinParts } from '@chalkline/domain/text';
import { inferDateOrder, isAmbiguousDate, listDateCandidates, parseCellDate } from './cellDates.js';

const DATE_FIELD_NAMES = ['dueDate', 'doneOn', 'raisedOn'];
const MAX_LENGTHS = {
  number: MAX_ITEM_NUMBER_LENGTH,
  title: MAX_LINE_LENGTH,
  owner: MAX_NAME_LENGTH,
  firm: MAX_NAME_LENGTH,
  location: MAX_LINE_LENGTH,
};
const EMPTY_CELL = { text: '' };
const PLACEHOLDER_PATTERN = /^([-–—/?]+|n\/a)$/i;
// Under such a heading, a date is that of the row's last update, and not of its completion.
const AS_OF_HEADING_PATTERN = /status|stand|state/i;
const DONE_PATTERN =
  /^(done|closed|completed?|resolved|finished|yes|y|true|erl|erledigt|abgeschlossen|geschlossen|behoben|fertig|ja|wahr|ok|x|100 ?%|[✓✔☑✅])$/;
const OPEN_PATTERN =
  /^(|open|new|overdue|ongoing|pending|in progress|no|n|false|offen|neu|uberfallig|laufend|in (arbeit|bearbeitung)|nein|falsch|\d\d? ?%)$/;

const isDate = (cell) => listDateCandidates(cell).some(Boolean);

function getCell({ cells }, columnIndex) {
  const cell = cells[columnIndex];
  return !cell || PLACEHOLDER_PATTERN.test(cell.text) ? EMPTY_CELL : cell;
}

function findRowError(row, item, headerRow) {
  const extraCells = headerRow ? row.cells.slice(headerRow.cells.length) : [];
  if (extraCells.some(({ text }) => text)) return { code: 'extraCells' };
  if (!item.title) return { code: 'missingTitle' };
  const fieldName = Object.keys(MAX_LENGTHS).find((name) => item[name]?.length > MAX_LENGTHS[name]);
  return fieldName ? { code: 'tooLong', fieldName, maxLength: MAX_LENGTHS[fieldName] } : null;
}

function parseRow(row, { columns, dateOrder, headerRow }) {
  const getField = (fieldName) => getCell(row, columns[fieldName]);
  const getText = (fieldName) => getField(fieldName).text || null;
  const getDate = (fieldName) => parseCellDate(getField(fieldName), dateOrder);

  const status = normalizeSearchText(getField('status').text).replace(/[.!]$/, '');
  const statusHeading = headerRow?.cells[columns.status]?.text ?? '';
  const hasDoneDate =
    isDate(getField('doneOn')) ||
    (isDate(getField('status')) && !AS_OF_HEADING_PATTERN.test(statusHeading));
  const item = {
    number: getText('number'),
    title: getText('title') && [getText('title'), getText('note')].filter(Boolean).join('\n'),
    owner: getText('owner') ?? getText('firm'),
    firm: getText('firm'),
    location: getText('location'),
    dueDate: getDate('dueDate'),
    raisedOn: getDate('raisedOn'),
    isDone: DONE_PATTERN.test(status) || hasDoneDate,
    doneOn: getDate('doneOn') ?? getDate('status'),
  };

  const warnings = DATE_FIELD_NAMES.filter((name) => getText(name) && !isDate(getField(name))).map(
    (fieldName) => ({ code: 'unreadableDate', fieldName, value: getText(fieldName) }),
  );
  if (!item.isDone && !OPEN_PATTERN.test(status)) {
    warnings.push({ code: 'unknownStatus', value: getText('status') });
  }
  const error = findRowError(row, item, headerRow);
  return { rowNumber: row.rowNumber, rowText: formatRow(row), item, error, warnings };
}

export function formatRow({ cells }) {
  return joinParts(...cells.map(({ text }) => text));
}

/** Returns the rows under the header, without the header's repeats on later pages. */
export function splitAtHeader(rows, headerRowNumber) {
  const headerRow = rows.find(({ rowNumber }) => rowNumber === headerRowNumber);
  const headerText = headerRow && formatRow(headerRow);
  const dataRows = rows.filter(
    (row) => row.rowNumber > headerRowNumber && formatRow(row) !== headerText,
  );
  return { headerRow, dataRows };
}

/**
 * Reads each row as `{ rowNumber, rowText, item, error, warnings }`. One with an `error` cannot be
 * imported. `ambiguousCell` is a date that only the user's `mapping.dateOrder` can settle.
 */
export function parseItemRows({ headerRow, dataRows }, { columns, dateOrder: chosenOrder }) {
  const dateCells = dataRows.flatMap((row) =>
    [...DATE_FIELD_NAMES, 'status'].map((fieldName) => getCell(row, columns[fieldName])),
  );
  const inferredOrder = inferDateOrder(dateCells);
  const dateOrder = inferredOrder ?? chosenOrder;
  return {
    itemRows: dataRows.map((row) => parseRow(row, { columns, dateOrder, headerRow })),
    ambiguousCell: inferredOrder ? undefined : dateCells.find(isAmbiguousDate),
  };
}
