import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { markTransferFailed } from '../../mobile/src/db/files.js';
import { createPhone } from '../support/phone.jsx';
import { addQueuedPictures, openEmptyMinutes, queuePicture } from '../support/photoFlows.js';
import { startTestServer } from '../support/testServer.js';
import { pressButton, signIn } from '../support/userFlows.js';

let server;

beforeAll(async () => {
  server = await startTestServer({ hasWorker: false });
});

afterAll(() => server.stop());

const findPendingTile = () => screen.findByRole('button', { name: 'Photo 1, Pending' });
const findLoadedTile = () => screen.findByRole('button', { name: 'Photo 1' });

async function takePhotoOffline() {
  const { phone, minutesId } = await openEmptyMinutes({ serverUrl: server.url });
  phone.setOnline(false);
  const photoPath = await queuePicture(phone);
  const attachment = await addQueuedPictures(phone, 'Take a photo');
  return { phone, minutesId, attachment, photoPath };
}

/** Returns the list of dropped requests, which gets the first one whose path matches. */
function dropFirstResponse(phone, pathPattern) {
  const droppedRequests = [];
  phone.native.shouldDropResponse = (request) => {
    if (droppedRequests.length > 0 || !pathPattern.test(request.path)) return false;
    droppedRequests.push(request);
    return true;
  };
  return droppedRequests;
}

test('a photo added offline shows as pending', async () => {
  await takePhotoOffline();

  expect(await findPendingTile()).toHaveTextContent('Pending');
});

test('after going online the photo loads without user action', async () => {
  const { phone } = await takePhotoOffline();
  await findPendingTile();

  phone.setOnline(true);

  expect(await findLoadedTile()).toBeOnTheScreen();
});

test('the server has the original once the tile has loaded', async () => {
  const { phone, attachment, photoPath } = await takePhotoOffline();
  phone.setOnline(true);
  await findLoadedTile();

  const { server: client } = await phone.getContext();
  const bytes = await client.downloadFile(attachment.storageKey);

  expect(Buffer.from(bytes)).toEqual(readFileSync(photoPath));
});

test('a pending photo uploads after a force-quit', async () => {
  const { phone, minutesId } = await takePhotoOffline();
  phone.forceQuit();
  phone.setOnline(true);

  await phone.launchApp();
  await phone.navigateToScreen('MinutesEditor', { minutesId });

  expect(await findLoadedTile()).toBeOnTheScreen();
});

test('an upload whose response is lost is repeated automatically', async () => {
  const { phone } = await takePhotoOffline();
  const droppedRequests = dropFirstResponse(phone, /^\/attachments(\?|$)/);

  phone.setOnline(true);

  expect(await findLoadedTile()).toBeOnTheScreen();
  expect(droppedRequests).toHaveLength(1);
});

describe('on a second phone of the account', () => {
  async function launchSecondPhone(email) {
    const { phone: firstPhone, minutesId, attachment } = await takePhotoOffline();
    firstPhone.setOnline(true);
    await findLoadedTile();
    await signIn(firstPhone, server, email);
    await firstPhone.syncNow();
    const phone = createPhone({ serverUrl: server.url });
    await phone.launchApp();
    await signIn(phone, server, email);
    await phone.syncNow();
    return { phone, minutesId, attachment };
  }

  test('a photo that a network gap cut off is fetched again automatically', async () => {
    const { phone, minutesId } = await launchSecondPhone('gap@example.com');
    const droppedRequests = dropFirstResponse(phone, /^\/files\//);

    await phone.navigateToScreen('MinutesEditor', { minutesId });

    expect(await findLoadedTile()).toBeOnTheScreen();
    expect(droppedRequests).toHaveLength(1);
  });

  test('a tap loads a photo whose retries are exhausted', async () => {
    const { phone, minutesId, attachment } = await launchSecondPhone('retry@example.com');
    phone.native.shouldDropResponse = ({ path }) => path.startsWith('/files/');
    await phone.navigateToScreen('MinutesEditor', { minutesId });
    await findPendingTile();
    // This skips the minute of backoff, which the transfer queue's own tests cover.
    await phone.writeDatabase((transaction) =>
      markTransferFailed(transaction, attachment.displayKey, 'NETWORK_UNAVAILABLE'),
    );
    phone.native.shouldDropResponse = () => false;

    await pressButton('Photo 1, Tap to retry');

    expect(await findLoadedTile()).toBeOnTheScreen();
  });
});
