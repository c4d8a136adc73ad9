import { AppError } from '@chalkline/domain/errors';
import { describeDetachment, partitionRaisedItems } from './detachItems.js';
import { listItemsOfMinutes } from './meetingItems.js';
import { applyChanges, describeDelete, describeUpdate } from './recordChanges.js';
import { listRecords } from './records.js';

/**
 * Deletes minutes with their items and attachments, except those that other minutes carry.
 * Returns the changes that undo it.
 */
export async function deleteMinutes(transaction, minutesId) {
  const signatures = await listRecords(transaction, 'signature', { minutesId });
  if (signatures.length > 0) {
    throw new AppError('MINUTES_HAVE_VERSIONS', `minutesId (${minutesId}) has a signature`);
  }
  const { carriedItems, uncarriedItems } = await partitionRaisedItems(transaction, minutesId);
  const attachments = await listRecords(transaction, 'attachment', { minutesId });
  const uncarriedIds = uncarriedItems.map(({ id }) => id);
  const remainingIds = (await listItemsOfMinutes(transaction, minutesId))
    .map(({ id }) => id)
    .filter((id) => !uncarriedIds.includes(id));
  const attachmentChanges = attachments.map(({ id, openItemId }) =>
    remainingIds.includes(openItemId)
      ? describeUpdate('attachment', id, { minutesId: null })
      : describeDelete('attachment', id),
  );
  return applyChanges(transaction, [
    ...(await describeDetachment(transaction, minutesId, carriedItems)),
    ...attachmentChanges,
    ...uncarriedIds.map((id) => describeDelete('openItem', id)),
    describeDelete('minutes', minutesId),
  ]);
}
