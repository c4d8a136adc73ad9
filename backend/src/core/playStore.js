import { readFile } from 'node:fs/promises';
import { AppError } from '@chalkline/domain/errors';
import { importPKCS8, SignJWT } from 'jose';
import { requestStoreApi } from './storeRequest.js';
import { hashToken } from './tokens.js';

const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const JWT_GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const PURCHASED_STATE = 0;

/** Looks purchases up with purchases.products.get of the Google Play Developer API. */
export async function createPlayStore(settings) {
  const serviceAccount = JSON.parse(await readFile(settings.playStoreKeyFile, 'utf8'));
  const privateKey = await importPKCS8(serviceAccount.private_key, 'RS256');
  const applicationUrl = `${settings.playStoreApiUrl}/androidpublisher/v3/applications/${settings.playStorePackageName}`;

  async function fetchAccessToken() {
    const assertion = await new SignJWT({ scope: API_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(serviceAccount.client_email)
      .setAudience(serviceAccount.token_uri)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const body = new URLSearchParams({ grant_type: JWT_GRANT_TYPE, assertion });
    const response = await requestStoreApi(serviceAccount.token_uri, { method: 'POST', body });
    if (!response) throw new AppError('SERVICE_UNAVAILABLE', 'PLAY_STORE_KEY_FILE was rejected');
    return response.access_token;
  }

  return {
    /** Returns `{ purchaseId, quantity }` for a paid purchase of `productId`, or null. */
    async findPurchase({ productId, purchaseToken }) {
      if (!purchaseToken) return null;
      const purchase = await requestStoreApi(
        `${applicationUrl}/purchases/products/${productId}/tokens/${encodeURIComponent(purchaseToken)}`,
        { headers: { authorization: `Bearer ${await fetchAccessToken()}` } },
      );
      const isValid =
        purchase?.purchaseState === PURCHASED_STATE &&
        (purchase.productId ?? productId) === productId;
      if (!isValid) return null;
      // A purchase made with a promo code has no orderId.
      const purchaseId = purchase.orderId ?? hashToken(purchaseToken);
      return { purchaseId, quantity: purchase.quantity ?? 1 };
    },
  };
}
