const MOST_KEPT = 4000;

/** Gives a function that makes each key's value only once. When it has kept too many, it starts again. */
export function remembering<Value>(): (key: string, make: () => Value) => Value {
  const kept = new Map<string, Value>();
  return (key, make) => {
    let value = kept.get(key);
    if (value === undefined) {
      if (kept.size >= MOST_KEPT) kept.clear();
      kept.set(key, (value = make()));
    }
    return value;
  };
}
