import { createHash } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { createEngine } from '../../index.js';
import { listActiveLanguages } from '../../models/activeModels.js';
import { installModels } from '../../models/installModels.js';
import { createModelProgressBar } from '../../models/progressBar.js';
import { formatSpeechReport } from './formatSpeechReport.js';
import { joinClips } from './joinClips.js';
import { scoreRecording } from './scoreRecording.js';

/** Returns the entries of the directory's manifest.json, each with its `name` and `path`. */
export async function readManifest(directory) {
  const entries = JSON.parse(await readFile(path.join(directory, 'manifest.json'), 'utf8'));
  return entries.map((entry) => ({
    ...entry,
    name: entry.file,
    path: path.join(directory, entry.file),
  }));
}

/** Shuffles in the same way on every run. */
function shuffleClips(clips) {
  const hashName = ({ name }) => createHash('sha256').update(name).digest('hex');
  return clips.toSorted((first, second) => hashName(first).localeCompare(hashName(second)));
}

/** Lists the recordings to make from the single-speaker clips, as `[name, clips]`. */
function listJoinedRecordings(entries) {
  const clips = entries.filter(({ turns }) => !turns);
  if (clips.length < 2) return [];
  const speakers = [...new Set(clips.map(({ speaker }) => speaker))].filter(Boolean);
  return [
    ['joined in order', clips],
    ['joined shuffled', shuffleClips(clips)],
    ...speakers.map((speaker) => [
      `speaker ${speaker} alone`,
      clips.filter((clip) => clip.speaker === speaker),
    ]),
  ];
}

/** Scores the recordings of a manifest.json, one by one and joined, and returns a text report. */
export async function evaluateSpeechDirectory(directory) {
  const entries = await readManifest(directory);
  await installModels({ onProgress: createModelProgressBar() });
  const workingDirectory = await mkdtemp(path.join(os.tmpdir(), 'chalkline-eval-'));
  const context = { activeLanguages: await listActiveLanguages(), engine: await createEngine() };
  const limitConcurrency = pLimit(os.availableParallelism());
  const canScore = ({ language, turns }) =>
    turns || !language || context.activeLanguages.includes(language);
  try {
    const clipScores = await Promise.all(
      entries.filter(canScore).map((entry) => limitConcurrency(scoreRecording, entry, context)),
    );
    const joinedScores = [];
    for (const [name, clips] of listJoinedRecordings(entries)) {
      const recording = await joinClips(clips, path.join(workingDirectory, 'joined.wav'));
      joinedScores.push(await scoreRecording({ ...recording, name }, context));
    }
    return formatSpeechReport({ directory, clipScores, joinedScores });
  } finally {
    await context.engine.close();
    await rm(workingDirectory, { recursive: true });
  }
}
