import { readdirSync, readFileSync } from 'node:fs';

// Linux only: these functions read /proc.

/** Returns null for a process that has exited, also if it has not been reaped yet. */
function readProcess(pid) {
  try {
    const stat = readFileSync(`/proc/${pid}/stat`, 'utf8');
    const [state, parentPid] = stat.slice(stat.lastIndexOf(')') + 2).split(' ');
    return state === 'Z' ? null : { pid: Number(pid), parentPid: Number(parentPid) };
  } catch {
    return null;
  }
}

export const isProcessRunning = (pid) => readProcess(pid) !== null;

export function listDescendantPids(rootPid) {
  const pids = readdirSync('/proc').filter((name) => /^\d+$/.test(name));
  const processes = pids.map(readProcess).filter(Boolean);
  const collectDescendants = (ancestorPid) =>
    processes
      .filter(({ parentPid }) => parentPid === ancestorPid)
      .flatMap(({ pid }) => [pid, ...collectDescendants(pid)]);
  return collectDescendants(rootPid);
}
