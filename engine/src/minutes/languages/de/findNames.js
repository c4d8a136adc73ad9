import { findMatches } from '../../text/patterns.js';
import { isNoun, isWord, splitBefore } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';
import { isSiteWord, siteStems, stemWord } from './stems.js';

const { words, patterns } = lexicon;
const COMMON_WORDS = [words.vagueNoun, words.genericNoun, words.placeWord, words.trade];
const COMMON_NOUN_SUFFIX =
  /(?:ung|ungen|heit|keit|schaft|tion|seite|arbeiten|haus|raum|plan|wand|tür)$/;
const NOUN_PHRASE_TAGS = ['DET', 'ADJ', 'NUM', 'ADP'];
// Unlike "der" and "die", these never stand before a surname.
const COMMON_NOUN_ARTICLES = ['das', 'ein', 'eine', 'einen', 'im', 'am', 'zur'];
const LEGAL_FORMS = ['gmbh', 'ag', 'kg', 'bau'];

const isFirmPrefix = ({ norm }) =>
  [...words.firmPrefix].some((ending) => norm.endsWith(ending)) && !words.buildingWork.has(norm);

/** Whether a noun without an article is the subject of a verb that has an object besides. */
function isBareSubject(run, clause) {
  const start = clause.indexOf(run[0]);
  if (NOUN_PHRASE_TAGS.includes(clause[start - 1]?.pos)) return false;
  const verb = [clause[start - 1], clause[start + run.length]].find(
    (token) => token?.form === 'thirdPerson',
  );
  if (!verb) return false;
  const isArrival =
    verb.lemma === 'kommen' && clause.filter(({ pos }) => pos === 'VERB').length === 1;
  const isState = words.nonTaskVerb.has(verb.lemma) || ['geben', 'haben'].includes(verb.lemma);
  const hasPronounSubject = clause.some(({ norm }) => ['ich', 'er', 'ihr', 'man'].includes(norm));
  const mayBePassive = clause.some(({ lemma }) => ['werden', 'sein'].includes(lemma));
  if (isArrival || isState || hasPronounSubject || mayBePassive) return false;
  return clause.some(
    ({ pos, norm }, index) =>
      (pos === 'DET' || words.anaphor.has(norm)) && clause[index - 1]?.pos !== 'ADP',
  );
}

/** An honorific and the one or two words after it: "Herr Wendt", "Firma Wendt Holzbau". */
function readTitledName([title, first, second], clause) {
  const endsVerblessClause = second === clause.at(-1) && clause.every(({ pos }) => pos !== 'VERB');
  const hasSecondPart =
    second &&
    ((title.norm === 'firma' && endsVerblessClause) ||
      words.firmWord.has(second.norm) ||
      isFirmPrefix(first) ||
      words.honorific.has(first.norm));
  return hasSecondPart ? [title, first, second] : [title, first].filter(Boolean);
}

/** Whether a run of nouns starts with a name and a kind of firm: "Holzbau Wendt", "Wendt GmbH". */
function startsWithFirmName([first, second, third], isCommonNoun) {
  if (!second) return false;
  const startsWithKind = isFirmPrefix(first) || (words.trade.has(first.norm) && Boolean(third));
  const endsWithKind = LEGAL_FORMS.includes(second.norm) || isFirmPrefix(second);
  return (startsWithKind && !isCommonNoun(second)) || (endsWithKind && !isCommonNoun(first));
}

/** The part of a `run` of nouns that is a name, which may be empty. */
function extractName(run, clause, { tokens, isCommonNoun }) {
  const titleIndex = run.findIndex(({ norm }) => words.honorific.has(norm));
  if (titleIndex >= 0) return readTitledName(run.slice(titleIndex), clause);
  const [first, second] = run;
  if (startsWithFirmName(run, isCommonNoun)) return [first, second];
  if (run.length > 2 || isCommonNoun(run.at(-1))) return [];
  if (second && words.trade.has(first.norm)) return run;
  const end = tokens.indexOf(run.at(-1)) + 1;
  const isAddressed =
    clause.length === 1 &&
    findMatches(tokens, patterns.afterName).some(({ start }) => start === end);
  const isSiteNoun = isSiteWord({ terms: [stemWord(run.at(-1).norm)] });
  const isAssigned =
    !isSiteNoun &&
    findMatches(tokens, patterns.assignedName).some(({ start }) => tokens[start] === first);
  const followsTrade =
    second &&
    !isSiteNoun &&
    clause.length === 2 &&
    tokens.slice(0, tokens.indexOf(first)).some(({ norm }) => words.trade.has(norm));
  return isAddressed || isAssigned || followsTrade || isBareSubject(run, clause) ? run : [];
}

/** Lists the token runs that name a person or firm. All nouns are capitalized, so it uses titles and grammar. */
export function findNames(sentences) {
  const nounsWithArticle = new Set(
    sentences.flatMap(({ tokens }) =>
      tokens
        .filter(
          (_, index) =>
            COMMON_NOUN_ARTICLES.includes(tokens[index - 1]?.norm) &&
            tokens[index - 1].pos !== 'PRON',
        )
        .map(({ norm }) => norm),
    ),
  );
  const isCommonNoun = ({ norm, kind }) =>
    Boolean(kind) ||
    siteStems.has(stemWord(norm)) ||
    norm.length < 2 ||
    nounsWithArticle.has(norm) ||
    COMMON_NOUN_SUFFIX.test(norm) ||
    COMMON_WORDS.some((list) => list.has(norm));
  return sentences.flatMap(({ tokens }) =>
    splitBefore(tokens, (token) => !isWord(token))
      .map((clause) => clause.filter(isWord))
      .flatMap((clause) =>
        splitBefore(clause, (token, index) => !isNoun(token) || !isNoun(clause[index - 1]))
          .filter(([first]) => isNoun(first))
          .map((run) => extractName(run, clause, { tokens, isCommonNoun })),
      ),
  );
}
