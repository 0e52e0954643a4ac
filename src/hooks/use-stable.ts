import { dequal } from 'dequal';
import { useState } from 'react';

/** Keeps a value's identity for as long as its content stays equal. */
export function useStable<Value extends object>(value: Value): Value {
  const [stable, setStable] = useState(value);
  if (dequal(stable, value)) return stable;
  setStable(value);
  return value;
}
