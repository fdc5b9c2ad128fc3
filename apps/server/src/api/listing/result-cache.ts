import { LRUCache } from 'lru-cache';

/** A list computed from fewer products than this is too cheap to be worth a cache entry. */
const MIN_EXAMINED_COUNT = 3000;

export const isExpensiveResult = ({ examined }: { examined: number }): boolean => examined >= MIN_EXAMINED_COUNT;

/** An LRU cache whose entries are valid for one version of the data that they were computed from. */
export class ResultCache<Result extends object> {
  private readonly cachesByVersion = new WeakMap<object, LRUCache<string, Result>>();

  constructor(
    private readonly limits: LRUCache.Options<string, Result, unknown>,
    private readonly shouldCache: (result: Result) => boolean = () => true,
  ) {}

  /** `version` is compared by identity. Its owner must replace it whenever a result may change. */
  async getOrCompute(version: object, request: unknown, compute: () => Promise<Result>): Promise<Result> {
    const cache = this.cachesByVersion.get(version) ?? new LRUCache(this.limits);
    this.cachesByVersion.set(version, cache);
    const key = JSON.stringify(request);
    const cachedResult = cache.get(key);
    if (cachedResult) return cachedResult;

    const result = await compute();
    if (this.shouldCache(result)) cache.set(key, result);
    return result;
  }
}
