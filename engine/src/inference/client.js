import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { createBirpc } from 'birpc';

const SERVER_PATH = fileURLToPath(new URL('./server.js', import.meta.url));
const LOG_TAIL_LENGTH = 300;

function startServer(concurrency) {
  const child = fork(SERVER_PATH, [String(concurrency)], {
    env: {
      ...process.env,
      // The recognizer decodes on libuv's thread pool, one segment on each thread.
      UV_THREADPOOL_SIZE: String(concurrency),
      // Otherwise glibc keeps freed audio buffers in each thread's arena, and memory use grows.
      MALLOC_MMAP_THRESHOLD_: String(256 * 1024),
    },
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  const rpc = createBirpc(
    {},
    {
      // A failed send means that the process ended, which 'close' reports to every caller.
      post: (message) => child.send(message, () => {}),
      on: (listener) => child.on('message', listener),
      timeout: -1,
    },
  );
  let logTail = '';
  child.stderr.on('data', (chunk) => {
    logTail = `${logTail}${chunk}`.replace(/\s+/g, ' ').slice(-LOG_TAIL_LENGTH);
  });
  child.on('error', (error) => rpc.$close(error));
  const closed = new Promise((resolve) => {
    child.on('close', (exitCode, signal) => {
      rpc.$close(new Error(`inference process ended (${signal ?? exitCode}): ${logTail.trim()}`));
      resolve();
    });
  });
  return { child, rpc, closed };
}

/**
 * Runs the models in a child process, because sherpa-onnx exits on an invalid model.
 * If the process ends, pending calls reject and the next call starts a new one.
 */
export function createInferenceClient({ concurrency }) {
  let server = startServer(concurrency);
  let isClosed = false;
  return {
    async callFunction(functionName, ...parameters) {
      if (isClosed) throw new Error(`${functionName} was called after close()`);
      if (server.rpc.$closed) server = startServer(concurrency);
      return server.rpc[functionName](...parameters);
    },
    async close() {
      isClosed = true;
      server.child.kill('SIGKILL');
      await server.closed;
    },
  };
}
