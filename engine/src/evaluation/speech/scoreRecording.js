import { countWordErrors } from '../../speech/wordErrors.js';
import { scoreSpeakers } from './speakerTime.js';

async function transcribeRecording(engine, path, language) {
  try {
    return await engine.transcribeAudio({ parts: [{ path }], meeting: { language } });
  } catch (error) {
    if (error.code === 'NO_SPEECH') return { transcript: [] };
    throw error;
  }
}

/**
 * Scores one manifest entry. Diarization is the same in every language, so a language with no
 * active model goes through the English one, and only its speakers are scored.
 */
export async function scoreRecording(recording, { engine, activeLanguages }) {
  const hasModel = activeLanguages.includes(recording.language);
  const language = hasModel ? recording.language : 'en';
  const { transcript, models } = await transcribeRecording(engine, recording.path, language);
  const actualText = transcript.map(({ text }) => text).join(' ');
  const expectedTurns = recording.turns?.map(({ speaker, start, end }) => ({
    speaker,
    startSec: start,
    endSec: end,
  }));
  return {
    name: recording.name,
    models,
    expectedText: recording.text,
    actualText,
    isNoise: !recording.language,
    words:
      hasModel && recording.text ? countWordErrors(recording.text, actualText, language) : null,
    speakers: expectedTurns ? scoreSpeakers(expectedTurns, transcript) : null,
  };
}
