import { connectDatabase, runStatement } from '@chalkline/backend/core/database';
import { createLogger } from '@chalkline/backend/core/logger';
import { migrateDatabase } from '@chalkline/backend/core/migrations';
import { startQueueRunner } from '@chalkline/backend/workers/queueRunner';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { waitUntil } from '../../backend/test/support/waitUntil.js';
import { createTestDatabase } from '../support/testServer/database.js';
import { startTcpProxy } from './support/tcpProxy.js';

// graphile-worker's shutdown hangs if three jobs end after the one that it could not release.
const JOB_COUNT = 4;

let testDatabase;
let proxy;
let context;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  proxy = await startTcpProxy(testDatabase.url);
  const settings = { databaseUrl: proxy.url, jobLeaseSec: 1 };
  const logger = createLogger({ logLevel: 'silent' });
  context = { settings, logger, ...connectDatabase(settings, logger) };
  await migrateDatabase(context);
});

afterAll(async () => {
  proxy.stop();
  await testDatabase.dropDatabase();
});

const addJob = (taskName) =>
  runStatement(
    testDatabase.url,
    `select graphile_worker.add_job('${taskName}', max_attempts => 1)`,
  );

function waitForLockedJobCount(taskName, expectedCount) {
  const query = 'select from graphile_worker.jobs where task_identifier = $1 and locked_at notnull';
  return waitUntil(
    async () => (await context.pool.query(query, [taskName])).rowCount === expectedCount,
  );
}

test.each([
  { taskName: 'succeedingJob', error: null },
  { taskName: 'failingJob', error: new Error('the task failed') },
])(
  'jobs run again after an outage during the release of a $taskName',
  async ({ taskName, error }) => {
    const jobFinishers = [];
    const runPendingJob = () =>
      new Promise((resolve, reject) =>
        jobFinishers.push(() => (error ? reject(error) : resolve())),
      );
    const runLaterJob = vi.fn();
    const logError = vi.spyOn(context.logger, 'error').mockClear();
    const { stopRunner } = startQueueRunner(context, {
      concurrency: JOB_COUNT,
      taskList: { [taskName]: runPendingJob, laterJob: runLaterJob },
    });
    for (let jobIndex = 0; jobIndex < JOB_COUNT; jobIndex += 1) await addJob(taskName);
    await waitUntil(() => jobFinishers.length === JOB_COUNT);

    proxy.cutConnections();
    jobFinishers.pop()();
    await waitUntil(() => logError.mock.calls.some(([text]) => /^Failed to \w+ jobs/.test(text)));
    proxy.allowConnections();
    while (jobFinishers.length > 0) {
      jobFinishers.pop()();
      await waitForLockedJobCount(taskName, jobFinishers.length + 1);
    }
    await addJob('laterJob');

    await expect.poll(() => runLaterJob, { timeout: 60_000 }).toHaveBeenCalled();
    await stopRunner();
  },
);

test('a listener that releases its connection twice does not throw', async () => {
  const releaseClient = await new Promise((resolve) => {
    context.pool.connect((_error, _client, release) => resolve(release));
  });
  releaseClient();
  expect(releaseClient).not.toThrow();
});
