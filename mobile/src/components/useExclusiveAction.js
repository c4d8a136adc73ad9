import { useRef } from 'react';

/** Ignores calls while `action` runs. A disabled button alone misses a tap before the next render. */
export function useExclusiveAction(action) {
  const isRunningRef = useRef(false);
  return async function runAction(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await action(...parameters);
    } finally {
      isRunningRef.current = false;
    }
  };
}
