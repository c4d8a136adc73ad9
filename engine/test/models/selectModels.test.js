import { expect, test } from 'vitest';
import { MODEL_CATALOGUE } from '../../src/models/catalogue.js';
import { getModelIds, selectModels } from '../../src/models/selectModels.js';
import { createRecognizerConfig } from '../../src/speech/recognizerConfig.js';

const BUILT_IN_MODELS = MODEL_CATALOGUE.filter(({ tier }) => tier === 'builtIn');

test('a new recording gets the best active models', () => {
  expect(getModelIds(selectModels(MODEL_CATALOGUE, 'en'))).toEqual({
    voiceActivity: 'silero-v5',
    speech: 'parakeet-tdt-110m',
    speakerEmbedding: 'campplus',
  });
});

test('a started recording keeps its models when better ones become active', () => {
  const expected = getModelIds(selectModels(BUILT_IN_MODELS, 'en'));
  expect(getModelIds(selectModels(MODEL_CATALOGUE, 'en', expected))).toEqual(expected);
});

test('a corrected language changes the speech model', () => {
  const previousIds = getModelIds(selectModels(MODEL_CATALOGUE, 'en'));
  expect(selectModels(MODEL_CATALOGUE, 'de', previousIds).speech.id).toBe('whisper-turbo');
});

test('German never goes through an English model', () => {
  expect(() => selectModels(BUILT_IN_MODELS, 'de')).toThrow('No active model for language (de)');
});

test('Whisper is told to transcribe German, not to translate it', () => {
  const { speech } = selectModels(MODEL_CATALOGUE, 'de');
  const { modelConfig } = createRecognizerConfig({ ...speech, paths: {} });
  expect(modelConfig.whisper).toMatchObject({ language: 'de', task: 'transcribe' });
});
