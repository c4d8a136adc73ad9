import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, expect, test, vi } from 'vitest';
import { listActiveLanguages, listActiveModels } from '../../src/models/activeModels.js';
import { MODEL_CATALOGUE } from '../../src/models/catalogue.js';
import { installModels } from '../../src/models/installModels.js';
import { createTestDirectory } from '../support/audioFixtures.js';
import { startLocalServer } from '../../../test/support/localServer.js';

const RECOMMENDED_MODELS = MODEL_CATALOGUE.filter(({ tier }) => tier === 'recommended');

let sileroBytes;
beforeAll(async () => {
  await installModels();
  const [silero] = await listActiveModels();
  sileroBytes = await readFile(silero.paths.model);
});

/** Returns the catalogue's entry, changed to be downloaded as `bytes`. */
function createDownloadableModel(modelId, fileName, bytes) {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const model = MODEL_CATALOGUE.find(({ id }) => id === modelId);
  return { ...model, tier: 'recommended', source: { release: 'test', fileName, sha256 } };
}

async function createInstallation(handleRequest) {
  const { url, requestedPaths } = await startLocalServer(handleRequest);
  const options = {
    modelDirectory: createTestDirectory(),
    tier: 'recommended',
    releaseUrl: url,
    catalogue: [createDownloadableModel('silero-v5', 'silero_vad.onnx', sileroBytes)],
  };
  return { options, requestedPaths };
}

function serveBytes(bytes) {
  return (request, response) => response.end(bytes);
}

function resetConnection(request) {
  request.socket.destroy();
}

test('the built-in models make English available', async () => {
  expect(await listActiveLanguages()).toContain('en');
});

test('an empty model directory has no language', async () => {
  expect(await listActiveLanguages({ modelDirectory: createTestDirectory() })).toEqual([]);
});

test('a download passes through every step to become active', async () => {
  const { options } = await createInstallation(serveBytes(sileroBytes));
  const steps = new Set();
  await installModels({ ...options, onProgress: ({ step }) => steps.add(step) });
  expect([...steps]).toEqual(['downloading', 'unpacking', 'testing', 'active']);
});

test('concurrent installations download once', async () => {
  const { options, requestedPaths } = await createInstallation(serveBytes(sileroBytes));
  await Promise.all([installModels(options), installModels(options)]);
  expect(requestedPaths).toEqual(['/test/silero_vad.onnx']);
});

test('a corrupt download leaves the model directory empty', async () => {
  const { options } = await createInstallation(serveBytes(sileroBytes.subarray(1)));
  const { failures } = await installModels(options);
  expect(failures[0].message).toContain('SHA-256');
  expect(await readdir(options.modelDirectory)).toEqual([]);
});

test('an interrupted download leaves the model directory empty', async () => {
  const { options } = await createInstallation((request, response) => {
    response.writeHead(200, { 'content-length': sileroBytes.length });
    response.write(sileroBytes.subarray(0, 100_000), () => response.destroy());
  });
  await installModels(options);
  expect(await readdir(options.modelDirectory)).toEqual([]);
});

test('an unreachable source is tried and reported once', async () => {
  const { options } = await createInstallation(resetConnection);
  const { failures } = await installModels({ ...options, catalogue: RECOMMENDED_MODELS });
  expect(failures.map(({ message }) => message)).toEqual([expect.stringContaining('unreachable')]);
});

test('only the speech models of the given languages are requested', async () => {
  const { options } = await createInstallation((request, response) =>
    response.writeHead(404).end(),
  );
  const { failures } = await installModels({
    ...options,
    catalogue: RECOMMENDED_MODELS,
    languages: ['de'],
  });
  expect(failures.map(({ modelId }) => modelId)).toEqual(['whisper-turbo', 'campplus']);
});

test('an unpacked archive that fails the self-test stays inactive', async () => {
  const archive = await readFile(new URL('./invalid-whisper.tar.bz2', import.meta.url));
  const { options } = await createInstallation(serveBytes(archive));
  const catalogue = [createDownloadableModel('whisper-turbo', 'whisper.tar.bz2', archive)];
  const { failures } = await installModels({ ...options, catalogue });
  expect(failures[0].message).toMatch(/self-test of .*turbo-encoder\.int8\.onnx/);
  expect(await listActiveModels(options)).toEqual([]);
});

test('a manually copied file becomes active with no download', async () => {
  const handleRequest = vi.fn(resetConnection);
  const { options } = await createInstallation(handleRequest);
  await writeFile(path.join(options.modelDirectory, 'silero_vad_v5.onnx'), sileroBytes);
  expect((await installModels({ ...options, tier: 'builtIn' })).activeIds).toEqual(['silero-v5']);
  expect(handleRequest).not.toHaveBeenCalled();
});

test('a file that changes after its self-test is no longer active', async () => {
  const { options } = await createInstallation(serveBytes(sileroBytes));
  await installModels(options);
  const [{ paths }] = await listActiveModels(options);
  await writeFile(paths.model, 'damaged');
  expect(await listActiveModels(options)).toEqual([]);
});

test('damaged files are replaced by a new download', async () => {
  const { options } = await createInstallation(serveBytes(sileroBytes));
  await installModels(options);
  const [{ paths }] = await listActiveModels(options);
  await writeFile(paths.model, 'damaged');
  expect((await installModels(options)).activeIds).toEqual(['silero-v5']);
});
