import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryOptions,
  UseInfiniteQueryResult,
  UseMutationOptions,
  UseMutationResult,
  UseQueryOptions,
} from '@tanstack/react-query';

/** Starts the key of every query about the signed-in person. Sign-out empties them all. */
export const MINE = 'mine';

export type CachePartition = 'card' | 'account' | 'chat' | 'catalogue';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Persists the query for offline use. Health notes and doctor room messages must never be persisted. */
      partition?: CachePartition;
      /** Returns the data without the fields that must not be persisted. */
      redactData?(data: unknown): unknown;
    };
    mutationMeta: {
      /** Queries to fetch again afterwards. */
      refreshes?: QueryKey[];
      /** The screen shows the error itself, so no toast is needed. */
      inlineError?: boolean;
    };
  }
}

// What an api module describes.
export type Query<Data> = UseQueryOptions<Data>;
export type PagedQuery<Page> = UseInfiniteQueryOptions<Page, Error, InfiniteData<Page>, QueryKey, string | undefined>;
export type Mutation<Input = void, Result = unknown> = UseMutationOptions<Result, Error, Input>;

// What a hook hands to a screen.
export type Paged<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;
export type Action<Input = void, Result = unknown> = UseMutationResult<Result, Error, Input>;
