/** Caches `compute` per argument identity. Records are immutable, so a result never goes stale. */
export function memoizeByReference<Argument extends object, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, { result: Result }>();
  return argument => {
    let entry = cache.get(argument);
    if (!entry) {
      entry = { result: compute(argument) };
      cache.set(argument, entry);
    }
    return entry.result;
  };
}
