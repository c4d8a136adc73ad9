import { buildItemTable } from '@chalkline/domain/handover/itemTable';
import { getHandoverLabels } from '@chalkline/domain/handover/labels';
import { createRaisedEntry } from '@chalkline/domain/itemHistory';
import { formatMinutesName, getMeetingDate } from '@chalkline/domain/pdf/titles';

const COLUMN_KEYS = {
  versions: ['minutes', 'date', 'revision', 'kind', 'sentAt', 'receivedAt', 'path', 'pdfSha256'],
  deliveries: [
    'minutes',
    'revision',
    'recipient',
    'sentAt',
    'status',
    'attemptedAt',
    'serverReply',
    'path',
  ],
  itemHistory: [
    'number',
    'title',
    'time',
    'minutes',
    'kind',
    'previousDueDate',
    'dueDate',
    'previousOwner',
    'note',
  ],
  decisions: ['minutes', 'date', 'heading', 'text'],
  objections: ['minutes', 'revision', 'raisedBy', 'raisedOn', 'point', 'text', 'outcome'],
  photos: ['path', 'time', 'minutes', 'number', 'caption'],
};

function describeMinutes(minutes) {
  return minutes && { minutes: formatMinutesName(minutes), date: getMeetingDate(minutes) };
}

function listTableRecords(records, pathsByKey, labels) {
  const { allMinutes, openItems, entriesByItemId, decisions, attachments } = records;
  const minutesFieldsById = new Map(
    allMinutes.map((minutes) => [minutes.id, describeMinutes(minutes)]),
  );
  const numbersByItemId = new Map(openItems.map(({ id, number }) => [id, number]));
  const versions = allMinutes.flatMap((minutes) =>
    minutes.versions.map((version) => ({
      ...version,
      ...minutesFieldsById.get(minutes.id),
      kind: labels.versionKinds[version.kind],
      path: pathsByKey.get(version.pdfKey),
    })),
  );

  function listHistoryRecords(openItem) {
    const entries = entriesByItemId.get(openItem.id);
    return [createRaisedEntry(openItem, entries), ...entries].map((entry) => ({
      ...entry,
      ...minutesFieldsById.get(entry.minutesId),
      number: openItem.number,
      title: openItem.displayTitle,
      time: entry.createdAt,
      kind: labels.entryKinds[entry.kind],
    }));
  }

  return {
    versions,
    deliveries: versions.flatMap((version) =>
      version.deliveries.map((delivery) => ({
        ...version,
        ...delivery,
        status: labels.deliveryStates[delivery.state],
      })),
    ),
    itemHistory: openItems.flatMap(listHistoryRecords),
    decisions: decisions.map((decision) => ({
      ...decision,
      ...minutesFieldsById.get(decision.minutes.id),
    })),
    objections: allMinutes
      .flatMap(({ objections }) => objections)
      .map((objection) => ({
        ...versions.find(({ id }) => id === objection.sentVersionId),
        ...objection,
      })),
    photos: attachments.map(({ storageKey, createdAt, minutesId, openItemId, caption }) => ({
      ...minutesFieldsById.get(minutesId),
      path: pathsByKey.get(storageKey),
      time: createdAt,
      number: numbersByItemId.get(openItemId),
      caption,
    })),
  };
}

/** Lists the archive's tables as `{ name, columns, records }`. `pathsByKey` locates stored files. */
export function buildArchiveTables(records, { pathsByKey, today }) {
  const { language } = records.project;
  const labels = getHandoverLabels(language);
  const tableRecords = listTableRecords(records, pathsByKey, labels);
  const tables = Object.entries(COLUMN_KEYS).map(([tableName, keys]) => ({
    name: labels.fileNames[tableName],
    columns: keys.map((key) => ({ key, label: labels.columns[key] })),
    records: tableRecords[tableName],
  }));
  const itemTable = buildItemTable(records.openItems, { language, today });
  return [...tables, { ...itemTable, name: labels.fileNames.openItems }];
}
