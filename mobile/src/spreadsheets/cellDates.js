import { formatIsoDate } from '@chalkline/domain/localDateTime';
import { normalizeSearchText } from '@chalkline/domain/searchText';
import { isExists } from 'date-fns/isExists';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'];

const MIN_YEAR = 2000;
const MAX_YEAR = 2099;
const MONTH_PATTERNS = [
  /^jan/,
  /^feb/,
  /^(mae?r|mrz)/,
  /^apr/,
  /^ma[iy]/,
  /^jun/,
  /^jul/,
  /^aug/,
  /^sep/,
  /^o[ck]t/,
  /^nov/,
  /^de[cz]/,
];
const PREFIX_PATTERN =
  /^((bis( zum)?|by) )?((mo|di|tu|mi|we|do|th|fr|sa|so|su)([nedtui]|[a-z]*(day|tag|woch))?[., ]+)?/;
const TIME_PATTERN = /(,? |t)\d{1,2}:\d\d.*$/;

// Each pattern has one reading. A date with dots is always German.
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?)\. ?(?<month>\d\d?)\. ?(?<year>\d{4}|\d\d)$/,
  /^(?<day>\d\d?)(?:st|nd|rd|th)?[-/. ]*(?<month>[a-z]+)[-/., ]*(?<year>\d{4}|\d\d)$/,
  /^(?<month>[a-z]+)\.? (?<day>\d\d?)(?:st|nd|rd|th)?,? (?<year>\d{4})$/,
];
const UNORDERED_DATE_PATTERN = /^(\d\d?)[/-](\d\d?)(?:\/(\d\d)|[/-](\d{4}))$/;
// An Excel date that lost its format: the days since 30 December 1899.
const SERIAL_NUMBER_PATTERN = /^\d{5}([.,]\d+)?$/;

function parseMonthIndex(month) {
  if (/^\d/.test(month)) return Number(month) - 1;
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(month));
}

function formatPlausibleDate(date) {
  const isPlausible = date.getFullYear() >= MIN_YEAR && date.getFullYear() <= MAX_YEAR;
  return isPlausible ? formatIsoDate(date) : null;
}

function buildDate({ year, month, day }) {
  const parts = [Number(year.padStart(4, '20')), parseMonthIndex(month), Number(day)];
  return isExists(...parts) ? formatPlausibleDate(new Date(...parts)) : null;
}

/** Returns the days that `cell` can mean, in the order of DATE_ORDERS. Null is no valid reading. */
export function listDateCandidates(cell) {
  const text = normalizeSearchText(cell.date ?? cell.text)
    .replace(PREFIX_PATTERN, '')
    .replace(TIME_PATTERN, '');
  const [, first, second, shortYear, fullYear] = text.match(UNORDERED_DATE_PATTERN) ?? [];
  const year = fullYear ?? shortYear;
  if (year) {
    return [
      buildDate({ year, day: first, month: second }),
      buildDate({ year, day: second, month: first }),
    ];
  }
  const date = parseUnambiguousDate(text);
  return [date, date];
}

function parseUnambiguousDate(text) {
  if (SERIAL_NUMBER_PATTERN.test(text)) {
    return formatPlausibleDate(new Date(1899, 11, 30 + parseInt(text)));
  }
  const match = DATE_PATTERNS.map((pattern) => text.match(pattern)).find(Boolean);
  return match ? buildDate(match.groups) : null;
}

export function isAmbiguousDate(cell) {
  const [dayFirst, monthFirst] = listDateCandidates(cell);
  return Boolean(dayFirst && monthFirst) && dayFirst !== monthFirst;
}

/** Returns the order that a date such as 13/03/2026 proves, or null without such proof. */
export function inferDateOrder(cells) {
  const candidateLists = cells
    .map(listDateCandidates)
    .filter((candidates) => candidates.some(Boolean));
  const possibleOrders = DATE_ORDERS.filter((dateOrder, index) =>
    candidateLists.every((candidates) => candidates[index]),
  );
  return possibleOrders.length === 1 ? possibleOrders[0] : null;
}

/** Returns "YYYY-MM-DD", or null for no date and for an ambiguous one without a `dateOrder`. */
export function parseCellDate(cell, dateOrder) {
  const candidates = listDateCandidates(cell);
  const date = isAmbiguousDate(cell)
    ? candidates[DATE_ORDERS.indexOf(dateOrder)]
    : candidates.find(Boolean);
  return date ?? null;
}
