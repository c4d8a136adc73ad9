import { execFile } from 'node:child_process';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { Platform } from 'react-native';
import { createCachePath } from './cacheFiles.js';
import { getNativeState } from './nativeState.js';

const SCRIPT_PATH = path.join(__dirname, 'printProcess.js');

/** Prints in a child process, because Playwright needs Node's globals and not React Native's. */
export async function printToFileAsync(options) {
  const outputPath = createCachePath('Print', '.pdf');
  getNativeState().printJobs.push(options);
  const execution = promisify(execFile)(process.execPath, [SCRIPT_PATH, outputPath]);
  execution.child.stdin.end(JSON.stringify({ ...options, platform: Platform.OS }));
  await execution;
  return { uri: pathToFileURL(outputPath).href };
}
