import { writeFile } from 'node:fs/promises';
import { describeApi, OPENAPI_URL } from './describeApi.js';

const { document } = await describeApi();
await writeFile(OPENAPI_URL, `${JSON.stringify(document, null, 2)}\n`);
console.log(`Wrote docs/openapi.json, with ${Object.keys(document.paths).length} paths.`);
