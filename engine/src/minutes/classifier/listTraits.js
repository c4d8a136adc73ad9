import { countSharedTerms } from '../text/terms.js';
import { hasCue } from '../text/patterns.js';
import { isVerb } from '../text/tokens.js';

const NEAR_WINDOW = 5;

function describeAgent(agent) {
  return agent?.kind ?? agent?.norm ?? 'none';
}

/** How a sentence stands to those before it: what it repeats, and what it may answer. */
function listContextTraits(sentence, before) {
  const repeatsTerms = (other) =>
    other.speaker !== sentence.speaker && countSharedTerms(sentence.terms, other.terms) > 0;
  const previous = before.at(-1);
  return {
    echo: before.some(repeatsTerms),
    newNouns:
      sentence.nounTerms.length > 0 &&
      !before.some(({ terms }) => countSharedTerms(sentence.nounTerms, terms) > 0),
    picksAlternative: before.some(
      (other) => hasCue(other, 'alternative', 'preference') && repeatsTerms(other),
    ),
    answer: previous?.isQuestion && previous.speaker !== sentence.speaker,
    offSite: ![...before, sentence].some(({ siteNounCount }) => siteNounCount > 0),
  };
}

/** Lists what a sentence is like whatever its words: its cues, its grammar and its context. */
export function listTraits(sentence, index, sentences) {
  const { tokens, cues, action } = sentence;
  const flags = {
    question: sentence.isQuestion,
    cutOff: sentence.isCutOff,
    dueDate: sentence.dueDate,
    past: sentence.isPast,
    verbless: !tokens.some(isVerb),
    contentless: sentence.terms.length === 0,
    nouns: sentence.nounTerms.length > 0,
    siteNouns: sentence.siteNounCount > 0,
    party: tokens.some(({ kind }) => kind === 'party' || kind === 'trade'),
    [`agent:${describeAgent(action?.agent)}`]: action,
    led: action?.isLed,
    passive: action?.isPassive,
    implied: action?.isImplied,
    ...listContextTraits(sentence, sentences.slice(Math.max(0, index - NEAR_WINDOW), index)),
  };
  const traits = [
    ...Object.keys(flags).filter((name) => flags[name]),
    ...cues.map(({ name }) => name),
  ];
  return [...new Set(traits)].sort();
}
