import { EventEmitter, once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { addNativeListener, getNativeState } from './nativeState.js';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];

class NativeResponse extends EventEmitter {
  get _rawHeaders() {
    return Object.entries(this.message.headers);
  }

  get status() {
    return this.message.statusCode;
  }

  get statusText() {
    return this.message.statusMessage;
  }

  async arrayBuffer() {
    return new Uint8Array(this.content).buffer;
  }

  async text() {
    return this.content.toString();
  }
}

class NativeRequest {
  constructor(response) {
    this.response = response;
  }

  async start(url, { method, headers }, body) {
    const state = getNativeState();
    const { hostname, pathname } = new URL(url);
    if (state.networkType === 'NONE') throw new Error('The Internet connection is offline');
    if (!LOOPBACK_HOSTNAMES.includes(hostname)) {
      throw new Error(`hostname (${hostname}) is not a loopback address`);
    }

    const requestSummary = { method, url, path: pathname };
    state.requests.push(requestSummary);
    const subscriptions = [
      addNativeListener('kill', () => this.cancel()),
      addNativeListener('network', () => state.networkType === 'NONE' && this.cancel()),
    ];
    try {
      await this.send(url, { method, headers: Object.fromEntries(headers), agent: false }, body);
    } finally {
      subscriptions.forEach((subscription) => subscription.remove());
      this.response.emit('readyForJSFinalization');
    }
    if (state.shouldDropResponse(requestSummary)) throw new Error('The connection was lost');
  }

  async send(url, options, body) {
    this.request = http.request(url, options);
    // A server that responds early may reset the connection while the body is still being sent.
    this.request.on('error', () => {});
    this.request.end(body ?? undefined);
    const [message] = await once(this.request, 'response');
    Object.assign(this.response, { message, content: await buffer(message) });
  }

  cancel() {
    this.request?.destroy(new Error('The request was cancelled'));
  }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };
