import path from 'node:path';
import { createNodeDevice } from '../support/nodeDevice.js';
import { startClient } from '../sync/support/client.js';

export const RELEASES_DIRECTORY = path.join(import.meta.dirname, 'releases');
export const MEMBER_EMAIL = 'member@firm.test';
export const UNSENT_TEXT = 'Nur auf dem Telefon getippt';

/** Opens the phone's data in `directory` and signs in, since a data set holds no tokens. */
export async function openPhone(server, directory) {
  const device = createNodeDevice({ directory });
  const account = { status: 'active', storageId: 'stored', user: null };
  await device.secrets.setItem('account.local', JSON.stringify(account));
  const phone = await startClient(server.url, { device });
  await phone.signIn(server, MEMBER_EMAIL);
  return phone;
}
