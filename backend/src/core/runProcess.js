import { existsSync } from 'node:fs';
import closeWithGrace from 'close-with-grace';
import { loadProductionSettings } from './settings.js';

const SHUTDOWN_TIMEOUT_MS = 30_000;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Calls `callback({ settings })`. On failure, prints the reason and exits with status 1. */
export async function runCommand(callback) {
  try {
    if (existsSync('.env')) process.loadEnvFile();
    return await callback({ settings: loadProductionSettings(process.env) });
  } catch (error) {
    // A refused connection to a host with several addresses is an AggregateError with no message.
    console.error(error.message || error.errors?.[0].message || error);
    process.exit(1);
  }
}

/** Runs the service that `startService` returns until a signal or an uncaught error stops it. */
export async function runService(startService) {
  const { context, url, stop } = await runCommand(startService);
  const options = { delay: SHUTDOWN_TIMEOUT_MS, logger: context.logger, skip: STOP_SIGNALS };
  const { close } = closeWithGrace(options, async ({ err: error }) => {
    if (error) context.logger.fatal({ error }, 'uncaught error');
    await stop();
    context.logger.info('stopped');
  });
  // Ctrl-C arrives twice, from the terminal and from npm. The library would exit at the second one.
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => {
      if (!closeWithGrace.closing) close();
    });
  }
  context.logger.info({ url }, 'started');
}
