import { AppError } from '@chalkline/domain/errors';
import { createFileName } from '@chalkline/domain/fileNames';
import { renderItemList } from '@chalkline/domain/handover/itemListPdf';
import { buildItemTable } from '@chalkline/domain/handover/itemTable';
import { getFirstDueDate } from '@chalkline/domain/itemHistory';
import { MAX_PDF_ITEM_COUNT } from '@chalkline/domain/limits';
import { getLabels } from '@chalkline/domain/pdf/labels';
import { joinParts } from '@chalkline/domain/text';
import { loadEntriesByItemId } from '../db/itemEntries.js';
import { countItemsByProject, listFilterOptions, listOpenItems } from '../db/openItemList.js';
import { getRecord } from '../db/records.js';
import { writeCsv, writeWorkbook } from '../spreadsheets/writeTable.js';
import { baseApi } from './baseApi.js';
import { renderDocument } from './documents.js';
import { prepareExportPath, shareExport } from './exportFiles.js';

const MIME_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

async function renderListPdf(context, { openItems, title, ...list }) {
  if (openItems.length > MAX_PDF_ITEM_COUNT) {
    const message = `item count (${openItems.length}) exceeds ${MAX_PDF_ITEM_COUNT}`;
    throw new AppError('ITEM_LIST_TOO_LONG', message, { maxItemCount: MAX_PDF_ITEM_COUNT });
  }
  const entriesByItemId = await loadEntriesByItemId(context.database, openItems);
  const printedItems = openItems.map((openItem) => ({
    ...openItem,
    firstDueDate: getFirstDueDate(entriesByItemId.get(openItem.id), openItem.dueDate),
  }));
  const bodyHtml = renderItemList({ ...list, openItems: printedItems });
  return renderDocument(context, { bodyHtml, title, language: list.language });
}

/**
 * Returns the `fileName` and `bytes` of the items that match `filters`. The list of one project is
 * in that project's language, and any other in `appLanguage`.
 */
export async function renderItemFile(context, { filters, format, appLanguage }) {
  const { database } = context;
  const { firm, owner, today } = filters;
  const projects = await countItemsByProject(database, filters);
  const openItems = await listOpenItems(database, filters);
  const project =
    projects.length === 1 ? await getRecord(database, 'project', projects[0].id) : null;
  const language = project?.language ?? appLanguage;
  const labels = getLabels(language);
  const nameParts = [project?.name, labels.openItems, firm, owner];
  const fileName = createFileName([...nameParts, today], format);

  if (format === 'pdf') {
    const title = joinParts(...nameParts, labels.formatDate(today));
    return {
      fileName,
      bytes: await renderListPdf(context, { projects, openItems, filters, language, title }),
    };
  }
  const table = buildItemTable(openItems, { language, today });
  const bytes =
    format === 'csv' ? writeCsv(table, language) : writeWorkbook(table, labels.openItems);
  return { fileName, bytes };
}

async function shareOpenItems(context, request) {
  const path = await prepareExportPath(context);
  const { fileName, bytes } = await renderItemFile(context, request);
  await context.device.files.writeBytes(path, bytes);
  await shareExport(context, path, { fileName, mimeType: MIME_TYPES[request.format] });
}

async function getExportSummary(database, filters) {
  const projects = await countItemsByProject(database, filters);
  const itemCount = projects.reduce((sum, project) => sum + project.itemCount, 0);
  const firms = filters.firm
    ? []
    : await listFilterOptions(database, { filterName: 'firm', filters });
  return { projects, itemCount, firms };
}

export const { useGetExportSummaryQuery, useShareOpenItemsMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getExportSummary: build.query({
      query: (filters) => (context) => getExportSummary(context.database, filters),
      providesTags: ['openItem', 'project', 'person', 'speaker'],
    }),
    shareOpenItems: build.mutation({
      query: (request) => (context) => shareOpenItems(context, request),
    }),
  }),
});
