import { randomUUID } from 'node:crypto';
import { COMPANY_ID } from '@chalkline/domain/entities/company';
import { AppError } from '@chalkline/domain/errors';
import { RECORD_SCHEMAS } from '@chalkline/domain/recordSchemas';

export function createAccount(email) {
  const account = {
    user: { id: randomUUID(), email, isGuest: !email },
    // By record id, in order of `sequence`. `record` is null once erased.
    rows: new Map(),
    sequence: 0,
    idempotencyKeys: new Set(),
    files: new Map(),
    uploads: new Map(),
    creditEntries: [],
  };
  saveRecord(account, 'company', { id: COMPANY_ID });
  return account;
}

export function saveRow(account, { entityName, id, record }) {
  account.sequence += 1;
  account.rows.delete(id);
  account.rows.set(id, { entityName, id, record, sequence: account.sequence });
}

/** Creates the record, or sets `values` on the existing one. */
export function saveRecord(account, entityName, { id = randomUUID(), ...values }) {
  const current = findRecord(account, entityName, id);
  const record = RECORD_SCHEMAS[entityName].record.parse({ ...current, ...values, id });
  saveRow(account, { entityName, id, record });
  return record;
}

export function findRecord(account, entityName, id) {
  const row = account.rows.get(id);
  return row?.entityName === entityName ? row.record : null;
}

export function requireRecord(account, entityName, id) {
  const record = findRecord(account, entityName, id);
  if (!record) throw new AppError('NOT_FOUND', `${entityName} (${id}) does not exist`);
  return record;
}

export function listRecords(account, entityName, where = {}) {
  return [...account.rows.values()]
    .filter((row) => row.entityName === entityName && row.record)
    .map(({ record }) => record)
    .filter((record) => Object.entries(where).every(([name, value]) => record[name] === value));
}

export function getBalance(account) {
  return account.creditEntries.reduce((total, { minutes }) => total + minutes, 0);
}

export function addCreditEntry(account, { kind, minutes, minutesId = null }) {
  const createdAt = new Date().toISOString();
  account.creditEntries.unshift({ id: randomUUID(), kind, minutes, minutesId, createdAt });
}
