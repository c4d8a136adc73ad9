import { afterAll, beforeAll } from 'vitest';
import { countWordErrors } from '../../src/speech/wordErrors.js';
import { createEngine } from '../../src/index.js';
import { installModels } from '../../src/models/installModels.js';
import { MEETING_SCRIPT } from './audioFixtures.js';

/** Runs one engine for the test file, and returns `transcribeFiles(paths, request)`. */
export function setUpEngine() {
  let engine;
  beforeAll(async () => {
    await installModels();
    engine = await createEngine({ concurrency: 2 });
  });
  afterAll(() => engine.close());
  return (paths, request) =>
    engine.transcribeAudio({
      parts: paths.map((path) => ({ path })),
      meeting: { language: 'en' },
      ...request,
    });
}

export function computeMeetingErrorRate(transcript) {
  const joinTexts = (entries) => entries.map(({ text }) => text).join(' ');
  const { errorCount, wordCount } = countWordErrors(
    joinTexts(MEETING_SCRIPT.turns),
    joinTexts(transcript),
  );
  return errorCount / wordCount;
}
