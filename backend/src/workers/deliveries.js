import {
  acquireDelivery,
  renewDeliveryLease,
  saveDeliveryResult,
  sendDeliveryMail,
} from '../services/deliveries.js';
import { getLeaseRenewalIntervalMs } from '../services/leases.js';
import { startPeriodicTask } from './periodicTask.js';

function sendLeasedMail(context, delivery) {
  const leaseRenewal = startPeriodicTask(context, {
    name: 'delivery lease renewal',
    intervalMs: getLeaseRenewalIntervalMs(context.settings),
    runTask: () => renewDeliveryLease(context, delivery.id),
  });
  return sendDeliveryMail(context, delivery).finally(leaseRenewal.stopTask);
}

/** Returns `sendDelivery(deliveryId)`. */
export function createDeliverySender(context) {
  // Keeps a result until it is saved, so that a retry on a full database disk sends no second mail.
  const unsavedResults = new Map();

  return async function sendDelivery(deliveryId) {
    const delivery = await acquireDelivery(context, deliveryId);
    if (!delivery) return;
    const result = unsavedResults.get(deliveryId) ?? (await sendLeasedMail(context, delivery));
    unsavedResults.set(deliveryId, result);
    await saveDeliveryResult(context, delivery, result);
    unsavedResults.delete(deliveryId);
  };
}
