import { toFlags } from '../../classifier/features.js';
import { getWordClass, isFirstPerson } from '../wording/wordClasses.js';

/** The features by which the `style` model tells a sentence of minutes from speech. */
export function describeStyle(tokens, { language: { lexicon }, meeting }) {
  const classes = ['^', ...tokens.map((token) => getWordClass(token, lexicon)), '$'];
  const words = tokens.filter((token) => !isFirstPerson(token, lexicon) && !token.isSiteNoun);
  return toFlags([
    `language ${meeting.language}`,
    `start ${classes.slice(1, 3).join(' ')}`,
    ...words.map(({ norm }) => `word ${norm}`),
    ...classes.slice(1).map((wordClass, index) => `pair ${classes[index]} ${wordClass}`),
  ]);
}
