import { AppError } from '@chalkline/domain/errors';
import { RECORD_SCHEMAS } from '@chalkline/domain/recordSchemas';
import { createRecord } from '../db/records.js';
import { getSigningState } from '../db/signatures.js';
import { createVersion } from './createVersion.js';
import { renderSnapshotPdf } from './documents.js';

function assertSignable(state, { minutesId, contentSha256 }) {
  if (!state) throw new AppError('NOT_FOUND', `minutesId (${minutesId}) does not exist`);
  if (!state.canSign) {
    throw new AppError(
      'CONFIRMATION_REQUIRED',
      `fields (${state.unconfirmedLabels}) are unconfirmed`,
    );
  }
  if (state.contentSha256 !== contentSha256) {
    throw new AppError(
      'WORDING_CHANGED',
      `contentSha256 (${contentSha256}) differs from the current (${state.contentSha256})`,
    );
  }
}

/**
 * Signs the wording with the hash `contentSha256`, and stores a version that has all of its
 * signatures so far. A `pathData` of null records that the person declined. It needs no network.
 */
export async function signMinutes(context, request) {
  const fields = RECORD_SCHEMAS.signature.create.parse({
    ...request,
    signedAt: new Date().toISOString(),
  });
  const state = await getSigningState(context.database, fields.minutesId);
  assertSignable(state, fields);

  const id = context.device.random.createUuid();
  const { name, capacity, pathData, signedAt } = fields;
  const signatures = [...state.snapshot.signatures, { id, name, capacity, pathData, signedAt }];
  // The version comes first, so that a failed print leaves no signature without its document.
  const rendered = await renderSnapshotPdf(context, { ...state.snapshot, signatures });
  const version = await createVersion(context, { rendered, kind: 'signed' });
  await context.database.runTransaction((transaction) =>
    createRecord(transaction, 'signature', { id, ...fields }),
  );
  return { versionId: version.id, missingPictureCount: rendered.missingPictureCount };
}
