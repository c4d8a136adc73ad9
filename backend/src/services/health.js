import { AppError } from '@chalkline/domain/errors';
import { pingDatabase } from '../repositories/health.js';

export async function assertReady({ database, storage, logger }) {
  const checks = { database: () => pingDatabase(database), storage: storage.checkAccess };
  for (const [name, runCheck] of Object.entries(checks)) {
    try {
      await runCheck();
    } catch (error) {
      logger.error({ error }, `the ${name} check failed`);
      throw new AppError('SERVICE_UNAVAILABLE', `the ${name} is unreachable`);
    }
  }
}
