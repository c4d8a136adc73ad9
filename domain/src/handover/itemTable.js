import { convertToLocalDate } from '../localDateTime.js';
import { isOverdue } from '../openItems.js';
import { getHandoverLabels } from './labels.js';

// Widths are in characters.
const COLUMNS = [
  { key: 'number', width: 10 },
  { key: 'title', width: 64 },
  { key: 'owner', width: 22 },
  { key: 'firm', width: 24 },
  { key: 'location', width: 22 },
  { key: 'dueDate', width: 13, isDate: true },
  { key: 'status', width: 12 },
  { key: 'raisedOn', width: 13, isDate: true },
  { key: 'doneOn', width: 13, isDate: true },
  { key: 'projectName', width: 30 },
];

const getLocalDate = (timestamp) => timestamp && convertToLocalDate(timestamp);

/** Returns "open", "overdue" or "done". */
export function getItemStatus(openItem, today) {
  if (openItem.doneAt) return 'done';
  return isOverdue(openItem, today) ? 'overdue' : 'open';
}

/** Returns the `columns` and `records` of a spreadsheet of `openItems`. */
export function buildItemTable(openItems, { language, today }) {
  const labels = getHandoverLabels(language);
  return {
    columns: COLUMNS.map((column) => ({ ...column, label: labels.columns[column.key] })),
    records: openItems.map((openItem) => ({
      ...openItem,
      title: openItem.displayTitle,
      owner: openItem.ownerName,
      status: labels.itemStatuses[getItemStatus(openItem, today)],
      raisedOn: getLocalDate(openItem.createdAt),
      doneOn: getLocalDate(openItem.doneAt),
    })),
  };
}
