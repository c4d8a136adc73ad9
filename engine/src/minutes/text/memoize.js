/** Caches a function's result for each first argument, an object, for as long as that object lives. */
export function memoizeByObject(compute) {
  const results = new WeakMap();
  return (key, ...otherArguments) => {
    if (!results.has(key)) results.set(key, compute(key, ...otherArguments));
    return results.get(key);
  };
}
