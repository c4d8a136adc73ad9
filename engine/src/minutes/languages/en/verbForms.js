import { isVerb } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';

const { maps, words } = lexicon;
const REPETITION_PREFIX = /^(?:re-?|un)/;
const HYPHENATED_PREFIX = /^.*-/;
const INFLECTED_WORD = /^(.{2,})(ing|ed|s)$/;
const PARTICIPLE = /^(.*[aeiouy].*[^e])(ing|ed)$/;
const DOUBLED_CONSONANT = /([bdgmnpt])\1$/;
const ENDING_BEFORE_SILENT_E = /(?:[cuvz]|is|at)$/;
const CONSONANT_AND_Y = /[^aeiou]y$/;
const SIBILANT_ENDING = /(?:s|x|ch|sh)$/;
const FORM_BY_SUFFIX = { ing: 'gerund', ed: 'past', s: 'thirdPerson' };

/** Splits "re-fix" or "pressure-test" into a prefix and the part that inflects. */
function listSplits(word) {
  const prefixes = ['', word.match(HYPHENATED_PREFIX)?.[0], word.match(REPETITION_PREFIX)?.[0]];
  return prefixes
    .filter((prefix) => prefix !== undefined)
    .map((prefix) => [prefix, word.slice(prefix.length)]);
}

function analyzeSimpleVerb(word) {
  if (words.taskVerb.has(word)) return { lemma: word, form: 'base' };
  if (maps.irregularParticiple.has(word)) {
    return { lemma: maps.irregularParticiple.get(word), form: 'past' };
  }
  const [, stem, suffix] = word.match(INFLECTED_WORD) ?? [];
  if (!stem) return undefined;
  const candidates = [`${stem}e`, stem, stem.slice(0, -1), stem.replace(/ie?$/, 'y')];
  const lemma = candidates.slice(suffix === 's' ? 1 : 0).find((verb) => words.taskVerb.has(verb));
  return lemma && { lemma, form: FORM_BY_SUFFIX[suffix] };
}

/** The lemma and form of a verb of site work, which the tagger often takes for a noun. */
export function analyzeTaskVerb(word) {
  for (const [prefix, rest] of listSplits(word)) {
    const verb = analyzeSimpleVerb(rest);
    if (verb) return { ...verb, lemma: prefix + verb.lemma };
  }
  return undefined;
}

/** The lemma and form of any word that is used as a verb. */
export function analyzeVerb({ norm, lemma }) {
  const taskVerb = analyzeTaskVerb(norm);
  if (taskVerb) return taskVerb;
  const [, stem, suffix] = norm.match(PARTICIPLE) ?? [];
  if (suffix) {
    const guessedLemma = stem
      .replace(DOUBLED_CONSONANT, '$1')
      .replace(ENDING_BEFORE_SILENT_E, '$&e');
    return { lemma: lemma === norm ? guessedLemma : lemma, form: FORM_BY_SUFFIX[suffix] };
  }
  if (lemma === norm) return { lemma, form: 'base' };
  if (norm.endsWith('ing')) return { lemma, form: 'gerund' };
  return { lemma, form: norm.endsWith('s') ? 'thirdPerson' : 'past' };
}

export function conjugateThirdPerson(verb) {
  if (maps.thirdPersonVerb.has(verb)) return maps.thirdPersonVerb.get(verb);
  if (CONSONANT_AND_Y.test(verb)) return `${verb.slice(0, -1)}ies`;
  return SIBILANT_ENDING.test(verb) ? `${verb}es` : `${verb}s`;
}

/** Whether a clause tells of the past: "it went", "we have sent", but not "it is booked". */
export function isPastTense(clause) {
  const [first, second] = clause.filter(isVerb);
  if (words.promisingVerb.has(second?.norm) || words.promisingVerb.has(first?.norm)) return false;
  if (first?.lemma === 'have') return first.norm === 'had' || second?.form === 'past';
  return ['was', 'were', 'did'].includes(first?.norm) || first?.form === 'past';
}
