import { AppError } from '@chalkline/domain/errors';
import { findUser, getStoredBytes, incrementRecordCount } from '../repositories/accounts.js';
import { countRecentDeliveries } from '../repositories/deliveries.js';

const MAX_ACCOUNT_RECORDS = 2_000_000;
const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAIL_PERIOD_SEC = 24 * 60 * 60;

export function assertWithinLimit(name, value, limit) {
  if (value > limit) {
    throw new AppError('LIMIT_EXCEEDED', `${name} (${value}) exceeds the limit (${limit})`, {
      name,
      limit,
    });
  }
}

export async function consumeRecordQuota(account) {
  assertWithinLimit('recordCount', await incrementRecordCount(account), MAX_ACCOUNT_RECORDS);
}

export async function assertStorageQuota(settings, account, allowanceBytes = 0) {
  const user = await findUser(account.database, account.userId);
  const megabytes = user?.email ? settings.memberStorageMegabytes : settings.guestStorageMegabytes;
  const storedBytes = await getStoredBytes(account);
  assertWithinLimit('storedBytes', storedBytes, megabytes * BYTES_PER_MEGABYTE + allowanceBytes);
}

export async function assertMailQuota(settings, account, addedMailCount) {
  const mailCount = (await countRecentDeliveries(account, MAIL_PERIOD_SEC)) + addedMailCount;
  assertWithinLimit('mailsPerDay', mailCount, settings.mailsPerDay);
}
