import { sumBy } from '../../minutes/text/collections.js';

function formatPercent(fraction) {
  return `${(100 * fraction).toFixed(1)}%`;
}

function formatWordErrors({ errorCount, wordCount }) {
  return `WER ${formatPercent(errorCount / wordCount)} (${errorCount} of ${wordCount} words)`;
}

function formatSpeakers({ speakerCount, expectedSpeakerCount, speakerAccuracy, coverage }) {
  const time = `speaker time ${formatPercent(speakerAccuracy)} right`;
  return `${speakerCount} speakers of ${expectedSpeakerCount}, ${time}, ${formatPercent(coverage)} covered`;
}

function formatMetrics({ name, words, speakers, isNoise, actualText }) {
  const figures = [
    words && formatWordErrors(words),
    speakers && formatSpeakers(speakers),
    isNoise && (actualText ? `invented text: ${actualText}` : 'no text'),
  ].filter(Boolean);
  return `  ${name}: ${figures.join('; ') || 'no active model for its language'}`;
}

function formatMiss({ name, words, expectedText, actualText }) {
  return `  ${name}: ${formatWordErrors(words)}\n    expected: ${expectedText}\n    actual:   ${actualText}`;
}

/** Returns the misses, worst first, and then the figures. */
export function formatSpeechReport({ directory, clipScores, joinedScores }) {
  const transcribedScores = clipScores.filter(({ words }) => words);
  const misses = transcribedScores
    .filter(({ words }) => words.errorCount > 0)
    .sort((first, second) => second.words.errorCount - first.words.errorCount);
  const total = {
    name: `${transcribedScores.length} files, one by one`,
    words: {
      errorCount: sumBy(transcribedScores, ({ words }) => words.errorCount),
      wordCount: sumBy(transcribedScores, ({ words }) => words.wordCount),
    },
  };
  const figures = [
    ...(transcribedScores.length > 0 ? [total] : []),
    ...clipScores.filter(({ speakers, isNoise }) => speakers || isNoise),
    ...joinedScores,
  ];
  const models = [...clipScores, ...joinedScores].find((score) => score.models)?.models;
  return [
    ...(misses.length > 0 ? ['Misses', ...misses.map(formatMiss), ''] : []),
    `Figures for ${directory}${models ? ` (${Object.values(models).join(', ')})` : ''}`,
    ...figures.map(formatMetrics),
    '',
  ].join('\n');
}
