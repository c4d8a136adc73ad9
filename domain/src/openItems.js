import { AppError } from './errors.js';

/** Returns the key by which item numbers, owners and firms are compared: "Müller" is " müller". */
export function getComparisonKey(text) {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns "07.03" for the third item of meeting 7. */
export function formatItemNumber(sequenceNumber, itemCount) {
  return [sequenceNumber, itemCount].map((part) => String(part).padStart(2, '0')).join('.');
}

/** True for the format of `formatItemNumber`. */
export function isSuggestedItemNumber(number) {
  return /^\d{2,}\.\d{2,}$/.test(number);
}

/** Returns a function that gives `formatNumber` of 1, 2 and so on, and skips `usedNumbers`. */
export function createNumberGenerator(formatNumber, usedNumbers) {
  const usedKeys = new Set(usedNumbers.map(getComparisonKey));
  let itemCount = 0;
  return function getNextNumber() {
    itemCount += 1;
    while (usedKeys.has(getComparisonKey(formatNumber(itemCount)))) itemCount += 1;
    return formatNumber(itemCount);
  };
}

/** Returns the first number of meeting `sequenceNumber` that is not among `usedNumbers`. */
export function suggestItemNumber(sequenceNumber, usedNumbers) {
  const formatNumber = (itemCount) => formatItemNumber(sequenceNumber, itemCount);
  const getNextNumber = createNumberGenerator(formatNumber, usedNumbers);
  return getNextNumber();
}

/** Groups `items` by their `heading` as `{ key, heading, items }`, in order of first appearance. */
export function groupByHeading(items) {
  const groupsByKey = new Map();
  for (const item of items) {
    const key = getComparisonKey(item.heading);
    if (!groupsByKey.has(key)) groupsByKey.set(key, { key, heading: item.heading, items: [] });
    groupsByKey.get(key).items.push(item);
  }
  return [...groupsByKey.values()];
}

/** `today` is a calendar day, "YYYY-MM-DD". */
export function isOverdue({ dueDate, doneAt }, today) {
  return !doneAt && Boolean(dueDate) && dueDate < today;
}

/** Throws unless `doneAt` lies between `createdAt` and `now`. All three are ISO timestamps. */
export function assertValidDoneAt({ doneAt, createdAt, now }) {
  if (doneAt > now) {
    throw new AppError('DONE_AT_IN_FUTURE', `doneAt (${doneAt}) is after now (${now})`);
  }
  if (doneAt < createdAt) {
    throw new AppError(
      'DONE_AT_BEFORE_CREATION',
      `doneAt (${doneAt}) is before createdAt (${createdAt})`,
      { earliestDoneAt: createdAt },
    );
  }
}
