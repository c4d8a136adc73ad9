import { execFile } from 'node:child_process';

/** Runs an entry such as "admin" to its end, and returns `{ exitCode, stdout, stderr }`. */
export function runEntry(entryName, commandArguments, environment) {
  const nodeArguments = [`backend/src/${entryName}.js`, ...commandArguments];
  const options = { env: { ...process.env, ...environment } };
  return new Promise((resolve) => {
    execFile(process.execPath, nodeArguments, options, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
