import { countSharedTerms } from '../text/terms.js';
import { isNoun } from '../text/tokens.js';

const LETTER_LABEL = /^\p{Lu}$/u;

const listPairs = (tokens) => tokens.slice(1).map((token, index) => [tokens[index], token]);

function getLabel({ kind, value, text }) {
  if (kind === 'number') return value;
  return LETTER_LABEL.test(text) ? text : undefined;
}

/** The labels that follow `word` in `tokens`: "B" for "block B". */
function listLabels(word, tokens) {
  return listPairs(tokens)
    .filter(([first]) => first.norm === word.norm)
    .flatMap(([, second]) => getLabel(second) ?? []);
}

/** "Block A" for "block B". */
function hasOtherLabel(sentence, item) {
  return item.tokens
    .filter(({ terms }) => terms.length > 0)
    .some((word) => {
      const [label] = listLabels(word, item.tokens);
      const spokenLabels = listLabels(word, sentence.tokens);
      return label !== undefined && spokenLabels.length > 0 && !spokenLabels.includes(label);
    });
}

/** "Window drawing" for "drainage drawing", or "roof tiles" for "roof flashing". */
function hasOtherCompound(sentence, item) {
  const listCompounds = ({ tokens }) => listPairs(tokens).filter((pair) => pair.every(isNoun));
  const isReplacement = (spokenNoun, itemNoun) =>
    spokenNoun.isSiteNoun &&
    itemNoun.isSiteNoun &&
    countSharedTerms(spokenNoun.terms, item.terms) === 0 &&
    countSharedTerms(itemNoun.terms, sentence.terms) === 0;
  return listCompounds(item).some(([itemModifier, itemHead]) =>
    listCompounds(sentence).some(
      ([modifier, head]) =>
        (head.lemma === itemHead.lemma && isReplacement(modifier, itemModifier)) ||
        (modifier.lemma === itemModifier.lemma && isReplacement(head, itemHead)),
    ),
  );
}

/** Whether `sentence` shares words with an earlier `item`, and yet names a different thing. */
export function namesOtherSubject(sentence, item) {
  return hasOtherLabel(sentence, item) || hasOtherCompound(sentence, item);
}
