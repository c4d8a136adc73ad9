import { sortNaturally } from '../searchText.js';
import { joinParts } from '../text.js';
import {
  renderGroupRow,
  renderHeading,
  renderLines,
  renderRow,
  renderTable,
  renderTableRow,
} from './blocks.js';
import { html } from './html.js';
import { LABEL_COLUMN_WIDTH } from './layout.js';

const STATUSES = ['overdue', 'carried', 'new', 'done'];

function formatFirstDueDate({ dueDate, firstDueDate }, labels) {
  if (!firstDueDate || firstDueDate === dueDate) return null;
  return labels.formatFirstDueDate(labels.formatShortDate(firstDueDate));
}

/** Renders `openItem` in the text of its agenda item. */
export function renderOpenItem(openItem, labels) {
  const { number, title, owner, location, dueDate, status, note } = openItem;
  const details = joinParts(
    owner,
    dueDate && labels.formatDueDate(labels.formatShortDate(dueDate)),
    formatFirstDueDate(openItem, labels),
    location,
  );
  const content = html`<p>${renderLines(title)}</p>
    <p class="muted">${renderLines(note)}</p>
    <small>
      <strong class="status">${labels.itemStatuses[status]}</strong> ${details && `· ${details}`}
    </small>`;
  return renderRow(number, content, `item spaced ${status}`);
}

export function renderItemRow(openItem, labels) {
  const { number, title, heading, owner, location, dueDate, status, note } = openItem;
  // An item with neither an agenda item nor a heading appears nowhere else.
  const isListedOnce = !openItem.agendaItemId && !heading;
  const cells = [
    html`<strong>${number}</strong>`,
    html`${renderLines(title)}
      <small>${location}</small>
      <small>${isListedOnce && renderLines(note)}</small>`,
    owner || '–',
    html`<span class="${status === 'overdue' && 'alert'}">
        ${dueDate ? labels.formatShortDate(dueDate) : '–'}
      </span>
      <small>${formatFirstDueDate(openItem, labels)}</small>`,
  ];
  return renderTableRow(cells, status);
}

export function listItemColumns({ itemColumns: { number, title, owner, dueDate } }) {
  return [
    { label: number, width: LABEL_COLUMN_WIDTH },
    { label: title },
    { label: owner, width: 99 },
    { label: dueDate, width: 84 },
  ];
}

/** Renders all `openItems`, grouped by their status at the meeting. */
export function renderOpenItemTable(openItems, labels, heading = labels.openItems) {
  if (openItems.length === 0) return null;
  const columns = listItemColumns(labels);
  const sortedItems = sortNaturally(openItems, 'number');
  const rows = STATUSES.map((status) => {
    const itemRows = sortedItems
      .filter((openItem) => openItem.status === status)
      .map((openItem) => renderItemRow(openItem, labels));
    if (itemRows.length === 0) return null;
    if (status === 'new' && itemRows.length === openItems.length) return itemRows;
    return [renderGroupRow(labels.itemStatuses[status], columns.length, status), itemRows];
  });
  return [renderHeading(heading), renderTable(columns, rows)];
}
