import { AppError } from '@chalkline/domain/errors';
import { lockUser } from '../repositories/accounts.js';
import { findFile } from '../repositories/files.js';
import { findOwnerId, findRecord } from '../repositories/records.js';

/** Another user's record gets the same error as a missing one, so that ids reveal nothing. */
export function createNotFoundError(entityName, id) {
  return new AppError('NOT_FOUND', `${entityName} (${id}) does not exist`, { entityName, id });
}

/** Returns the record, tombstone or not, if `account` may access it. */
export async function authorizeRecordAccess(account, entityName, id) {
  const record = await findRecord(account, entityName, id);
  if (!record) throw createNotFoundError(entityName, id);
  return record;
}

/** Returns the file, or undefined while `key` is unused. Throws if it is another user's. */
export async function authorizeFileKey(account, key) {
  const file = await findFile(account.database, key);
  if (file && file.ownerId !== account.userId) throw createNotFoundError('file', key);
  return file;
}

/** Checks the record ids and file keys inside `fields`. */
export async function authorizeReferences(account, entity, fields) {
  for (const [fieldName, value] of Object.entries(fields)) {
    if (value === null) continue;
    const field = entity.fields[fieldName];
    if (field.type === 'reference') await authorizeRecordAccess(account, field.entityName, value);
    if (field.type === 'fileKey') await authorizeFileKey(account, value);
  }
}

/**
 * Runs `callback(account)` in a transaction that holds the account's lock. Every write to records
 * or credit does, so a balance cannot be spent twice and a cursor cannot skip a late commit.
 */
export function withAccountLock({ database, userId }, callback) {
  return database.transaction().execute(async (transaction) => {
    if (!(await lockUser(transaction, userId))) {
      throw new AppError('UNAUTHENTICATED', `user (${userId}) was merged or deleted`);
    }
    return callback({ database: transaction, userId });
  });
}

/** As `withAccountLock`, for whoever owns the record now. Does nothing if it was erased. */
export function withOwnerLock(database, entityName, id, callback) {
  return database.transaction().execute(async (transaction) => {
    let userId;
    // A guest can be merged into a member while this transaction waits for the guest's lock.
    do {
      userId = await findOwnerId(transaction, entityName, id);
      if (!userId) return undefined;
    } while (!(await lockUser(transaction, userId)));
    return callback({ database: transaction, userId });
  });
}
