const CONFIG_BY_ARCHITECTURE = {
  moonshine: ({ paths: { encoder, mergedDecoder } }) => ({ moonshine: { encoder, mergedDecoder } }),
  nemoTransducer: ({ paths: { encoder, decoder, joiner } }) => ({
    transducer: { encoder, decoder, joiner },
    modelType: 'nemo_transducer',
  }),
  // Without a language Whisper guesses one for each segment, and translates when it guesses wrong.
  whisper: ({ paths: { encoder, decoder }, language }) => ({
    whisper: { encoder, decoder, language, task: 'transcribe' },
  }),
};

/** One thread for each segment, with several segments at once, is faster than a shared pool. */
export function createRecognizerConfig(model) {
  const architectureConfig = CONFIG_BY_ARCHITECTURE[model.architecture](model);
  return { modelConfig: { ...architectureConfig, tokens: model.paths.tokens, numThreads: 1 } };
}

/** Whisper's default of 6 tokens a second cuts off fast German. */
export function getStreamOptions(model) {
  return model.architecture === 'whisper' ? { max_tokens_per_second: '12' } : {};
}
