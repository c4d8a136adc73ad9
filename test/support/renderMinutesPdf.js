import { buildSnapshot } from '../../mobile/src/db/snapshot.js';
import { renderSnapshotPdf } from '../../mobile/src/store/documents.js';

export async function renderMinutesPdf(context, minutesId) {
  return renderSnapshotPdf(context, await buildSnapshot(context.database, minutesId));
}
