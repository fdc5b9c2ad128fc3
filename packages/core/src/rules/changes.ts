/** Compares JSON values. The order of an object's keys doesn't count, since the database doesn't keep it. */
function isSame(a: unknown, b: unknown): boolean {
  if (typeof a !== 'object' || typeof b !== 'object' || a === null || b === null) return a === b;
  const others = new Map(Object.entries(b));
  const entries = Object.entries(a);
  return entries.length === others.size && entries.every(([key, value]) => isSame(value, others.get(key)));
}

/** The fields that `after` gives and that differ from those of `before`. */
export function changedFields<Fields extends object>(before: object, after: Fields): Partial<Fields> {
  const old = new Map(Object.entries(before));
  const changed = Object.entries(after).filter(([key, value]) => value !== undefined && !isSame(value, old.get(key)));
  return Object.fromEntries(changed) as Partial<Fields>;
}
