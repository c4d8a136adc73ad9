import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { getNativeState } from './nativeState.js';

export async function shareAsync(uri, { mimeType }) {
  const filePath = fileURLToPath(uri);
  getNativeState().sharedFiles.push({
    path: filePath,
    fileName: path.basename(filePath),
    mimeType,
    bytes: new Uint8Array(readFileSync(filePath)),
  });
}
