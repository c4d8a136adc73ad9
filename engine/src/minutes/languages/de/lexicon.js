import { readLexicon } from '../readLexicon.js';

export const lexicon = readLexicon(new URL('./lexicon.txt', import.meta.url));
