import { rm } from 'node:fs/promises';
import path from 'node:path';
import { spawnDevInstance } from '../automation/devInstance.js';
import { writeMicrophoneInput } from '../automation/microphoneInput.js';
import { FLOWS_BY_ACCOUNT } from './flows/index.js';
import { listVariants, parseFilters } from './options.js';
import { describeProblems, writeIndexPage } from './report.js';
import { listRouteNames } from './routeNames.js';
import { openSession } from './session.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots-output');

function readFilters() {
  try {
    return parseFilters(process.argv.slice(2), listRouteNames());
  } catch (error) {
    console.error(`${error.message}\nFilters: --route, --account, --language, --theme, --size`);
    process.exit(2);
  }
}

/** Returns the failures: the flow that could not finish, and the errors that the page threw. */
async function runFlows(flows, sessionOptions) {
  const session = await openSession(sessionOptions);
  try {
    for (const runFlow of flows) {
      console.log(runFlow.name);
      await runFlow(session);
    }
    return session.pageErrors;
  } catch (error) {
    if (session.page.isClosed()) throw error;
    await session.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'failure.png') });
    return [...session.pageErrors, `${error.stack}\nfailure.png shows the screen.`];
  } finally {
    await session.close();
  }
}

const filters = readFilters();
const pictures = [];
const failures = [];

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
const instance = await spawnDevInstance();
try {
  await instance.waitUntilStarted();
  const sessionOptions = {
    previewUrl: instance.previewUrl,
    inboxUrl: instance.inboxUrl,
    previewOptions: { microphonePath: await writeMicrophoneInput(instance.dataDirectory) },
    routeNames: filters.route,
    variants: listVariants(filters),
    outputDirectory: OUTPUT_DIRECTORY,
    onPicture: (picture) => pictures.push(picture),
  };
  for (const account of filters.account) {
    if (account === 'sample') await instance.waitForSample();
    failures.push(...(await runFlows(FLOWS_BY_ACCOUNT[account], sessionOptions)));
  }
} finally {
  await instance.removeInstance();
}

// Only the flows of all accounts together visit every route.
if (filters.account.length === Object.keys(FLOWS_BY_ACCOUNT).length) {
  const capturedNames = new Set(pictures.map(({ routeName }) => routeName));
  const missingNames = filters.route.filter((routeName) => !capturedNames.has(routeName));
  failures.push(...missingNames.map((routeName) => `Route ${routeName} has no picture.`));
}

describeProblems(pictures).forEach((problem) => console.warn(problem));
console.log(`${pictures.length} pictures: ${await writeIndexPage(OUTPUT_DIRECTORY, pictures)}`);
failures.forEach((failure) => console.error(failure));
process.exitCode = failures.length > 0 ? 1 : 0;
