import { getProbability } from '../classifier/labels.js';
import { isPersonalPronoun } from '../compose/cleanTokens.js';
import { isPartyMention } from '../sentences/attendees.js';
import { hasMatch } from '../text/patterns.js';
import { getNounTerms } from '../text/terms.js';
import { countWords } from '../text/tokens.js';
import { findOpenPronoun } from './resolvePronoun.js';

const MAX_REPETITION_DISTANCE = 2;

/** "The quality quality", "fanc fancy", "change the change the channel". */
function isRepeated(tokens, index) {
  const { norm, terms } = tokens[index];
  const following = tokens.slice(index + 1, index + 1 + MAX_REPETITION_DISTANCE);
  return terms?.length > 0
    ? following.some((token) => token.norm.startsWith(norm))
    : following[0]?.norm === norm;
}

/** What keeps a line from standing alone. */
export function describeGaps({ tokens, form }, { lexicon }) {
  return {
    isFragment: form === 'fragment',
    isRemark: hasMatch(tokens, lexicon.patterns.remark),
    isDisfluent: tokens.some((token, index) => isRepeated(tokens, index) || token.isUnknownWord),
    hasNoNoun: !tokens.some((token) => token.isSubjectNoun || isPartyMention(token)),
    hasPerson: tokens.some((token) =>
      isPersonalPronoun({ ...token, norm: token.text.toLowerCase() }, lexicon),
    ),
    hasPronoun: Boolean(findOpenPronoun(tokens, lexicon)),
  };
}

/** The features that show whether the chosen statement is right and stands alone. */
export function describeQuality(wording, language) {
  const { tokens, form, statement } = wording;
  return {
    ...describeGaps(wording, language),
    bias: 1,
    [form]: true,
    nouns: Math.log1p(getNounTerms(tokens).length),
    length: Math.log(countWords(tokens)),
    isProposedOrDecided: getProbability(statement, 'propose', 'decide'),
  };
}
