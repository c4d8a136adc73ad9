import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

// Only unexpected errors are printed.
const ERROR_LINE_PATTERN = /^\{"level":[56]0(?!.*"type":"AppError")/;
const FATAL_LINE_PATTERN = /^\{"level":60/;
const STARTED_LINE_PATTERN = /"msg":"started"\}$/;

function getEntryPath(name) {
  const entryName = name.startsWith('api') ? 'server' : 'worker';
  return fileURLToPath(import.meta.resolve(`@chalkline/backend/${entryName}`));
}

/** `cpuList`, such as "0-1", confines the process and its children to those cores, on Linux. */
function buildCommand(name, cpuList) {
  const command = [process.execPath, getEntryPath(name)];
  return cpuList ? ['taskset', '--cpu-list', cpuList, ...command] : command;
}

/** Runs named API and worker processes, and collects their logs. */
export function createProcessGroup({ printsErrors }) {
  const runningProcesses = new Map();
  const ports = new Map();
  const logLines = [];
  const printedLinePattern = printsErrors ? ERROR_LINE_PATTERN : FATAL_LINE_PATTERN;

  function waitUntilStarted(name, child, exited) {
    return new Promise((resolve, reject) => {
      createInterface({ input: child.stdout }).on('line', (line) => {
        logLines.push(line);
        if (printedLinePattern.test(line)) console.error(`${name}: ${line}`);
        if (STARTED_LINE_PATTERN.test(line)) resolve(JSON.parse(line));
      });
      exited.then(([exitCode]) => reject(new Error(`${name} exited with ${exitCode}`)));
    });
  }

  /** Returns the address of an API process. */
  async function startProcess(name, environment) {
    const [executable, ...args] = buildCommand(name, environment.CPU_LIST);
    const child = spawn(executable, args, {
      env: { ...process.env, ...environment, PORT: ports.get(name) ?? environment.PORT },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(child, 'exit');
    runningProcesses.set(name, { child, exited });
    const { url } = await waitUntilStarted(name, child, exited);
    if (url) ports.set(name, new URL(url).port);
    return url;
  }

  async function stopProcess(name, signal) {
    const { child, exited } = runningProcesses.get(name);
    child.kill(signal);
    const [exitCode] = await exited;
    return exitCode;
  }

  return {
    startProcess,
    stopProcess,
    killAllProcesses: () =>
      Promise.all([...runningProcesses.keys()].map((name) => stopProcess(name, 'SIGKILL'))),
    readLog: () => logLines.join('\n'),
  };
}
