import { describeSections } from '@chalkline/domain/sectionSnapshots';
import { listRecords } from './records.js';

export async function buildSectionSnapshot(reader, minutes) {
  const sectionValues = await listRecords(reader, 'sectionValue', { minutesId: minutes.id });
  return describeSections(minutes, sectionValues);
}

/** Lists the signatures that were given for the wording with the hash `contentSha256`. */
export async function listValidSignatures(reader, minutesId, contentSha256) {
  const signatures = await listRecords(reader, 'signature', { minutesId, contentSha256 });
  return signatures.map(({ id, name, capacity, pathData, signedAt }) => ({
    id,
    name,
    capacity,
    pathData,
    signedAt,
  }));
}
