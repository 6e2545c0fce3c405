/** Works out the result for each key once. */
export function remembering<Key, Result>(resultOf: (key: Key) => Result): (key: Key) => Result {
  const known = new Map<Key, Result>();
  return (key) => {
    const old = known.get(key);
    if (old !== undefined || known.has(key)) return old as Result;
    const result = resultOf(key);
    known.set(key, result);
    return result;
  };
}
