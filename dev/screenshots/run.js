import { rm } from 'node:fs/promises';
import path from 'node:path';
import { spawnDevInstance } from '../automation/devInstance.js';
import { writeMicrophoneInput } from '../automation/microphoneInput.js';
import { listCoverageFailures } from './coverage.js';
import { FLOWS_BY_ACCOUNT } from './flows/index.js';
import { OMITTED_STATES } from './omittedStates.js';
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
async function runFlows(account, sessionOptions) {
  const session = await openSession(sessionOptions);
  try {
    for (const runFlow of FLOWS_BY_ACCOUNT[account]) {
      console.log(runFlow.name);
      await runFlow(session);
    }
    return session.pageErrors;
  } catch (error) {
    if (session.page.isClosed()) throw error;
    const fileName = `failure-${account}.png`;
    await session.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    return [...session.pageErrors, `${error.stack}\n${fileName} shows the screen.`];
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
  const accountRuns = filters.account.map(async (account) => {
    if (account === 'sample') await instance.waitForSample();
    failures.push(...(await runFlows(account, sessionOptions)));
    console.log(`The flows of account (${account}) have ended.`);
  });
  await Promise.all(accountRuns);
} finally {
  await instance.removeInstance();
}

// Only the complete flows of all accounts together visit every state.
const hasAllAccounts = filters.account.length === Object.keys(FLOWS_BY_ACCOUNT).length;
if (hasAllAccounts && failures.length === 0) {
  failures.push(
    ...listCoverageFailures({ routeNames: filters.route, pictures, omittedStates: OMITTED_STATES }),
  );
}

failures.push(...describeProblems(pictures));
console.log(`${pictures.length} pictures: ${await writeIndexPage(OUTPUT_DIRECTORY, pictures)}`);
failures.forEach((failure) => console.error(failure));
process.exitCode = failures.length > 0 ? 1 : 0;
