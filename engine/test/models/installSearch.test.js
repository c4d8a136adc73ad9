import { access, cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createEngine } from '../../src/index.js';
import { listActiveModels } from '../../src/models/activeModels.js';
import { downloadSource } from '../../src/models/downloadSource.js';
import { installModels } from '../../src/models/installModels.js';
import { getDefaultModelDirectory } from '../../src/models/modelFiles.js';
import { convertMeeting, createTestDirectory } from '../support/audioFixtures.js';

vi.mock('../../src/models/downloadSource.js', { spy: true });
vi.mock('node:fs/promises', { spy: true });

/** Release 1.0.0 installed the same models, with no beam search. */
async function createEarlierInstallation() {
  await installModels();
  const modelDirectory = createTestDirectory();
  for (const name of ['silero-v5', 'moonshine-tiny'].flatMap((id) => [id, `${id}.active.json`])) {
    await cp(path.join(getDefaultModelDirectory(), name), path.join(modelDirectory, name), {
      recursive: true,
      preserveTimestamps: true,
    });
  }
  vi.clearAllMocks();
  return { modelDirectory };
}

async function startEngine(options) {
  const engine = await createEngine({ ...options, concurrency: 1 });
  onTestFinished(() => engine.close());
  return engine;
}

async function transcribeGreeting(engine) {
  const { transcript } = await engine.transcribeAudio({
    parts: [{ path: await convertMeeting('start.wav', ['-t', '4.5']) }],
    meeting: { language: 'en', attendees: [{ name: 'Gary Walcott' }] },
  });
  return transcript[0].text;
}

test('Moonshine of an earlier release gets its beam search with no download', async () => {
  const options = await createEarlierInstallation();
  await installModels(options);
  const [, { paths }] = await listActiveModels(options);
  expect(path.basename(paths.encoder)).toBe('search.onnx');
  expect(downloadSource).not.toHaveBeenCalled();
});

test('Moonshine of an earlier release transcribes from a read-only directory', async () => {
  const options = await createEarlierInstallation();
  // File permissions would not stop the root user of a container.
  access.mockRejectedValue(new Error('EROFS'));
  onTestFinished(() => access.mockReset());
  await installModels(options);
  expect(await transcribeGreeting(await startEngine(options))).toContain('Good morning');
});

test('Moonshine stays active when a full disk prevents building its beam search', async () => {
  const options = await createEarlierInstallation();
  writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
  expect(await installModels(options)).toMatchObject({
    activeIds: ['silero-v5', 'moonshine-tiny'],
    failures: [{ message: expect.stringContaining('ENOSPC') }],
  });
});

test('a running engine uses a beam search that was built after its first recording', async () => {
  const options = await createEarlierInstallation();
  const engine = await startEngine(options);
  await transcribeGreeting(engine);
  await installModels(options);
  const expected = await transcribeGreeting(await startEngine(options));
  expect(await transcribeGreeting(engine)).toBe(expected);
});
