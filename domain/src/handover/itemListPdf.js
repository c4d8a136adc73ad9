import { renderCover, renderGroupRow, renderHeading, renderTable } from '../pdf/blocks.js';
import { getLabels } from '../pdf/labels.js';
import { listItemColumns, renderItemRow } from '../pdf/openItems.js';
import { joinParts } from '../text.js';
import { getItemStatus } from './itemTable.js';
import { getHandoverLabels } from './labels.js';

const STATUSES = ['overdue', 'open', 'done'];

function renderProjectTable(openItems, { language, today }) {
  const labels = getLabels(language);
  const columns = listItemColumns(labels);
  const rows = STATUSES.map((status) => {
    const itemRows = openItems
      .filter((openItem) => getItemStatus(openItem, today) === status)
      .map(({ displayTitle, ownerName, ...openItem }) =>
        renderItemRow({ ...openItem, title: displayTitle, owner: ownerName, status }, labels),
      );
    const label = getHandoverLabels(language).itemStatuses[status];
    return itemRows.length > 0 && [renderGroupRow(label, columns.length, status), itemRows];
  });
  return renderTable(columns, rows);
}

/** Renders the `openItems` of `projects`, under a title that names the `filters` that chose them. */
export function renderItemList({ projects, openItems, filters, language }) {
  const { firm, owner, isOverdue, searchText, today } = filters;
  const { openItems: title, formatDate } = getLabels(language);
  const { formatAsOf, overdueOnly, formatSearchFilter } = getHandoverLabels(language);
  const isSingleProject = projects.length === 1;
  const cover = renderCover({
    title,
    subtitles: [joinParts(firm, owner), isSingleProject && projects[0].name],
    notice: joinParts(
      formatAsOf(formatDate(today)),
      isOverdue && overdueOnly,
      searchText && formatSearchFilter(searchText),
    ),
  });
  const tables = projects.map(({ id, name }) => [
    !isSingleProject && renderHeading(name),
    renderProjectTable(
      openItems.filter(({ projectId }) => projectId === id),
      { language, today },
    ),
  ]);
  return [cover, tables];
}
