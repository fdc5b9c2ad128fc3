const LARGE_FROM = 3000;
const MAX_KEPT = 32;

/** Keeps the latest results that took thousands of goods to work out. Its owner replaces it when they may differ. */
export class LargeResults<Result> {
  private readonly kept = new Map<string, Result>();

  constructor(private readonly sizeOf: (result: Result) => number) {}

  async get(question: unknown, workOut: () => Promise<Result>): Promise<Result> {
    const { kept } = this;
    const key = JSON.stringify(question);
    const result = kept.get(key) ?? (await workOut());
    // A map keeps its keys in the order set, so the one unused for longest comes first.
    kept.delete(key);
    if (this.sizeOf(result) >= LARGE_FROM) kept.set(key, result);
    if (kept.size > MAX_KEPT) kept.delete(kept.keys().next().value ?? key);
    return result;
  }
}
