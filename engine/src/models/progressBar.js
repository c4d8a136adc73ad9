import cliProgress from 'cli-progress';

const PERCENT_BY_STEP = { unpacking: 70, testing: 80, building: 90 };

function computePercent({ step, receivedBytes, totalBytes }) {
  if (step !== 'downloading') return PERCENT_BY_STEP[step];
  return totalBytes ? (PERCENT_BY_STEP.unpacking * receivedBytes) / totalBytes : 0;
}

/** Returns an `onProgress` for installModels: a bar on a terminal, then one line for each model. */
export function createModelProgressBar(stream = process.stderr) {
  const bar = new cliProgress.SingleBar(
    { stream, format: '{modelId} {bar} {percentage}% {step}', clearOnComplete: true },
    cliProgress.Presets.shades_classic,
  );
  return (progress) => {
    if (progress.step === 'active' || progress.step === 'failed') {
      bar.stop();
      stream.write(`${progress.message ?? `Model ${progress.modelId} is installed.`}\n`);
      return;
    }
    if (!bar.isActive) bar.start(100, 0, progress);
    bar.update(computePercent(progress), progress);
  };
}
