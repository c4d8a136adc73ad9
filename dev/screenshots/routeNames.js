import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SCREENS_DIRECTORY = path.join(import.meta.dirname, '../../mobile/src/screens');

/** Reads the route tables as text, because Node cannot import their components. */
export function listRouteNames() {
  return readdirSync(SCREENS_DIRECTORY, { recursive: true })
    .filter((filePath) => path.basename(filePath) === 'routes.js')
    .map((filePath) => readFileSync(path.join(SCREENS_DIRECTORY, filePath), 'utf8'))
    .flatMap((source) => [...source.matchAll(/\bname: '(\w+)'/g)].map(([, name]) => name));
}
