import { listUnconfirmedLabels } from '@chalkline/domain/sections';
import { computeContentSha256 } from '@chalkline/domain/snapshots';
import { getRecord, listRecords } from './records.js';
import { buildSnapshot } from './snapshot.js';
import { listVersions } from './versions.js';

/** Returns the wording that a signature would be given for, and whether it `canSign` yet. */
export async function getSigningState(reader, minutesId) {
  const snapshot = await buildSnapshot(reader, minutesId);
  if (!snapshot) return null;
  const minutes = await getRecord(reader, 'minutes', minutesId);
  const sectionValues = await listRecords(reader, 'sectionValue', { minutesId });
  const unconfirmedLabels = listUnconfirmedLabels(minutes, sectionValues);
  const isProcessing = ['recorded', 'processing'].includes(minutes.status);
  const versions = await listVersions(reader, minutesId);
  return {
    snapshot,
    contentSha256: computeContentSha256(snapshot),
    unconfirmedLabels,
    isProcessing,
    canSign: unconfirmedLabels.length === 0,
    signedVersion: versions.findLast(({ kind }) => kind === 'signed') ?? null,
  };
}
