import { isLabel } from '../../sentences/findNounPhrases.js';
import { isNoun, isWord } from '../../text/tokens.js';
import { listSubjects } from '../subjects.js';
import { getVocabulary, hasVocabularyCue, isAgendaNoun } from '../vocabulary.js';
import { formatHeading, hasHeadingLength } from './headingText.js';

const MAX_TITLE_INDEX = 5;

const isName = (token) => token.party || token.form === 'possessive';

const isBreak = (token) => !token || !isWord(token) || token.isDiscourseMarker;

export const endsClause = ({ phrase, sentence }) => isBreak(sentence.tokens[phrase.end]);

export function isStandalone(mention) {
  return isBreak(mention.sentence.tokens[mention.phrase.start - 1]) && endsClause(mention);
}

/** Splits "the new boiler room 2" into its `modifiers`, `nouns` and `labels`. */
function splitPhrase(phrase, { tokens }, context) {
  const end = phrase.start + phrase.tokens.findLastIndex(isNoun) + 1;
  const namesReferent = (token) =>
    isNoun(token) && !isName(token) && context.language.getNounClass(token) !== 'measure';
  const start = tokens.slice(0, end).findLastIndex((token) => !namesReferent(token)) + 1;
  const modifier = tokens[start - 1];
  const isDescriptive =
    (modifier?.kind === 'ordinal' || modifier?.pos === 'ADJ' || modifier?.isPlaceNoun) &&
    !isName(modifier) &&
    !getVocabulary(context).words.emptyModifier.has(modifier.norm);
  // The first number of "plots 3 to 5" is no label.
  const startsRange = tokens[end + 2]?.kind === 'number';
  return {
    modifiers: isDescriptive ? [modifier] : [],
    nouns: tokens.slice(start, end),
    labels: startsRange ? [] : tokens.slice(end, phrase.end).filter(isLabel),
  };
}

/** Lists `[form, tokens]` for the ways to shorten or extend one spoken noun phrase. */
function listForms(phrase, sentence, context) {
  const { modifiers, nouns, labels } = splitPhrase(phrase, sentence, context);
  if (!nouns.some(({ isSubjectNoun }) => isSubjectNoun)) return [];
  const core = [...nouns, ...labels];
  const forms = [['core', core]];
  if (labels.length > 0) forms.push(['unlabelled', nouns]);
  if (modifiers.length > 0) forms.push(['modified', [...modifiers, ...core]]);
  for (let length = 1; length < nouns.length; length++)
    forms.push(['front', nouns.slice(0, length)], ['back', nouns.slice(length)]);
  const next = sentence.phrases.find(({ start }) => start === phrase.end + 1);
  const link = sentence.tokens[phrase.end];
  if (next && link.norm === getVocabulary(context).maps.wording.get('conjunction')) {
    const nextNouns = context.language.toLabelPhrase(splitPhrase(next, sentence, context).nouns);
    if (nextNouns.length > 0) forms.push(['joined', [...core, link, ...nextNouns]]);
  } else if (next && phrase.extendedTokens.length > phrase.tokens.length) {
    forms.push(['extended', [...core, link, ...next.tokens]]);
  }
  return forms;
}

/** People make a heading only as a group that the works affect: "Residents", and not "Ceiling guys". */
function namesTopic(tokens, context) {
  const head = tokens.findLast((token) => isNoun(token) && !isLabel(token));
  if (!head || head.kind || tokens.some(({ party }) => party)) return false;
  if (getVocabulary(context).words.emptyNoun.has(head.lemma)) return false;
  if (isAgendaNoun(head, context) || listSubjects([head], context).length > 0) return true;
  return (
    tokens.some(({ isSubjectNoun }) => isSubjectNoun) &&
    context.language.getNounClass(head) !== 'person'
  );
}

/** Lists `{ text, tokens, form, phrase, sentence }` for each part of `sentence` that could be a heading. */
export function listMentions(sentence, context) {
  const namesMeeting =
    sentence.index <= MAX_TITLE_INDEX && hasVocabularyCue(sentence.tokens, 'meetingTitle', context);
  if (namesMeeting) return [];
  return sentence.phrases
    .flatMap((phrase) =>
      listForms(phrase, sentence, context).map(([form, tokens]) => ({ form, tokens, phrase })),
    )
    .filter(({ tokens }) => namesTopic(tokens, context))
    .map((mention) => ({ ...mention, sentence, text: formatHeading(mention.tokens, context) }))
    .filter(({ text }) => hasHeadingLength(text));
}
