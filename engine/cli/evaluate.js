import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { evaluateMeetings } from '../src/evaluation/evaluateMeetings.js';
import { listFigures, listMisses } from '../src/evaluation/formatReport.js';
import {
  listSectionFigures,
  listSectionMisses,
} from '../src/evaluation/sections/formatSectionReport.js';

const USAGE = 'Usage: npm run eval -- DIRECTORY... [--summary]';

function printSection(heading, lines) {
  console.log([heading, ...lines.map((line) => `  ${line}`), ''].join('\n'));
}

// A file that labels only its sections says nothing about decisions and open items.
const hasLineScores = ({ hasLineLabels, sections }) => hasLineLabels || !sections;

function listAllMisses(score) {
  return [...(hasLineScores(score) ? listMisses(score) : []), ...listSectionMisses(score)];
}

function listAllFigures(scores) {
  const lineScores = scores.filter(hasLineScores);
  return [...(lineScores.length > 0 ? listFigures(lineScores) : []), ...listSectionFigures(scores)];
}

function printMeetingScores(scores, isSummary) {
  if (!isSummary) for (const score of scores) printSection(score.name, listAllMisses(score));
  const languages = [...new Set(scores.map(({ language }) => language))];
  for (const language of languages.length > 1 ? languages : []) {
    printSection(
      `Language ${language}`,
      listAllFigures(scores.filter((score) => score.language === language)),
    );
  }
  printSection(`All ${scores.length} meetings`, listAllFigures(scores));
}

async function evaluatePaths(paths, isSummary) {
  const scores = [];
  for (const path of paths) {
    if (existsSync(join(path, 'manifest.json'))) {
      // Imported here, since it loads the speech runtime, which meetings as text do not need.
      const { evaluateSpeechDirectory } =
        await import('../src/evaluation/speech/evaluateSpeechDirectory.js');
      console.log(await evaluateSpeechDirectory(path));
    } else scores.push(...(await evaluateMeetings(path)));
  }
  if (scores.length > 0) printMeetingScores(scores, isSummary);
}

const commandArguments = process.argv.slice(2);
const paths = commandArguments.filter((argument) => argument !== '--summary');
try {
  if (paths.length === 0 || paths.some((path) => path.startsWith('--'))) throw new Error(USAGE);
  // npm runs scripts in the repository's root, and passes the caller's directory in INIT_CWD.
  await evaluatePaths(
    paths.map((path) => resolve(process.env.INIT_CWD ?? '', path)),
    commandArguments.includes('--summary'),
  );
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
