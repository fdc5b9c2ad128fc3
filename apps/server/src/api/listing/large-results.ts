const LARGE_FROM = 3000;

/** Keeps the latest results that took thousands of goods to work out, for as long as what they rest on is current. */
export class LargeResults<Result> {
  private readonly byBasis = new WeakMap<object, Map<string, Result>>();

  constructor(
    private readonly most: number,
    private readonly sizeOf: (result: Result) => number,
  ) {}

  /** `basis` is an object that gets replaced whenever the answer may differ. */
  async get(basis: object, question: unknown, workOut: () => Promise<Result>): Promise<Result> {
    const kept = this.byBasis.get(basis) ?? new Map<string, Result>();
    this.byBasis.set(basis, kept);
    const key = JSON.stringify(question);
    const result = kept.get(key) ?? (await workOut());
    // A map keeps its keys in the order set, so the one unused for longest comes first.
    kept.delete(key);
    if (this.sizeOf(result) >= LARGE_FROM) kept.set(key, result);
    if (kept.size > this.most) kept.delete(kept.keys().next().value ?? key);
    return result;
  }
}
