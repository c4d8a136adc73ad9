import {
  acquireDelivery,
  renewDeliveryLease,
  saveDeliveryResult,
  sendDeliveryMail,
} from '../services/deliveries.js';
import { getLeaseRenewalIntervalMs } from '../services/leases.js';
import { startPeriodicTask } from './periodicTask.js';

export async function sendDelivery(context, deliveryId) {
  const delivery = await acquireDelivery(context, deliveryId);
  if (!delivery) return;
  const leaseRenewal = startPeriodicTask(context, {
    name: 'delivery lease renewal',
    intervalMs: getLeaseRenewalIntervalMs(context.settings),
    runTask: () => renewDeliveryLease(context, deliveryId),
  });
  const result = await sendDeliveryMail(context, delivery).finally(leaseRenewal.stopTask);
  await saveDeliveryResult(context, delivery, result);
}
