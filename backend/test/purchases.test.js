import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createGuest, sendRequest, signInMember } from './support/apiClient.js';
import { runEntry } from './support/commands.js';
import { startMockStores } from './support/mockStores.js';
import { useTestServer } from './support/useTestServer.js';

const stores = await startMockStores();
const server = useTestServer({ hasWorker: false, settings: stores.settings });
let member;

beforeEach(async () => {
  member = await signInMember(server);
  await server.setCredit(member.userId, 0);
});
afterAll(stores.stop);

function createReceipt(platform, storeFields) {
  const id = randomUUID();
  stores.purchases.set(id, { productId: 'credit_120', ...storeFields });
  return { platform, productId: 'credit_120', transactionId: id, purchaseToken: id };
}

const redeemReceipt = (client, receipt) => client.sendRequest('POST', '/credit/purchases', receipt);

describe.each(['ios', 'android'])('a purchase on %s', (platform) => {
  test('adds the minutes of its product, times its quantity', async () => {
    const response = await redeemReceipt(member, createReceipt(platform, { quantity: 2 }));
    expect(response.body.minutesRemaining).toBe(240);
  });

  test('is credited once for concurrent requests', async () => {
    const receipt = createReceipt(platform);
    await Promise.all([redeemReceipt(member, receipt), redeemReceipt(member, receipt)]);
    expect(await member.getBalance()).toBe(120);
  });

  test('is not credited again after its account was deleted', async () => {
    const receipt = createReceipt(platform);
    const buyer = await signInMember(server);
    await redeemReceipt(buyer, receipt);
    await buyer.sendRequest('DELETE', '/account');
    expect((await redeemReceipt(member, receipt)).body.minutesRemaining).toBe(0);
  });

  test('is refused if the store has no such purchase', async () => {
    const receipt = createReceipt(platform);
    stores.purchases.clear();
    expect((await redeemReceipt(member, receipt)).errorCode).toBe('PURCHASE_INVALID');
  });

  test('is refused under the id of a larger product', async () => {
    const receipt = { ...createReceipt(platform), productId: 'credit_3000' };
    expect((await redeemReceipt(member, receipt)).errorCode).toBe('PURCHASE_INVALID');
  });

  test('returns SERVICE_UNAVAILABLE while the store fails', async () => {
    const receipt = createReceipt(platform, { status: 500 });
    expect((await redeemReceipt(member, receipt)).errorCode).toBe('SERVICE_UNAVAILABLE');
  });
});

test.each([
  ['a refunded purchase', 'ios', { revocationDate: 1_773_000_000_000 }],
  ["another app's purchase", 'ios', { bundleId: 'test.other' }],
  ['a cancelled purchase', 'android', { purchaseState: 1 }],
  ['a pending purchase', 'android', { purchaseState: 2 }],
])('%s on %s is refused', async (_description, platform, storeFields) => {
  expect((await redeemReceipt(member, createReceipt(platform, storeFields))).errorCode).toBe(
    'PURCHASE_INVALID',
  );
});

test('a guest cannot buy', async () => {
  const response = await redeemReceipt(await createGuest(server), createReceipt('ios'));
  expect(response.errorCode).toBe('MEMBER_REQUIRED');
});

test('the capabilities list the configured stores', async () => {
  expect((await sendRequest(server, 'GET', '/capabilities')).body.billing.platforms).toEqual([
    'ios',
    'android',
  ]);
});

describe('the grant command', () => {
  const runGrant = (email, minutes) =>
    runEntry('admin', ['grant', email, minutes], server.environment);

  test('adds credit, whatever the case of the address', async () => {
    await runGrant(member.session.user.email.toUpperCase(), '600');
    expect(await member.getBalance()).toBe(600);
  });

  test('names an address that has no account', async () => {
    expect(await runGrant('typo@firm.test', '600')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('typo@firm.test'),
    });
  });

  test('prints its usage for minutes that are not an integer', async () => {
    expect((await runGrant(member.session.user.email, '1.000')).stderr).toContain('Usage');
  });
});
