import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { describeApi, OPENAPI_URL } from '../../dev/describeApi.js';

test('docs/openapi.json is what `npm run openapi` would write', async () => {
  const { document } = await describeApi();
  expect(JSON.parse(await readFile(OPENAPI_URL))).toEqual(JSON.parse(JSON.stringify(document)));
});
