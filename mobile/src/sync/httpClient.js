import { AppError } from '@chalkline/domain/errors';
import { assertNotAborted } from '../core/assertions.js';

const RESPONSE_TIMEOUT_MS = 20_000;
const JSON_BODY_TIMEOUT_MS = 90_000;
const FILE_BODY_TIMEOUT_MS = 600_000;
// 64 kbit/s, which a weak mobile connection still carries.
const MIN_UPLOAD_BYTES_PER_MS = 8;
const TRANSIENT_STATUSES = [401, 408, 429];

/** True if the server understood the request and declined it, so that a repeat is pointless. */
export function isRefusal({ status }) {
  return status >= 400 && status < 500 && !TRANSIENT_STATUSES.includes(status);
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

async function readResponse(response, { method, path, isFileExpected }) {
  if (response.status === 204) return null;
  const isHtml = response.headers.get('content-type')?.startsWith('text/html');
  if (response.ok && isFileExpected && !isHtml) return new Uint8Array(await response.arrayBuffer());
  const body = parseJson(await response.text());
  if (response.ok && body) return body;
  if (body?.error?.code) {
    const { code, message, details } = body.error;
    throw Object.assign(new AppError(code, message, details), { status: response.status });
  }
  // A proxy or a captive portal responded, which neither confirms nor refuses anything.
  const code = response.status === 413 ? 'PAYLOAD_TOO_LARGE' : 'SERVICE_UNAVAILABLE';
  throw new AppError(code, `${method} ${path}: status (${response.status}) with no API response`);
}

function buildFetchOptions({ method, json, bytes, accessToken, idempotencyKey }) {
  const headers = {};
  if (json) headers['Content-Type'] = 'application/json';
  if (bytes) headers['Content-Type'] = 'application/octet-stream';
  if (accessToken) headers.Authorization = `Bearer ${accessToken}`;
  if (idempotencyKey) headers['Idempotency-Key'] = idempotencyKey;
  // A redirect could carry tokens to another server.
  return { method, headers, body: json ? JSON.stringify(json) : bytes, redirect: 'error' };
}

/** Returns `sendRequest(request)`. Once `signal` aborts, every request fails, even one with a response. */
export function createHttpClient({ serverUrl, signal }) {
  return async function sendRequest(request) {
    if (!serverUrl) throw new AppError('SERVER_URL_MISSING', 'serverUrl is not set');
    const { method, path, bytes, isFileExpected, timeoutMs = RESPONSE_TIMEOUT_MS } = request;
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let timer = setTimeout(
      abortRequest,
      timeoutMs + (bytes?.length ?? 0) / MIN_UPLOAD_BYTES_PER_MS,
    );
    signal.addEventListener('abort', abortRequest);
    try {
      assertNotAborted(signal);
      const options = { ...buildFetchOptions(request), signal: controller.signal };
      const response = await fetch(serverUrl + path, options);
      clearTimeout(timer);
      timer = setTimeout(
        abortRequest,
        isFileExpected ? FILE_BODY_TIMEOUT_MS : JSON_BODY_TIMEOUT_MS,
      );
      return await readResponse(response, request).finally(() => assertNotAborted(signal));
    } catch (error) {
      if (error instanceof AppError) throw error;
      throw new AppError('NETWORK_UNAVAILABLE', `${method} ${path}: ${error.message}`);
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', abortRequest);
    }
  };
}
