import { getProbability, TASK_LABELS } from '../classifier/labels.js';
import { isFirstPerson } from '../reports/wording/wordClasses.js';
import { findBest, listUnique, sumBy } from '../text/collections.js';
import { hasCue, hasMatch } from '../text/patterns.js';
import { countWords } from '../text/tokens.js';

// A term that comes back after this many sentences is a subject of the meeting, not of one passage.
const MIN_RETURN_DISTANCE = 30;

const LABEL_SIGNALS = {
  decides: ['decide'],
  proposes: ['propose'],
  agrees: ['agree'],
  dissents: ['reject', 'object'],
  reports: ['report'],
  supposes: ['hypothetical'],
  chats: ['chat'],
  announces: ['topic'],
  assigns: TASK_LABELS,
};
const CUE_SIGNALS = {
  plan: ['jointPlan'],
  requirement: ['requirement'],
  settlement: ['settled', 'resolution', 'decisionLead', 'closure'],
  summary: ['summary', 'recap'],
  conclusion: ['conclusion'],
  consent: ['consent', 'assent'],
  hedge: ['discourseFiller', 'hedge'],
  deferral: ['deferral'],
  handout: ['explicitFuture', 'roleAssignment'],
  alternative: ['alternative'],
  negation: ['negation'],
};
const PATTERN_SIGNALS = [
  'procedure',
  'adoption',
  'exclusion',
  'mandate',
  'specification',
  'budget',
  'motivation',
  'decisionRequest',
  'speculation',
  'evidence',
  'audience',
  'outsider',
];

function describeSentence(sentence, { sentences, subjects, language: { lexicon } }) {
  const { tokens, index, nounTerms } = sentence;
  const mentions = nounTerms.flatMap((term) => (subjects.has(term) ? [subjects.get(term)] : []));
  const countSubjects = (predicate) => Math.log1p(mentions.filter(predicate).length);
  const pronouns = tokens.filter((token) => isFirstPerson(token, lexicon));
  const signals = {
    isGroupAgent: pronouns.some(({ norm }) => lexicon.words.groupPronoun.has(norm)),
    isSpeakerAgent: pronouns.some(({ norm }) => lexicon.words.speakerPronoun.has(norm)),
    namesParty: tokens.some(({ party, kind }) => party || kind === 'trade'),
    isPast: sentence.isPast,
    isQuestion: sentence.isQuestion,
    hasFigure: tokens.some(({ pos }) => pos === 'NUM'),
    startsTurn: sentences[index - 1]?.speaker !== sentence.speaker,
    length: Math.log1p(countWords(tokens)) / 2,
    nouns: Math.log1p(nounTerms.length),
    adjectives: Math.log1p(tokens.filter(({ pos, terms }) => pos === 'ADJ' && terms[0]).length),
    earlierSubjects: countSubjects(([first]) => index - first.index > MIN_RETURN_DISTANCE),
    laterSubjects: countSubjects((others) => others.at(-1).index - index > MIN_RETURN_DISTANCE),
  };
  for (const [name, labels] of Object.entries(LABEL_SIGNALS))
    signals[name] = getProbability(sentence, ...labels);
  for (const [name, cues] of Object.entries(CUE_SIGNALS)) signals[name] = hasCue(sentence, ...cues);
  for (const name of PATTERN_SIGNALS) signals[name] = hasMatch(tokens, lexicon.patterns[name]);
  return signals;
}

/** The speaker with the most procedural sentences. */
function findChair(sentences, signals) {
  const computeChairScore = (speaker) =>
    sumBy(signals, ({ announces, procedure, summary, deferral }, index) =>
      sentences[index].speaker === speaker ? announces + procedure + summary + deferral : 0,
    );
  return findBest(listUnique(sentences.map(({ speaker }) => speaker)), computeChairScore);
}

/** For each sentence, the same named signals as numbers or booleans. None depends on a trade's words. */
export function describeSignals(context) {
  const { sentences } = context;
  const signals = sentences.map((sentence) => describeSentence(sentence, context));
  const chair = findChair(sentences, signals);
  for (const { speaker, index } of sentences) signals[index].isChair = speaker === chair;
  return signals;
}
