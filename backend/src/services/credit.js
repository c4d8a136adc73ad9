import { calculateCostMinutes } from '@chalkline/domain/credit';
import {
  deleteCharge,
  findCharge,
  getBalance,
  insertCharge,
  insertCreditEntry,
  listCreditEntries,
} from '../repositories/credit.js';

export async function getCredit(account) {
  return { minutesRemaining: await getBalance(account), syncedAt: new Date().toISOString() };
}

export async function getCreditHistory(account) {
  return { entries: await listCreditEntries(account) };
}

/** Charges for a recording once. `missingMinutes` is 0 if the recording is now paid for. */
export async function chargeRecording(account, { recordingId, minutesId, measuredDurationSec }) {
  if (await findCharge(account.database, recordingId)) return { missingMinutes: 0 };
  const costMinutes = calculateCostMinutes(measuredDurationSec);
  const balance = await getBalance(account);
  if (balance < costMinutes) return { missingMinutes: costMinutes - balance };
  await insertCharge(account.database, { recordingId, minutes: costMinutes });
  await insertCreditEntry(account, { kind: 'charge', minutes: -costMinutes, minutesId });
  return { missingMinutes: 0 };
}

/** Refunds the charge of a recording, unless it has already produced a draft. */
export async function refundRecording(account, { recordingId, minutesId, draftedAt }) {
  if (draftedAt) return;
  const charge = await deleteCharge(account.database, recordingId);
  if (!charge) return;
  await insertCreditEntry(account, { kind: 'refund', minutes: charge.minutes, minutesId });
}
