import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs Node scripts that terminate together: on Ctrl-C, or when one of them exits. */
export function createProcessGroup(environment) {
  const children = new Set();
  let isStopping = false;

  async function stopAllProcesses(exitCode) {
    if (isStopping) return;
    isStopping = true;
    const exits = [...children].map((child) => once(child, 'exit'));
    children.forEach((child) => child.kill());
    await Promise.all(exits);
    process.exit(exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => stopAllProcesses(0));
  process.on('exit', () => children.forEach((child) => child.kill()));

  /** A process with `isTask` may end, or fail, without stopping the others. */
  function startProcess(name, args, { isTask = false } = {}) {
    // Detached, a child gets one signal from this process, and none from the terminal.
    const child = spawn(process.execPath, args, {
      cwd: import.meta.dirname,
      env: environment,
      stdio: ['ignore', 'inherit', 'inherit'],
      detached: process.platform !== 'win32',
    });
    children.add(child);
    child.on('exit', (code, signal) => {
      children.delete(child);
      if (isTask && code === 0) return;
      if (!isStopping) console.error(`The ${name} exited (${signal ?? `code ${code}`}).`);
      if (!isTask) stopAllProcesses(1);
    });
  }

  return { startProcess };
}
