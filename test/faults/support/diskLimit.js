import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

// Preloaded into the API and the worker. While the file at DISK_FULL_MARKER_PATH exists, each write
// fails as on a full disk, and leaves a cut-off file.

const MAX_FILE_BYTES = 100;

for (const functionName of ['writeFile', 'appendFile']) {
  const writeContent = fs.promises[functionName];
  fs.promises[functionName] = async (filePath, ...writeArguments) => {
    await writeContent(filePath, ...writeArguments);
    if (!fs.existsSync(process.env.DISK_FULL_MARKER_PATH)) return;
    await fs.promises.truncate(filePath, MAX_FILE_BYTES);
    throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
  };
}
syncBuiltinESMExports();
