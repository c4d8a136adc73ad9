import { normalizeSearchText } from '@chalkline/domain/searchText';

export const IMPORT_FIELD_NAMES = [
  'title',
  'number',
  'owner',
  'firm',
  'location',
  'dueDate',
  'status',
  'doneOn',
  'raisedOn',
  'note',
];
export const MAX_HEADER_SEARCH_ROWS = 30;

// Each rule takes the first free column whose folded heading it matches, so specific rules go first.
const HEADING_RULES = [
  [
    'doneOn',
    /^date (done|completed|closed)$|^(done|completed|closed) (on|date)$|^erl(edigt)? am$|^erledigungsdatum$/,
  ],
  [
    'raisedOn',
    /^(date )?(raised|created|opened)( on| date)?$|^(erstellt|erfasst|aufgenommen|angelegt|festgestellt)( am)?$/,
  ],
  ['dueDate', /^(due|due ?date|termin|frist)$/],
  ['dueDate', /\b(due|deadline|target|when|wann|bis|required by)\b|termin\b|frist\b|\bfae?llig/],
  ['status', /status|^(stand|state|done|completed?|closed|erl|erledigt)$/],
  [
    'number',
    /^(item|action|ref|lfd|punkt|pos|top)? ?(#|no|nr|number|nummer|ref|reference|id|pos)$/,
  ],
  ['owner', /owner|responsib|assign|action by|zustae?ndig|verantw|durch$|^(who|wer|zust)$/],
  ['location', /location|\b(area|room|zone|where|ort|raum|bereich|bauteil|lage|wo)\b/],
  ['title', /^(title|titel)$/],
  [
    'title',
    /description|beschreibung|task|aufgabe|^action|massnahme|^(mangel|defect|to ?do|what|was)$/,
  ],
  [
    'note',
    /^(notes?|comments?|remarks?|details?|description|beschreibung|kommentar|notiz)$|merkung/,
  ],
  [
    'title',
    /^((open )?item|(offener )?punkt|issue|subject|text|thema|betreff|inhalt|sachverhalt|bezeichnung)$/,
  ],
  ['number', /^(item|punkt|top)$/],
  ['firm', /\b(firma?|company|(sub)?contractor|auftragnehmer)\b/],
  ['owner', /^bearbeiter/],
  ['owner', /^(gewerk|trade)$/],
  ['dueDate', /^(date|datum)$/],
  ['raisedOn', /^(date|datum)$/],
];

/** Maps field names to column indexes, going by the English or German headings of `row`. */
export function detectColumns(row) {
  const headings = (row?.cells ?? []).map(({ text }) =>
    normalizeSearchText(text)
      .replace(/[^a-z#]+/g, ' ')
      .trim(),
  );
  const columns = {};
  for (const [fieldName, pattern] of HEADING_RULES) {
    if (fieldName in columns) continue;
    const usedIndexes = Object.values(columns);
    const columnIndex = headings.findIndex(
      (heading, index) => !usedIndexes.includes(index) && pattern.test(heading),
    );
    if (columnIndex !== -1) columns[fieldName] = columnIndex;
  }
  return columns;
}

/** Counts the known headings of `row`. A single match scores 0, unless it is the title. */
export function scoreHeaderRow(row) {
  const fieldNames = Object.keys(detectColumns(row));
  return fieldNames.length > 1 || fieldNames.includes('title') ? fieldNames.length : 0;
}

/** Returns the first row with the most known headings, or undefined where no row has any. */
export function findHeaderRow(rows) {
  const scores = rows.slice(0, MAX_HEADER_SEARCH_ROWS).map(scoreHeaderRow);
  return rows[scores.indexOf(Math.max(1, ...scores))];
}

/** Returns how to read the sheet at `sheetIndex`. Without a header, `headerRowNumber` is 0. */
export function detectSheetMapping(sheets, sheetIndex) {
  const headerRow = findHeaderRow(sheets[sheetIndex].rows);
  const headerRowNumber = headerRow?.rowNumber ?? 0;
  return { sheetIndex, headerRowNumber, columns: detectColumns(headerRow), dateOrder: null };
}

/** Returns the mapping of the sheet that looks most like a list of open items. */
export function detectMapping(sheets) {
  const scores = sheets.map(({ rows }) => scoreHeaderRow(findHeaderRow(rows)));
  return detectSheetMapping(sheets, scores.indexOf(Math.max(...scores)));
}
