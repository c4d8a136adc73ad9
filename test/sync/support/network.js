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

/** Wraps the global `fetch`, so that a test can inject faults into requests to `serverUrl`. */
export function interceptFetch(serverUrl) {
  const originalFetch = globalThis.fetch;
  const lateDeliveries = [];
  let chooseFault = () => null;
  let onResponseHeld = () => {};

  // The body is read at once, so that a held response shows the server's earlier state.
  async function fetchBuffered(url, { signal, ...options }) {
    const response = await originalFetch(url, options);
    const body = await response.arrayBuffer();
    return new Response(response.status === 204 ? null : body, response);
  }

  const faults = {
    lostRequest: async () => throwNetworkError(),
    lostResponse: (sendRequest) => sendRequest().then(throwNetworkError),
    repeatedRequest: (sendRequest) => sendRequest().then(sendRequest),
    async lateRequest(sendRequest) {
      lateDeliveries.push(sendRequest);
      throwNetworkError();
    },
    async lateResponse(sendRequest, signal) {
      const response = await sendRequest();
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
    return faults[faultName](() => fetchBuffered(url, options), options.signal);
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
      for (const deliverMessage of lateDeliveries.splice(0)) await deliverMessage();
    },
    restoreFetch() {
      globalThis.fetch = originalFetch;
    },
  };
}
