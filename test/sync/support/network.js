export const FAULT_NAMES = [
  'lostRequest',
  'lostResponse',
  'repeatedRequest',
  'lateRequest',
  'lateResponse',
];

function throwNetworkError() {
  throw new TypeError('fetch failed');
}

/** Wraps the global `fetch`, so that a test can disturb the requests to `serverUrl`. */
export function interceptFetch(serverUrl) {
  const originalFetch = globalThis.fetch;
  const lateDeliveries = [];
  let chooseFault = () => null;
  let onResponseHeld = () => {};

  // The body is read at once, so that a held response shows the server's earlier state.
  async function sendRequest(url, { signal, ...options }) {
    const response = await originalFetch(url, options);
    const body = await response.arrayBuffer();
    return new Response(response.status === 204 ? null : body, response);
  }

  const faults = {
    lostRequest: async () => throwNetworkError(),
    lostResponse: (send) => send().then(throwNetworkError),
    repeatedRequest: (send) => send().then(send),
    async lateRequest(send) {
      lateDeliveries.push(send);
      throwNetworkError();
    },
    async lateResponse(send, signal) {
      const response = await send();
      // An abort releases the response, like a native request that completes as it is cancelled.
      await new Promise((resolve) => {
        lateDeliveries.push(resolve);
        if (signal.aborted) resolve();
        signal.addEventListener('abort', resolve);
        onResponseHeld();
      });
      return response;
    },
  };

  globalThis.fetch = (url, options) => {
    if (!url.startsWith(serverUrl)) return originalFetch(url, options);
    const faultName = chooseFault(`${options.method} ${url.slice(serverUrl.length)}`);
    if (!faultName) return originalFetch(url, options);
    return faults[faultName](() => sendRequest(url, options), options.signal);
  };

  return {
    /** Applies `faultName` to the next request whose "METHOD /path" matches `pattern`. */
    injectFault(pattern, faultName) {
      const faultNames = [faultName];
      chooseFault = (line) => (pattern.test(line) ? faultNames.shift() : null);
    },
    /** Applies `faultNames` to the next requests, one each. Null does not change a request. */
    injectFaults(faultNames) {
      const remainingNames = [...faultNames];
      chooseFault = () => remainingNames.shift();
    },
    waitForHeldResponse: () =>
      new Promise((resolve) => {
        onResponseHeld = resolve;
      }),
    async deliverLateMessages() {
      for (const deliver of lateDeliveries.splice(0)) await deliver();
    },
    restore() {
      globalThis.fetch = originalFetch;
    },
  };
}
