// These functions run in the page, so each is self-contained.

/** Without this, React's development build records a stack trace and a timing for each element. */
export function disableReactTracing() {
  delete console.createTask;
  delete console.timeStamp;
  Object.defineProperty(Error, 'stackTraceLimit', { get: () => 0, set() {} });
}

/** In the mode "blocked", database reads wait. In the mode "failing", they throw. */
export function installReadInterceptor() {
  let mode = 'normal';
  let modeChange = Promise.withResolvers();

  globalThis.readInterceptor = {
    runningReadCount: 0,
    setMode(nextMode) {
      mode = nextMode;
      modeChange.resolve();
      modeChange = Promise.withResolvers();
    },
    async interceptRead(runRead) {
      while (mode === 'blocked') await modeChange.promise;
      if (mode === 'failing') throw new Error('Injected database read failure');
      this.runningReadCount += 1;
      try {
        return await runRead();
      } finally {
        this.runningReadCount -= 1;
      }
    },
  };
}

/** Empties the query cache, so that the mounted screens read their data again. */
export function resetQueryCache() {
  const element = document.querySelector('[dir=auto]');
  let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
  while (!fiber.memoizedProps?.store) fiber = fiber.return;
  fiber.memoizedProps.store.dispatch({ type: 'api/resetApiState' });
}

export function dismissMessages() {
  document.querySelectorAll('[data-testid^=message-] > button').forEach((button) => button.click());
}

/** Resolves after an interval in which no element was added or removed, and no read or animation ran. */
export async function waitUntilIdle(intervalMs) {
  const deadlineMs = Date.now() + 100 * intervalMs;
  let hasChanged;
  const observer = new MutationObserver(() => {
    hasChanged = true;
  });
  observer.observe(document.body, { childList: true, subtree: true });
  do {
    hasChanged =
      globalThis.readInterceptor.runningReadCount > 0 || document.getAnimations().length > 0;
    // At this priority, the task runs only after React's pending work.
    await scheduler.postTask(() => {}, { delay: intervalMs, priority: 'background' });
  } while (hasChanged && Date.now() < deadlineMs);
  observer.disconnect();
}

export function setBrowserLocale(locale) {
  if (navigator.languages[0] === locale) return;
  Object.defineProperty(navigator, 'languages', { value: [locale], configurable: true });
  dispatchEvent(new Event('languagechange'));
}

/** Scrolls the topmost list to its page at `pageIndex`. Returns false if it has no such page. */
export function scrollToPage(pageIndex) {
  const pageHeightRatio = 0.7;
  const root = [...document.querySelectorAll('body, [aria-modal]')].at(-1);
  const list = [...root.querySelectorAll('div:not([aria-hidden=true] *)')].findLast(
    (element) =>
      element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto',
  );
  if (!list) return false;
  const previousOffset = list.scrollTop;
  list.scrollTop = pageIndex * list.clientHeight * pageHeightRatio;
  return list.scrollTop > previousOffset;
}

export function toggleLargeText(hasLargeText) {
  document.documentElement.classList.toggle('large-text', hasLargeText);
}

/** Copies each text's `maxFontSizeMultiplier`, which only React's tree has, into a CSS variable. */
export function exposeTextScaleLimits() {
  for (const element of document.querySelectorAll('[dir=auto]')) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    element.style.setProperty('--max-text-scale', fiber?.memoizedProps.maxFontSizeMultiplier ?? 2);
  }
}
