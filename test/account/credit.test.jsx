import { screen, waitFor } from '@testing-library/react-native';
import { createStoreBilling } from '../../mobile/billing/storeBilling.js';
import { completePayment, createStoreState } from '../fakes/iapModule.js';
import { launchGuest } from '../support/accountFlows.js';
import { createEmail } from '../support/createEmail.js';
import { startTestServer } from '../support/testServer.js';
import {
  pressButton,
  recordMeeting,
  seedProject,
  signIn,
  waitForMinutesStatus,
} from '../support/userFlows.js';
import { forkMockStores } from './forkMockStores.js';

jest.mock('expo-iap/build/ExpoIapModule', () => require('../fakes/iapModule.js'));

const BUY_LABEL = 'Buy 2 hours for £8.99';
const PENDING_MESSAGE = /Your purchase is not confirmed yet/;

let mockStores;
let server;
let phone;
let store;

beforeAll(async () => {
  mockStores = await forkMockStores();
  server = await startTestServer({ hasWorker: false, settings: mockStores.settings });
});

afterAll(() => Promise.all([server.stop(), mockStores.stop()]));

const findBalance = (minutes) => screen.findByLabelText(`${minutes} minutes left`);
const getUnfinishedPurchase = () => [...store.unfinishedPurchases.values()][0];

async function launchWithStore(testServer) {
  phone = await launchGuest(testServer, { billing: createStoreBilling() });
  store = createStoreState((id, productId) => mockStores.setPurchase(id, { productId }));
  phone.native.store = store;
}

async function openCreditAsMember(testServer) {
  await launchWithStore(testServer);
  await signIn(phone, testServer, createEmail());
  await phone.navigateToScreen('Credit');
  await findBalance(30);
}

/** The store takes the payment, and its web API responds to the server with `status`. */
async function buyWithFailingVerification(status) {
  store.onPaid = (id) => mockStores.setPurchase(id, { status });
  await pressButton(BUY_LABEL);
}

describe('a member', () => {
  beforeEach(() => openCreditAsMember(server));

  test('is offered the products that both the server and the store have', async () => {
    expect(await screen.findAllByRole('radio')).toHaveLength(2);
  });

  test('gets the minutes of the selected product', async () => {
    await pressButton(/^10 hours/, 'radio');
    await pressButton('Buy 10 hours for £34.99');

    expect(await findBalance(630)).toBeOnTheScreen();
  });

  test('sees the purchase in the history', async () => {
    await pressButton(BUY_LABEL);

    expect(await screen.findByText('+120 min')).toBeOnTheScreen();
  });

  test('has a credited purchase consumed', async () => {
    await pressButton(BUY_LABEL);

    await screen.findByText('2 hours added to your credit');
    expect(store.unfinishedPurchases.size).toBe(0);
  });

  test('keeps a purchase that the server refuses unconsumed', async () => {
    await buyWithFailingVerification(404);

    await screen.findByText('The store did not confirm this purchase.');
    expect(store.unfinishedPurchases.size).toBe(1);
  });

  test('can buy again after a refused purchase', async () => {
    const { onPaid } = store;
    await buyWithFailingVerification(404);
    await screen.findByText('The store did not confirm this purchase.');

    store.onPaid = onPaid;
    await pressButton(BUY_LABEL);

    expect(await findBalance(150)).toBeOnTheScreen();
  });

  test('gets the status "cancelled" on closing the payment sheet', async () => {
    store.paymentOutcome = 'user-cancelled';
    const context = await phone.getContext();

    const result = await context.billing.purchase('credit_120', context.server);

    expect(result).toEqual({ status: 'cancelled' });
  });

  test("is told of the store's failure", async () => {
    store.paymentOutcome = 'service-error';

    await pressButton(BUY_LABEL);

    expect(await screen.findByText(/The store could not complete this/)).toBeOnTheScreen();
  });

  test('is not charged while the server is unreachable', async () => {
    await screen.findByRole('button', { name: BUY_LABEL });
    phone.native.shouldDropResponse = () => true;

    await pressButton(BUY_LABEL);

    await screen.findByText(/The server cannot be reached/);
    expect(store.paymentCount).toBe(0);
  });

  test('is credited when a pending payment completes', async () => {
    store.paymentOutcome = 'pending';
    await pressButton(BUY_LABEL);
    await screen.findByText(PENDING_MESSAGE);

    await completePayment(getUnfinishedPurchase());

    expect(await findBalance(150)).toBeOnTheScreen();
  });

  test("is credited once when the server's response was lost", async () => {
    phone.native.shouldDropResponse = ({ path }) => path === '/credit/purchases';
    await pressButton(BUY_LABEL);
    await screen.findByText(PENDING_MESSAGE);

    phone.native.shouldDropResponse = () => false;
    await pressButton('Restore purchases');

    await screen.findByText('Your purchase was added to your credit.');
    expect(await findBalance(150)).toBeOnTheScreen();
  });

  test('sees no Buy button while offline', async () => {
    await screen.findByRole('button', { name: BUY_LABEL });

    phone.setOnline(false);

    await screen.findByText(/This is the last known balance/);
    expect(screen.queryByRole('button', { name: BUY_LABEL })).not.toBeOnTheScreen();
  });

  test('sees the last balance while offline', async () => {
    await screen.findByRole('button', { name: BUY_LABEL });

    phone.setOnline(false);

    await screen.findByText(/This is the last known balance/);
    expect(await findBalance(30)).toBeOnTheScreen();
  });
});

describe('a purchase that could not be verified', () => {
  beforeEach(async () => {
    await openCreditAsMember(server);
    await buyWithFailingVerification(503);
    await screen.findByText(PENDING_MESSAGE);
    // This restore runs after the automatic one, so none is under way once it has failed.
    await pressButton('Restore purchases');
    await screen.findByText(/The server is not available/);
    await mockStores.setPurchase(getUnfinishedPurchase().id, { productId: 'credit_120' });
  });

  test('is credited automatically on the next launch', async () => {
    await phone.launchApp();

    await screen.findByText('Your purchase was added to your credit.');
    await phone.navigateToScreen('Credit');
    expect(await findBalance(150)).toBeOnTheScreen();
  });

  test('is not paid twice on a second Buy', async () => {
    await pressButton(BUY_LABEL);

    await findBalance(150);
    expect(store.paymentCount).toBe(1);
  });
});

test('a guest is offered no product', async () => {
  await launchWithStore(server);

  await phone.navigateToScreen('Credit');

  await screen.findByText('Sign in to continue');
  expect(screen.queryByRole('button', { name: /^Buy/ })).not.toBeOnTheScreen();
});

test('a server that cannot verify purchases refers to the administrator', async () => {
  const firmServer = await startTestServer({ hasWorker: false });
  try {
    await openCreditAsMember(firmServer);

    expect(await screen.findByText('Ask your administrator for credit')).toBeOnTheScreen();
  } finally {
    await firmServer.stop();
  }
});

test('a recording that waits for credit is processed after Buy', async () => {
  await server.startProcess('worker');
  await openCreditAsMember(server);
  phone.setOnline(false);
  const minutesId = await recordMeeting(phone, { projectId: await seedProject(phone) });
  await server.setCredit('all', 0);
  phone.setOnline(true);
  await waitFor(async () => {
    const { statusReason } = await phone.getRecord('minutes', minutesId);
    expect(statusReason).toBe('INSUFFICIENT_CREDIT');
  });

  await pressButton('Get credit');
  await pressButton(BUY_LABEL);

  await waitForMinutesStatus(phone, minutesId, 'ready');
});
