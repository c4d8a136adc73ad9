import { randomUUID } from 'node:crypto';
import { ENTITIES } from '@chalkline/domain/entities';
import { deriveId } from '@chalkline/domain/ids';
import { getComparisonKey, suggestItemNumber } from '@chalkline/domain/openItems';
import { findRecord, listLiveRecords, listRecords, updateRecord } from '../repositories/records.js';
import { addGeneratedFields, insertGeneratedRecords } from './generatedRecords.js';
import { listPreviousOpenItems } from './meetingContext.js';

// `target` is `{ account, recordingId, minutes, replacedIds }`: see storeDraft.

/** Truncates generated text to its field's `maxLength`, so that an edit of it passes validation. */
function truncateText(entityName, record) {
  const truncatedFields = Object.entries(ENTITIES[entityName].fields)
    .filter(([fieldName, field]) => field.type === 'text' && record[fieldName])
    .map(([fieldName, { schema }]) => {
      const { maxLength } = schema.unwrap?.() ?? schema;
      return [fieldName, record[fieldName].slice(0, maxLength)];
    });
  return { ...record, ...Object.fromEntries(truncatedFields) };
}

/** Inserts `lines` after the records that the minutes already have. */
export async function appendLines({ account, recordingId, minutes }, entityName, lines) {
  const storedLines = await listLiveRecords(account, entityName, { minutesId: minutes.id });
  const firstOrder = storedLines.reduce((next, { order }) => Math.max(next, order + 1), 0);
  const records = lines.map((line, lineIndex) => ({
    id: randomUUID(),
    ...truncateText(entityName, line),
    minutesId: minutes.id,
    order: firstOrder + lineIndex,
  }));
  await insertGeneratedRecords(account, recordingId, entityName, records);
}

export function storeDecisions(target, decisions) {
  return appendLines(target, 'decision', decisions);
}

/** Numbers the items so that none repeats a number of the project, even that of a deleted item. */
export async function storeOpenItems(target, openItems) {
  const { account, minutes, replacedIds } = target;
  const { projectId, sequenceNumber, heldAt } = minutes;
  const usedNumbers = (await listRecords(account, 'openItem', { projectId }))
    .filter(({ id }) => !replacedIds.has(id))
    .map(({ number }) => number);
  const numberedItems = [];
  for (const item of openItems) {
    const number = suggestItemNumber(sequenceNumber, usedNumbers);
    usedNumbers.push(number);
    numberedItems.push({ ...item, number, projectId, createdAt: heldAt });
  }
  await appendLines(target, 'openItem', numberedItems);
}

/** An update of an earlier item is only proposed. The item changes once the user accepts it. */
export async function storeSuggestions(target, suggestions, updates) {
  const previousItems = await listPreviousOpenItems(target.account, target.minutes);
  const updateSuggestions = updates.flatMap((update) =>
    previousItems
      .filter((item) => getComparisonKey(item.number) === getComparisonKey(update.number))
      .map((item) => ({ ...update, kind: 'update', openItemId: item.id, text: item.title })),
  );
  await appendLines(target, 'suggestion', [...updateSuggestions, ...suggestions]);
}

/** Fills only the section fields that the user has left empty. */
export async function storeSectionValues(target, sectionValues) {
  const { account, recordingId, minutes, replacedIds } = target;
  for (const sectionValue of sectionValues) {
    const { sectionKey, rowKey = '', fieldKey, order, isProposed = false } = sectionValue;
    const { value, segmentIds } = truncateText('sectionValue', sectionValue);
    const content = { value, isProposed, segmentIds };
    const id = deriveId(minutes.id, sectionKey, rowKey, fieldKey);
    const storedValue = await findRecord(account, 'sectionValue', id);
    if (!storedValue) {
      const record = { id, minutesId: minutes.id, sectionKey, rowKey, fieldKey, order, ...content };
      await insertGeneratedRecords(account, recordingId, 'sectionValue', [record]);
    } else if (replacedIds.has(id)) {
      await updateRecord(account, 'sectionValue', id, { ...content, order, deletedAt: null });
    } else if (storedValue.value === '' && !storedValue.deletedAt) {
      await addGeneratedFields(account, recordingId, 'sectionValue', storedValue, content);
    }
  }
}
