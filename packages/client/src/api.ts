import type { Route, RouteInput, RouteOutput, Routes, shopRoutes } from '@lukoshko/core';

/** A Blob in a browser; React Native sends a file by its address instead. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

export interface CallInput {
  params?: Record<string, string | number>;
  query?: object;
  headers?: Record<string, string>;
  body?: unknown;
  file?: UploadFile;
}

/** Carries one call to the server. It rejects only with a Refusal. */
export type Send = (route: Route, input: CallInput) => Promise<unknown>;

type Input<R extends Route> = RouteInput<R> & (R extends { upload: object } ? { file: UploadFile } : unknown);

/** One typed function for each route of the contract. */
export type Api<Contract extends Routes> = {
  [Name in keyof Contract]: { query: Record<never, never> } extends Input<Contract[Name]>
    ? (input?: Input<Contract[Name]>) => Promise<RouteOutput<Contract[Name]>>
    : (input: Input<Contract[Name]>) => Promise<RouteOutput<Contract[Name]>>;
};

export type ShopApi = Api<typeof shopRoutes>;

export function bindRoutes<Contract extends Routes>(routes: Contract, send: Send): Api<Contract> {
  const calls = Object.entries(routes).map(([name, route]) => [name, (input: CallInput = {}) => send(route, input)]);
  return Object.fromEntries(calls) as Api<Contract>;
}
