import { fork } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { createTemporaryDirectory, removeDirectory } from '@chalkline/backend/core/localFiles';

const PROCESS_URL = new URL('phoneProcess.js', import.meta.url);
const RETRY_DELAY_MS = 100;
const MAX_ATTEMPT_COUNT = 1200;
const INJECTED_ERROR_PATTERN =
  /^(SIGKILL|(DEVICE|SERVER)_STORAGE_FULL|(NETWORK|SERVICE)_UNAVAILABLE)|ENOSPC/;

function launchProcess(processArguments) {
  const child = fork(PROCESS_URL, processArguments, {
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  const exited = Promise.all([once(child, 'exit'), text(child.stderr)]).then(
    ([[exitCode, signal], stderr]) => ({ errorText: signal ?? stderr, exitCode }),
  );
  const waitForResponse = () =>
    Promise.race([once(child, 'message').then(([response]) => response), exited]);
  const started = waitForResponse();

  return {
    async sendCommand(command) {
      await started;
      // The callback takes the error of a closed channel, which `exited` reports.
      child.send(command, () => {});
      return waitForResponse();
    },
    killProcess() {
      child.kill('SIGKILL');
      return exited;
    },
  };
}

/** Runs the app's data layer in a child process. Commands must not overlap. */
export async function startPhone(serverUrl) {
  const directory = await createTemporaryDirectory();
  let clockOffsetMs = 0;
  const launchApp = async () => launchProcess([directory, serverUrl, clockOffsetMs]);
  let currentApp = launchApp();
  const killApp = async () => (await currentApp).killProcess();

  /** Repeats a command of phoneProcess.js until it succeeds, as a user would. */
  async function runCommand(commandName, argument) {
    for (let attemptCount = 1; ; attemptCount += 1) {
      const app = await currentApp;
      const { result, errorText, exitCode } = await app.sendCommand({ commandName, argument });
      if (errorText === undefined) return result;
      if (exitCode || !INJECTED_ERROR_PATTERN.test(errorText) || attemptCount > MAX_ATTEMPT_COUNT) {
        throw new Error(`${commandName} failed: ${errorText}`);
      }
      await sleep(RETRY_DELAY_MS);
    }
  }

  return {
    directory,
    runCommand,
    /** `onKilled` runs before the next launch. */
    killAndRelaunchApp(onKilled) {
      currentApp = killApp().then(onKilled).then(launchApp);
      return currentApp;
    },
    setClock(offsetMs) {
      clockOffsetMs = offsetMs;
      return runCommand('setClock', offsetMs);
    },
    async stop() {
      await killApp();
      await removeDirectory(directory);
    },
  };
}
