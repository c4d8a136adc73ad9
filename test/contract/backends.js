import { openContext } from '@chalkline/backend/core/context';
import { loadSettings } from '@chalkline/backend/core/settings';
import { purgeExpiredData } from '@chalkline/backend/services/purge';
import { afterAll, beforeAll, describe } from 'vitest';
import { startInMemoryBackend } from '../support/inMemoryBackend/index.js';
import { startTestServer } from '../support/testServer.js';

const TEXT = 'The scaffold stays until Friday.';
const TRANSCRIPT = [{ speaker: 'Speaker 1', startSec: 0, endSec: 3, text: TEXT }];
const DRAFT = {
  agendaItems: [{ heading: 'Scaffold', body: TEXT, segmentIndexes: [0] }],
  suggestions: [{ kind: 'decision', text: TEXT, segmentIndexes: [0] }],
};

/** Starts the real server with the in-memory backend's `finishProcessing` and `purgeProject`. */
async function startRealBackend() {
  const server = await startTestServer({ hasWorker: false });

  async function purgeProject(projectId) {
    await server.runQuery(`update projects set "deletedAt" = '2000-01-01' where id = $1`, [
      projectId,
    ]);
    const context = await openContext(loadSettings({ ...server.environment, LOG_LEVEL: 'silent' }));
    await purgeExpiredData(context).finally(context.close);
  }

  return {
    ...server,
    purgeProject,
    finishProcessing: (minutesId) =>
      server.seedDraft({ minutesId, transcript: TRANSCRIPT, draft: DRAFT }),
  };
}

/** Runs `defineTests(backend)` for both backends. `backend` is filled before the first test. */
export function describeEachBackend(defineTests) {
  describe.for([
    ['in-memory backend', startInMemoryBackend],
    ['real server', startRealBackend],
  ])('%s', ([, startBackend]) => {
    const backend = { isReal: startBackend === startRealBackend };
    beforeAll(async () => {
      Object.assign(backend, await startBackend());
    });
    afterAll(() => backend.stop());
    defineTests(backend);
  });
}
