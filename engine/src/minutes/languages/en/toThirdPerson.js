import { isVerb, isWord } from '../../text/tokens.js';
import { correctSpokenGrammar } from './correctSpokenGrammar.js';
import { lexicon } from './lexicon.js';
import { conjugateThirdPerson } from './verbForms.js';

const { maps, words } = lexicon;

const isSubject = ({ norm }) => norm === 'i' || norm === 'we';
const toPossessive = (name) => (name.endsWith('s') ? `${name}'` : `${name}'s`);

/** The finite verb stands after its subject, or before it in "what can we do". */
function findFiniteVerb(tokens, subjectIndex) {
  const previous = tokens[subjectIndex - 1];
  const next = tokens
    .slice(subjectIndex + 1)
    .find(({ pos, norm }) => pos !== 'ADV' && norm !== 'all');
  const isInverted = words.modal.has(previous?.norm) || previous?.norm === 'do';
  return isInverted && next?.pos === 'VERB' ? previous : [next].find(isVerb);
}

function toSingular({ text, norm, form }) {
  const isPresent =
    (form === 'base' && !words.unchangedPast.has(norm)) || maps.thirdPersonVerb.has(norm);
  return isPresent ? conjugateThirdPerson(norm) : text;
}

/** Whether "I" at `index` repeats the subject of the one clause before it: "I rang and I wrote". */
function isRepeatedSubject(tokens, index) {
  const firstIndex = tokens.findIndex(({ norm }) => norm === tokens[index].norm);
  const isInMainClause = ({ opensClause, norm }) => !opensClause && !words.subordinator.has(norm);
  return (
    firstIndex < index &&
    ['and', 'but', ',', ';'].includes(tokens[index - 1].norm) &&
    tokens.slice(0, index - 1).every(isInMainClause)
  );
}

/** Replaces "I" and "we" with the name that `getName(isGroup)` gives, and later ones with "they". */
export function toThirdPerson(spokenTokens, getName) {
  const tokens = correctSpokenGrammar(spokenTokens).map((token) => ({ ...token }));
  const writtenNames = new Set();
  tokens.forEach((token, index) => {
    if (!maps.laterPronoun.has(token.norm)) return;
    const name = getName(words.groupPronoun.has(token.norm));
    const verb = isSubject(token) && findFiniteVerb(tokens, index);
    if (!writtenNames.has(name)) {
      token.text = words.possessivePronoun.has(token.norm) ? toPossessive(name) : name;
      if (verb) verb.text = toSingular(verb);
    } else if (verb && isRepeatedSubject(tokens, index)) {
      token.text = '';
      verb.text = toSingular(verb);
      if (!isWord(tokens[index - 1])) tokens[index - 1].text = 'and';
    } else {
      token.text = maps.laterPronoun.get(token.norm);
      if (verb) verb.text = maps.pluralVerb.get(verb.norm) ?? verb.text;
    }
    writtenNames.add(name);
  });
  return tokens.filter(({ text }) => text);
}
