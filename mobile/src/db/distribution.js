import { emailSchema } from '@chalkline/domain/email';
import { getRecord } from './records.js';
import { IS_IN_SERIES } from './series.js';

async function listAttendeeAddresses(reader, minutesId) {
  const people = await reader.getAll(
    `SELECT email, people.deletedAt FROM attendees JOIN people ON people.id = personId
     WHERE minutesId = ? AND attendees.deletedAt IS NULL ORDER BY "order"`,
    [minutesId],
  );
  return people
    .map(({ email, deletedAt }) => ({ address: emailSchema.safeParse(email).data, deletedAt }))
    .filter(({ address }) => address);
}

/**
 * Lists the addresses that `minutesId` should go to: those of its attendees, and those that were
 * added by hand when the series was last sent.
 */
export async function listDistributionAddresses(reader, minutesId) {
  const { projectId, type, heldAt } = await getRecord(reader, 'minutes', minutesId);
  const addresses = (await listAttendeeAddresses(reader, minutesId))
    .filter(({ deletedAt }) => !deletedAt)
    .map(({ address }) => address);
  const lastVersion = await reader.getFirst(
    // Each acceptance has its own contractor, who must not get the next one's record.
    `SELECT minutesId, sentTo FROM sentVersions JOIN minutes ON minutes.id = minutesId
     WHERE ${IS_IN_SERIES} AND heldAt <= ? AND kind = 'sent'
       AND (type != 'acceptance' OR minutesId = ?)
     ORDER BY heldAt DESC, sentAt DESC LIMIT 1`,
    [projectId, type, heldAt, minutesId],
  );
  if (!lastVersion) return [...new Set(addresses)];
  const lastAttendees = await listAttendeeAddresses(reader, lastVersion.minutesId);
  const addedAddresses = JSON.parse(lastVersion.sentTo).filter(
    (sentAddress) => !lastAttendees.some(({ address }) => address === sentAddress),
  );
  return [...new Set([...addresses, ...addedAddresses])];
}

/** Lists the project's earlier recipients that `listDistributionAddresses` omits, sorted. */
export async function listOtherProjectAddresses(reader, minutesId) {
  const rows = await reader.getAll(
    `SELECT DISTINCT value AS address
     FROM minutes JOIN sentVersions ON minutesId = minutes.id JOIN json_each(sentTo)
     WHERE projectId = (SELECT projectId FROM minutes WHERE id = ?)
     ORDER BY address`,
    [minutesId],
  );
  const distributionAddresses = await listDistributionAddresses(reader, minutesId);
  return rows
    .map(({ address }) => address)
    .filter((address) => !distributionAddresses.includes(address));
}
