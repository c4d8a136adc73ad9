import { getProbability } from '../classifier/labels.js';
import { isPersonalPronoun } from '../compose/cleanTokens.js';
import { hasBrokenSpeech } from '../reports/wording/isDisfluent.js';
import { isPartyMention } from '../sentences/attendees.js';
import { hasMatch } from '../text/patterns.js';
import { getNounTerms } from '../text/terms.js';
import { countWords, isWord } from '../text/tokens.js';
import { findOpenPronoun } from './resolvePronoun.js';

/** What keeps a line from standing alone. */
export function describeGaps({ tokens, form }, { lexicon }) {
  return {
    isFragment: form === 'fragment',
    isRemark: hasMatch(tokens, lexicon.patterns.remark),
    isDisfluent:
      tokens.some(({ isUnknownWord }) => isUnknownWord) ||
      hasBrokenSpeech(tokens.filter((token) => token.pos && isWord(token))),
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
