import { AppError } from '@chalkline/domain/errors';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { findHeaderRow, scoreHeaderRow } from './itemColumns.js';

const DELIMITERS = [';', ',', '\t', '|'];
const UTF16_BOM_BYTES = [0xfe, 0xff];
// What umlauts of Excel's "MS-DOS" and "Macintosh" CSV, or of mixed files, become as Windows-1252.
const MISDECODED_TEXT_PATTERN = /\uFFFD|\p{L}[„”ŠŸŽ§]\p{Ll}|(?:^|[\s;,])[™†]\p{Ll}|Ã[¤¶¼Ÿ]/u;

// The phone's TextDecoder knows only UTF-8.
function decodeText(bytes) {
  if (UTF16_BOM_BYTES.includes(bytes[0])) return iconv.decode(bytes, 'utf-16');
  if (bytes.includes(0))
    throw new AppError('SPREADSHEET_UNREADABLE', `bytes has a NUL at offset ${bytes.indexOf(0)}`);
  const utf8Text = iconv.decode(bytes, 'utf-8');
  if (!utf8Text.includes('\uFFFD')) return utf8Text;
  const text = iconv.decode(bytes, 'windows-1252');
  if (!MISDECODED_TEXT_PATTERN.test(text)) return text;
  throw new AppError('CSV_ENCODING_UNKNOWN', 'the encoding is not UTF-8, UTF-16 or Windows-1252');
}

function parseRows(text, delimiter) {
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  const rows = data.map((texts, rowIndex) => ({
    rowNumber: rowIndex + 1,
    // An apostrophe keeps a spreadsheet from reading the text as a formula.
    cells: texts.map((cellText) => ({ text: cellText.replace(/^'(?=[=+\-@])/, '') })),
  }));
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  return { rows, quoteError, headerScore: scoreHeaderRow(findHeaderRow(rows)) };
}

/** Returns a CSV file as one sheet. */
export function readCsv(bytes) {
  const text = decodeText(bytes)
    .replace(/\r*\n|\r/g, '\n')
    .replace(/\n+$/, '');
  // A title above the header misleads Papa's own guess, so a recognized header decides first.
  const [bestResult] = DELIMITERS.map((delimiter) => parseRows(text, delimiter)).sort(
    (first, second) => second.headerScore - first.headerScore,
  );
  const { rows, quoteError } = bestResult.headerScore > 0 ? bestResult : parseRows(text);
  if (quoteError) {
    // The rows after it would otherwise end up inside one cell.
    const rowNumber = quoteError.row + 1;
    throw new AppError('CSV_QUOTE_UNCLOSED', `row (${rowNumber}): ${quoteError.message}`, {
      rowNumber,
    });
  }
  return { name: '', rows };
}
