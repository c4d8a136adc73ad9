import { Piscina } from 'piscina';
import { LANGUAGE_CODES } from '../src/minutes/createContext.js';

// Networks of different seeds err in different places, so their mean shows where a tag is in doubt.
const SEEDS = [1, 2, 3];

const pool = new Piscina({
  filename: new URL('../src/training/diary/trainTagger.js', import.meta.url).href,
  name: 'trainTagger',
});

async function trainNetwork(languageCode, seed) {
  await pool.run({ languageCode, seed });
  console.log(`Trained ${languageCode} with seed ${seed}`);
}

await Promise.all(
  LANGUAGE_CODES.flatMap((languageCode) => SEEDS.map((seed) => trainNetwork(languageCode, seed))),
);
