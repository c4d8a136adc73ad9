import { listRecords } from './records.js';
import { decodeRow } from './rows.js';

/** Lists the versions of `minutesId` without their snapshots, oldest first. */
export async function listVersions(reader, minutesId) {
  const rows = await reader.getAll(
    `SELECT id, kind, revision, contentSha256, pdfKey, pdfSha256, sentTo, sentAt, receivedAt
     FROM sentVersions WHERE minutesId = ? ORDER BY revision, sentAt`,
    [minutesId],
  );
  return rows.map((row) => decodeRow('sentVersion', row));
}

/** Returns the last version of `minutesId` without its snapshot, or null. */
export function findLatestVersion(reader, minutesId) {
  return reader.getFirst(
    `SELECT id, revision, sentAt, snapshot ->> 'objectionDeadline' AS objectionDeadline
     FROM sentVersions WHERE minutesId = ? ORDER BY sentAt DESC LIMIT 1`,
    [minutesId],
  );
}

export async function hasAnyVersion(reader, minutesIds) {
  const sql = 'SELECT 1 FROM sentVersions WHERE minutesId IN (SELECT value FROM json_each(?))';
  return Boolean(await reader.getFirst(sql, [JSON.stringify(minutesIds)]));
}

/** A recipient is "waiting" as long as the server has reported nothing else. */
async function listDeliveries(reader, { id, sentTo }) {
  const deliveries = await listRecords(reader, 'delivery', { sentVersionId: id });
  const findDelivery = (recipient) =>
    deliveries.find((delivery) => delivery.recipient === recipient);
  return [
    ...sentTo.map((recipient) => findDelivery(recipient) ?? { recipient, state: 'waiting' }),
    ...deliveries.filter(({ isSenderCopy }) => isSenderCopy),
  ];
}

async function findRefusalCode(reader, versionId) {
  const row = await reader.getFirst(
    'SELECT errorCode FROM outbox WHERE recordId = ? AND errorCode IS NOT NULL',
    [versionId],
  );
  return row?.errorCode ?? null;
}

/** Lists versions newest first, with `deliveries` and the `errorCode` that blocks one. */
export async function listVersionsWithDeliveries(reader, minutesId) {
  const versions = await listVersions(reader, minutesId);
  return Promise.all(
    versions.reverse().map(async (version) => ({
      ...version,
      deliveries: await listDeliveries(reader, version),
      errorCode: await findRefusalCode(reader, version.id),
    })),
  );
}
