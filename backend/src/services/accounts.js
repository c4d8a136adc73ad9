import { company, COMPANY_ID } from '@chalkline/domain/entities/company';
import { TRIAL_MINUTES } from '@chalkline/domain/limits';
import {
  deleteUser,
  findUser,
  findUserByEmail,
  insertUser,
  lockUser,
  transferOwnership,
} from '../repositories/accounts.js';
import { copyChanges } from '../repositories/changes.js';
import { getBalance, insertCreditEntry } from '../repositories/credit.js';
import { lockDevice, setDeviceGuest } from '../repositories/devices.js';
import { listFiles } from '../repositories/files.js';
import { copyIdempotencyKeys } from '../repositories/idempotencyKeys.js';
import { findRecord, insertRecords, listRecords, updateRecord } from '../repositories/records.js';
import { allowVersionPurge } from '../repositories/sentVersions.js';
import { deleteSignInCodesByEmail } from '../repositories/signInCodes.js';
import { withAccountLock } from './access.js';
import { storeConflicts } from './conflicts.js';
import { enqueueFileRemoval } from './files.js';
import { startRecordingsAwaitingCredit } from './processing.js';
import { enqueueAudioRemoval } from './recordings.js';

async function createUser(transaction, email) {
  const user = await insertUser(transaction, email);
  await insertRecords({ database: transaction, userId: user.id }, 'company', [{ id: COMPANY_ID }]);
  return user;
}

/** Returns the device's guest. Only the first guest of a device gets the trial. */
export async function findOrCreateGuest(transaction, deviceHash) {
  const { guestId, isNew } = await lockDevice(transaction, deviceHash);
  if (guestId) return { id: guestId, email: null };
  const guest = await createUser(transaction, null);
  await setDeviceGuest(transaction, deviceHash, guest.id);
  if (isNew) {
    const account = { database: transaction, userId: guest.id };
    await insertCreditEntry(account, { kind: 'trial', minutes: TRIAL_MINUTES });
  }
  return guest;
}

/** Copies the guest's values into the member's empty fields, and stores other text as conflicts. */
async function mergeCompanies(memberAccount, guestAccount, { isNewMember }) {
  const memberCompany = await findRecord(memberAccount, 'company', COMPANY_ID);
  const guestCompany = await findRecord(guestAccount, 'company', COMPANY_ID);
  const addedFields = {};
  const conflicts = [];
  for (const [fieldName, field] of Object.entries(company.fields)) {
    const guestValue = guestCompany[fieldName];
    if (!guestValue || guestValue === memberCompany[fieldName]) continue;
    if (!memberCompany[fieldName]) addedFields[fieldName] = guestValue;
    else if (field.type === 'text') conflicts.push({ fieldName, text: guestValue });
  }
  // A guest's retention period would erase an existing member's old audio without consent.
  if (!isNewMember) delete addedFields.audioRetentionDays;
  await updateRecord(memberAccount, 'company', COMPANY_ID, addedFields);
  await storeConflicts(memberAccount, company, memberCompany, conflicts);
}

/** Merges the device's guest into the member with `email`, who is created if new and returned. */
export async function mergeGuestIntoMember(transaction, { deviceHash, email }) {
  const guest = await findOrCreateGuest(transaction, deviceHash);
  const existingMember = await findUserByEmail(transaction, email);
  const member = existingMember ?? (await createUser(transaction, email));
  await lockUser(transaction, guest.id);
  await lockUser(transaction, member.id);
  const guestAccount = { database: transaction, userId: guest.id };
  const memberAccount = { database: transaction, userId: member.id };

  await transferOwnership(memberAccount, guest.id);
  await copyChanges(memberAccount, guest.id);
  await copyIdempotencyKeys(memberAccount, guest.id);
  await mergeCompanies(memberAccount, guestAccount, { isNewMember: !existingMember });
  const guestBalance = await getBalance(guestAccount);
  if (!existingMember && guestBalance > 0) {
    await insertCreditEntry(memberAccount, { kind: 'transfer', minutes: guestBalance });
  }
  await deleteUser(transaction, guest.id);
  await startRecordingsAwaitingCredit(memberAccount);
  return member;
}

export function deleteAccount(account) {
  return withAccountLock(account, async (lockedAccount) => {
    const { database: transaction, userId } = lockedAccount;
    for (const { id } of await listRecords(lockedAccount, 'recording', {})) {
      await enqueueAudioRemoval(transaction, id);
    }
    for (const { key } of await listFiles(lockedAccount)) {
      await enqueueFileRemoval(transaction, key);
    }
    const { email } = await findUser(transaction, userId);
    await deleteSignInCodesByEmail(transaction, email);
    await allowVersionPurge(transaction);
    await deleteUser(transaction, userId);
  });
}
