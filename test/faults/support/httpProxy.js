import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

const MAX_DELAY_MS = 200;
const MAX_LATE_DELAY_MS = 3000;
const BAD_GATEWAY = { status: 502, headers: { 'content-type': 'text/html' }, body: 'Bad Gateway' };

async function forwardRequest(targetUrl, { url, method, headers }, body) {
  try {
    const request = http.request(targetUrl, { path: url, method, headers, agent: false });
    // A killed API can also reset the connection after its response has begun.
    request.on('error', () => {});
    const [response] = await once(request.end(body), 'response');
    return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
  } catch {
    return BAD_GATEWAY;
  }
}

// Each returns the response for the client, or null to close its connection without one.
const FAULTS = {
  dropRequest: () => null,
  dropResponse: (sendRequest) => sendRequest().then(() => null),
  repeatRequest: (sendRequest) => sendRequest().then(sendRequest),
  repeatRequestConcurrently: (sendRequest) => Promise.race([sendRequest(), sendRequest()]),
  delayRequest: (sendRequest, random) => sleep(random.drawInteger(MAX_DELAY_MS)).then(sendRequest),
  delayResponse: async (sendRequest, random) =>
    sleep(random.drawInteger(MAX_DELAY_MS), await sendRequest()),
  // The request arrives after the client has given up, and so possibly after its later requests.
  deliverRequestLate(sendRequest, random) {
    setTimeout(sendRequest, random.drawInteger(MAX_LATE_DELAY_MS)).unref();
    return null;
  },
};

/** A reverse proxy for `targetUrl` that injects faults into a percentage of the requests. */
export async function startHttpProxy(targetUrl, random) {
  let faultPercentage = 0;

  async function handleRequest(request, reply) {
    const body = await buffer(request);
    const sendRequest = async () => server.listening && forwardRequest(targetUrl, request, body);
    const response = random.drawBoolean(faultPercentage)
      ? await random.drawItem(Object.values(FAULTS))(sendRequest, random)
      : await sendRequest();
    if (response) reply.writeHead(response.status, response.headers).end(response.body);
    else reply.destroy();
  }

  const server = http.createServer((request, reply) => {
    handleRequest(request, reply).catch(() => reply.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    setFaultPercentage(percentage) {
      faultPercentage = percentage;
    },
    stop: () => server.close().closeAllConnections(),
  };
}
