export const SPEAKER_LABEL_PATTERN = /\bSpeaker (\d+)\b/g;
const SPEAKER_NOUNS = { en: 'Speaker', de: 'Sprecher' };

/** The arguments of `resolveSpeakerLabels` for text that belongs to no minutes. */
export const NO_SPEAKERS = { speakerNames: {}, language: 'en' };

/**
 * Replaces each stored label ("Speaker 2") in `text` by its name in `speakerNames`, or translates
 * it into `language`. Records keep the label, so that they follow a later change of the mapping.
 */
export function resolveSpeakerLabels(text, speakerNames, language) {
  return text.replace(
    SPEAKER_LABEL_PATTERN,
    (label, speakerNumber) => speakerNames[label] ?? `${SPEAKER_NOUNS[language]} ${speakerNumber}`,
  );
}

export const isSpeakerLabel = (text) => /^Speaker \d+$/.test(text);
