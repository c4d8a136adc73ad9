import { enqueueAbandonedDeliveries } from '../services/deliveries.js';
import { reportLocalLanguages } from '../services/languages.js';
import { enqueueAbandonedTranscriptions } from '../services/leases.js';
import { startRecordingsInLanguages } from '../services/processing.js';
import { schedulePurge, unlockAbandonedRemovals } from '../services/purge.js';
import { startPeriodicTask } from './periodicTask.js';

/** Enqueues the work that no request causes. It is safe for every worker to do so. */
export function startScheduler(context, audioCache) {
  return startPeriodicTask(context, {
    name: 'scheduler',
    intervalMs: (context.settings.jobLeaseSec * 1000) / 3,
    async task() {
      await enqueueAbandonedTranscriptions(context);
      await enqueueAbandonedDeliveries(context);
      await unlockAbandonedRemovals(context);
      await startRecordingsInLanguages(context, await reportLocalLanguages(context));
      await schedulePurge(context);
      await audioCache.evictIdleEntries();
    },
  });
}
