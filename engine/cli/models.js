import { parseArgs } from 'node:util';
import { installModels } from '../src/models/installModels.js';
import { getDefaultModelDirectory } from '../src/models/modelFiles.js';
import { createModelProgressBar } from '../src/models/progressBar.js';

try {
  const { values } = parseArgs({
    options: { 'built-in': { type: 'boolean' }, language: { type: 'string', multiple: true } },
  });
  const { activeIds } = await installModels({
    tier: values['built-in'] ? 'builtIn' : 'recommended',
    languages: values.language,
    onProgress: createModelProgressBar(),
  });
  console.log(`Active in ${getDefaultModelDirectory()}: ${activeIds.join(', ')}`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
