let englishDictionary;

async function loadEnglishDictionary() {
  const [{ default: createNlp }, { default: model }] = await Promise.all([
    import('wink-nlp'),
    import('wink-eng-lite-web-model'),
  ]);
  const { isOOV: isOutOfVocabulary } = createNlp(model, []).readDoc('');
  return { has: (word) => !isOutOfVocabulary(word) || !isOutOfVocabulary(word.toLowerCase()) };
}

/** Returns `{ has(word) }` for the language's words and common names, or null if we have no list. */
export async function loadDictionary(language) {
  if (language !== 'en') return null;
  englishDictionary ??= loadEnglishDictionary();
  return englishDictionary;
}
