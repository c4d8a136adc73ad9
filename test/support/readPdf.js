import { fork } from 'node:child_process';
import path from 'node:path';

const SCRIPT_PATH = path.join(__dirname, 'readPdfProcess.js');

/** Runs pdfPages.js in a child process, because PDF.js does not load under Jest. */
export function readPdfPages(bytes) {
  return new Promise((resolve, reject) => {
    const child = fork(SCRIPT_PATH, { stdio: ['pipe', 'ignore', 'inherit', 'ipc'] });
    child.on('message', resolve);
    child.on('close', (exitCode) => reject(new Error(`PDF reader exited with code ${exitCode}`)));
    child.stdin.end(Buffer.from(bytes));
  });
}

export async function readPdfText(bytes) {
  return (await readPdfPages(bytes)).map(({ text }) => text).join(' ');
}
