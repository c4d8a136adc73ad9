// A noun in more of the sentences, such as the project's name, identifies no single matter.
const MAX_SENTENCE_SHARE = 0.04;
const MIN_SENTENCE_LIMIT = 10;

/** Maps the stem of each noun that identifies one matter to the sentences that hold it. */
export function indexSubjects(sentences) {
  const sentencesByTerm = new Map();
  for (const sentence of sentences) {
    for (const term of sentence.nounTerms) {
      if (!sentencesByTerm.has(term)) sentencesByTerm.set(term, []);
      sentencesByTerm.get(term).push(sentence);
    }
  }
  const maxCount = Math.max(MIN_SENTENCE_LIMIT, MAX_SENTENCE_SHARE * sentences.length);
  return new Map([...sentencesByTerm].filter(([, mentions]) => mentions.length <= maxCount));
}
