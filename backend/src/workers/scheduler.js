import { enqueueAbandonedDeliveries } from '../services/deliveries.js';
import { reportLocalLanguages } from '../services/languages.js';
import { enqueueAbandonedTranscriptions, getLeaseRenewalIntervalMs } from '../services/leases.js';
import { startRecordingsAwaitingModel } from '../services/processing.js';
import { schedulePurge, unlockAbandonedRemovals } from '../services/purge.js';
import { startPeriodicTask } from './periodicTask.js';

/** Enqueues the work that no request causes. It is safe for every worker to do so. */
export function startScheduler(context, audioCache) {
  return startPeriodicTask(context, {
    name: 'scheduler',
    intervalMs: getLeaseRenewalIntervalMs(context.settings),
    async runTask() {
      await enqueueAbandonedTranscriptions(context);
      await enqueueAbandonedDeliveries(context);
      await unlockAbandonedRemovals(context);
      await startRecordingsAwaitingModel(context, await reportLocalLanguages(context));
      await schedulePurge(context);
      await audioCache.evictIdleEntries();
    },
  });
}
