import { isRefusal } from '@lukoshko/core';

/** The reason for which a call was refused, or 'ok'. */
export function outcome(call) {
  return call.then(
    () => 'ok',
    (error) => (isRefusal(error) ? error.reason : Promise.reject(error)),
  );
}

/** How many of these racing calls ended each way, such as `{ ok: 1, out_of_stock: 4 }`. */
export async function tally(calls) {
  const counts = {};
  for (const result of await Promise.all(calls.map(outcome))) counts[result] = (counts[result] ?? 0) + 1;
  return counts;
}
