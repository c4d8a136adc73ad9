import { readFile } from 'node:fs/promises';
import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { requestStoreApi } from './storeRequest.js';

/** Looks purchases up with Get Transaction Info of the App Store Server API. */
export async function createAppStore(settings) {
  const privateKey = await importPKCS8(await readFile(settings.appStoreKeyFile, 'utf8'), 'ES256');
  const apiUrls = [settings.appStoreApiUrl, settings.appStoreSandboxApiUrl].filter(Boolean);

  function signApiToken() {
    return new SignJWT({ bid: settings.appStoreBundleId })
      .setProtectedHeader({ alg: 'ES256', kid: settings.appStoreKeyId, typ: 'JWT' })
      .setIssuer(settings.appStoreIssuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
  }

  async function fetchTransaction(transactionId) {
    const headers = { authorization: `Bearer ${await signApiToken()}` };
    for (const apiUrl of apiUrls) {
      const url = `${apiUrl}/inApps/v1/transactions/${encodeURIComponent(transactionId)}`;
      const response = await requestStoreApi(url, { headers });
      // The JWS comes from Apple over TLS and not from the device, so decoding it is enough.
      if (response) return decodeJwt(response.signedTransactionInfo);
    }
    return null;
  }

  return {
    /** Returns `{ purchaseId, quantity }` for a paid purchase of `productId`, or null. */
    async findPurchase({ productId, transactionId }) {
      const transaction = transactionId ? await fetchTransaction(transactionId) : null;
      const isValid =
        transaction?.bundleId === settings.appStoreBundleId &&
        transaction.productId === productId &&
        !transaction.revocationDate;
      if (!isValid) return null;
      return { purchaseId: transaction.transactionId, quantity: transaction.quantity ?? 1 };
    },
  };
}
