import { isNoun, isVerb } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';

const { maps, words } = lexicon;
const ARTICLE_BY_ENDING = { e: 'die', en: 'den', em: 'dem', er: 'der', es: 'des' };

const FIRST_NAME = /^\S+ (?=\p{L}\S*$)/u;

const isSubject = ({ norm }) => norm === 'ich' || norm === 'wir';

// The speaker's gender is unknown, so a second mention cannot be "er" or "sie".
const toSurname = (name) => name.replace(FIRST_NAME, '');

/** The finite verb stands beside its subject, or last in a dependent clause. */
function findFiniteVerb(tokens, subjectIndex) {
  const { clauseIndex } = tokens[subjectIndex];
  const clause = tokens.filter((token) => token.clauseIndex === clauseIndex);
  const isFinite = (token) =>
    isVerb(token) && token.form !== 'participle' && clause.includes(token);
  return (
    [tokens[subjectIndex - 1], tokens[subjectIndex + 1]].find(isFinite) ?? clause.findLast(isFinite)
  );
}

function conjugateThirdPerson({ thirdPerson, norm }) {
  return thirdPerson ?? norm.replace(/(?<=[dt])en?$/, 'et').replace(/e?n$|e$/, 't');
}

/** Replaces "ich" and "wir" with the name that `getName(isGroup)` gives. */
export function toThirdPerson(spokenTokens, getName) {
  const tokens = spokenTokens.map((token) => ({ ...token }));
  const writtenNames = new Set();
  tokens.forEach((token, index) => {
    const isGroup = words.groupPronoun.has(token.norm);
    if (!isGroup && !words.speakerPronoun.has(token.norm)) return;
    const fullName = getName(isGroup);
    const name = !isGroup && writtenNames.has(fullName) ? toSurname(fullName) : fullName;
    if (isSubject(token)) {
      const verb = findFiniteVerb(tokens, index);
      const coordinated = tokens.filter(
        (other, position) =>
          position > index && other.form === verb?.form && tokens[position - 1].norm === 'und',
      );
      for (const other of verb ? [verb, ...coordinated] : [])
        other.text = conjugateThirdPerson(other);
      token.text = name;
      writtenNames.add(fullName);
    } else if (maps.laterPronoun.has(token.norm)) {
      const isReflexive = tokens.some(
        (other) => isSubject(other) && other.clauseIndex === token.clauseIndex,
      );
      token.text = isReflexive ? maps.laterPronoun.get(token.norm) : name;
    } else {
      const noun = token.pos === 'DET' && tokens.slice(index).find(isNoun);
      if (noun) noun.text = `${noun.text} von ${name}`;
      token.text = noun
        ? (ARTICLE_BY_ENDING[token.norm.replace(/^(?:mein|unser)/, '')] ?? '')
        : `von ${name}`;
    }
  });
  return tokens.filter(({ text }) => text);
}
