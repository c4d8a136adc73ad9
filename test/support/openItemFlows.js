import { createOpenItem } from '../../mobile/src/db/openItems.js';
import { pressButton } from './userFlows.js';

/** `fields` must include `projectId`. */
export function seedOpenItem(phone, fields) {
  return phone.writeDatabase((transaction) => createOpenItem(transaction, fields));
}

export function showOpenItemsTab() {
  return pressButton('Open items', 'tab');
}
