import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { listMeetingFiles } from '../src/evaluation/evaluateMeetings.js';
import { scoreDraft, summarizeScores } from '../src/evaluation/scoreDraft.js';
import { analyzeTranscript } from '../src/minutes/analyzeTranscript.js';
import { writeWeights } from '../src/minutes/classifier/weightFiles.js';
import { writeDraft } from '../src/minutes/draftMinutes.js';
import { readMeetingFile } from '../src/minutes/readMeetingFile.js';
import { listUnique } from '../src/minutes/text/collections.js';
import {
  prepareMeeting,
  readMeetingsWithoutLines,
  trainDiscussion,
} from '../src/training/trainDiscussion.js';

const USAGE = 'Usage: npm run train:discussion -- DIRECTORY [--cross-validate]';
// The meetings of one series differ in their last letter: ES2002a.json, ES2002b.json.
const SERIES_SUFFIX = /[a-z]?\.json$/;

async function readMeetings(directory) {
  const meetings = [];
  for (const path of await listMeetingFiles(directory)) {
    const { transcript, meeting, expected } = await readMeetingFile(path);
    const context = await analyzeTranscript(transcript, meeting);
    const series = basename(path).replace(SERIES_SUFFIX, '');
    meetings.push(prepareMeeting({ series, context, expected }));
  }
  return [...meetings, ...(await readMeetingsWithoutLines())];
}

function printScores(name, scores) {
  const { openItems, decisions } = summarizeScores(scores);
  console.log(
    `${name}: F1 of open items ${openItems.f1.toFixed(2)}, decisions ${decisions.f1.toFixed(2)}`,
  );
}

/** Scores each series with weights that were trained on the others. */
async function printCrossValidation(meetings) {
  const scores = [];
  for (const testSeries of listUnique(meetings.flatMap(({ series }) => series ?? []))) {
    const weights = trainDiscussion(meetings.filter(({ series }) => series !== testSeries));
    const scoreMeeting = async ({ context, expected }) =>
      scoreDraft(
        await writeDraft({ ...context, weights: { ...context.weights, ...weights } }),
        expected,
      );
    const seriesScores = await Promise.all(
      meetings.filter(({ series }) => series === testSeries).map(scoreMeeting),
    );
    printScores(testSeries, seriesScores);
    scores.push(...seriesScores);
  }
  printScores('All', scores);
}

async function trainModels(meetings) {
  for (const [name, weights] of Object.entries(trainDiscussion(meetings))) {
    console.log(`${name}: ${Object.keys(weights).length} weights`);
    await writeWeights(name, weights);
  }
}

const { values, positionals } = parseArgs({
  options: { 'cross-validate': { type: 'boolean' } },
  allowPositionals: true,
});
if (positionals.length !== 1) {
  console.error(USAGE);
  process.exitCode = 1;
} else if (values['cross-validate']) await printCrossValidation(await readMeetings(positionals[0]));
else await trainModels(await readMeetings(positionals[0]));
