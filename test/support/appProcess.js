// A killed process runs no more code, but an unmounted app does: its clean-up would save the very
// recording that a test wants cut off. So after a kill, timers are cancelled and device calls never return.

let runningProcess = null;

const createPendingPromise = () => new Promise(() => {});
const isPlainObject = (value) => value?.constructor === Object;

export function installTimerTracking() {
  for (const functionName of ['setTimeout', 'setInterval']) {
    globalThis[functionName] = new Proxy(globalThis[functionName], {
      apply(createTimer, receiver, timerArguments) {
        const timer = createTimer(...timerArguments);
        runningProcess?.timers.push(timer);
        return timer;
      },
    });
  }
}

function bindMethod(appProcess, callMethod) {
  return (...methodArguments) => {
    if (appProcess.isKilled) return createPendingPromise();
    const result = callMethod(...methodArguments);
    if (!(result instanceof Promise)) return result;
    return result
      .then((value) => bindObject(appProcess, value))
      .finally(() => appProcess.isKilled && createPendingPromise());
  };
}

function bindObject(appProcess, object) {
  if (!isPlainObject(object)) return object;
  const boundObject = { ...object };
  for (const name of Object.keys(object).filter((key) => typeof object[key] === 'function')) {
    boundObject[name] = bindMethod(appProcess, (...values) => object[name](...values));
  }
  return boundObject;
}

/** Returns a copy of `device` that works until `killAppProcess()`. */
export function startAppProcess(device, nativeState) {
  runningProcess = { nativeState, timers: [], isKilled: false };
  return Object.fromEntries(
    Object.entries(device).map(([name, part]) => [name, bindObject(runningProcess, part)]),
  );
}

export function killAppProcess() {
  if (!runningProcess) return;
  const { nativeState, timers } = runningProcess;
  runningProcess.isKilled = true;
  runningProcess = null;
  timers.forEach((timer) => clearTimeout(timer));
  nativeState.wakeLockTags.clear();
  nativeState.events.emit('kill');
  nativeState.events.removeAllListeners();
}
