import { weighFeatures } from '../../text/collections.js';
import { countWords, isNoun, isVerb, isWord } from '../../text/tokens.js';
import { isClause, isDependent } from '../wording/contextDependence.js';
import { describeStyle } from './describeStyle.js';
import { toFlags } from '../../classifier/features.js';
import { getWordClass, isFigure, isFirstPerson } from '../wording/wordClasses.js';

const LENGTH_BUCKET_SIZE = 4;
const MAX_COUNT = 3;
// Brings the style model's log-odds to the range of the other features.
const STYLE_SCALE = 0.25;

function describeContent(prefix, tokens, { language, sentenceCountsByTerm }) {
  const { lexicon, getNounClass } = language;
  const isRecurring = ({ terms }) => terms?.some((term) => sentenceCountsByTerm.get(term) > 1);
  const countTokens = (predicate) => Math.min(MAX_COUNT, tokens.filter(predicate).length);
  return [
    `${prefix} nouns ${countTokens(({ isSubjectNoun }) => isSubjectNoun)}`,
    `${prefix} siteNouns ${countTokens(({ isSiteNoun }) => isSiteNoun)}`,
    `${prefix} recurringNouns ${countTokens((token) => token.isSubjectNoun && isRecurring(token))}`,
    ...tokens.filter(isNoun).map((noun) => `${prefix} noun ${getNounClass(noun)}`),
    `${prefix} figures ${countTokens((token) => isFigure(token, lexicon))}`,
    `${prefix} firstPerson ${countTokens((token) => isFirstPerson(token, lexicon))}`,
  ];
}

function describePart(prefix, part, lexicon) {
  if (!part) return [`${prefix} none`];
  const [first, second] = part.filter(isWord).map((token) => getWordClass(token, lexicon));
  const shape = [isClause(part), part.some(isVerb), part.some((token) => isFigure(token, lexicon))];
  return [
    `${prefix} starts ${first}`,
    `${prefix} starts ${first} ${second}`,
    `${prefix} clause,verb,figure ${shape}`,
  ];
}

/** The features of a span's own words. */
export function describeWording({ tokens, kept }, context) {
  const { lexicon } = context.language;
  return {
    style: STYLE_SCALE * weighFeatures(describeStyle(tokens, context), context.weights.style),
    isDependent: isDependent(tokens, lexicon),
    hasClause: kept.some(isClause),
    ...toFlags([
      `length ${Math.floor(countWords(tokens) / LENGTH_BUCKET_SIZE)}`,
      `parts ${kept.length}`,
      ...describeContent('kept', tokens, context),
      ...describePart('first', kept[0], lexicon),
    ]),
  };
}

/** The features by which the `spans` model ranks the spans of one sentence. */
export function describeSpan(span, context) {
  const { lexicon } = context.language;
  const { kept, before, after } = span;
  return {
    ...describeWording(span, context),
    ...toFlags([
      ...describeContent('before', before.flat(), context),
      ...describeContent('after', after.flat(), context),
      ...(kept.length > 1 ? describeContent('last', kept.at(-1), context) : []),
      ...(kept.length > 1 ? describeContent('first', kept[0], context) : []),
      ...describePart('previous', before.at(-1), lexicon),
      ...describePart('next', after[0], lexicon),
      ...kept.slice(1).flatMap((part) => describePart('later', part, lexicon)),
    ]),
  };
}
