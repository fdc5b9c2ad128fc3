import { useState } from 'react';

/** The last value that wasn't null, so that an overlay keeps its words while it slides away. */
export function useLast<Value>(value: Value | null): Value | null {
  const [last, setLast] = useState(value);
  if (value !== null && value !== last) setLast(value);
  return value ?? last;
}
