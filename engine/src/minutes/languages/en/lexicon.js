import { readLexiconDirectory } from '../readLexicon.js';

export const lexicon = readLexiconDirectory(new URL('./lexicon/', import.meta.url));
