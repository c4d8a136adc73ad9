export { isSiteWord } from './correctTag.js';
export { expandContractions } from './expandContractions.js';
export { findNames } from './findNames.js';
export * from './formatAction.js';
export { lexicon } from './lexicon.js';
export { listActions } from './listActions.js';
export { isUnknownWord, stemWord, tagTokens } from './tagTokens.js';
export { toThirdPerson } from './toThirdPerson.js';
export { isPastTense } from './verbForms.js';
