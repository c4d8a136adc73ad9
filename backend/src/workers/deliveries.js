import {
  acquireDelivery,
  renewDeliveryLease,
  saveDeliveryResult,
  sendDeliveryMail,
} from '../services/deliveries.js';
import { startPeriodicTask } from './periodicTask.js';

export async function sendDelivery(context, deliveryId) {
  const delivery = await acquireDelivery(context, deliveryId);
  if (!delivery) return;
  const leaseRenewal = startPeriodicTask(context, {
    name: 'delivery lease renewal',
    intervalMs: (context.settings.jobLeaseSec * 1000) / 3,
    task: () => renewDeliveryLease(context, deliveryId),
  });
  const result = await sendDeliveryMail(context, delivery).finally(leaseRenewal.stop);
  await saveDeliveryResult(context, delivery, result);
}
