import type { z } from 'zod';
import type { Role } from '../rules/roles';

/** One HTTP route. It drives the server's access check and validation, the OpenAPI document and the client's types. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: readonly Role[];
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  /** The body is a file: the one part of a multipart form, or the bare bytes. */
  upload?: { as: 'multipart' | 'raw'; maxBytes: number };
  /** The JSON answer. With neither this nor `download`, the route answers 204. */
  response?: z.ZodType;
  /** The media type of an answer that isn't JSON. */
  download?: string;
  /** 1C sends its key as a Basic password or a cookie, and reads a refusal as lines of plain text. */
  dialect?: '1c';
}

export type Routes = Record<string, Route>;

type Shapes = Omit<Route, 'method' | 'path' | 'summary' | 'access'>;

export function route<const Access extends readonly Role[], Parts extends Shapes>(
  line: `${Route['method']} /${string}`,
  access: Access,
  summary: string,
  parts: Parts,
): Pick<Route, 'method' | 'path' | 'summary'> & { access: Access } & Parts {
  const [method, path] = line.split(' ') as [Route['method'], string];
  return { method, path, access, summary, ...parts };
}

type InputPart = 'params' | 'query' | 'headers' | 'body';

/** What a caller sends. */
export type RouteInput<R extends Route> = { [Part in InputPart & keyof R]: z.input<R[Part]> };
/** The same after validation, as a handler gets it. */
export type ParsedInput<R extends Route> = { [Part in InputPart & keyof R]: z.output<R[Part]> };
/** What a caller gets back. */
export type RouteOutput<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : R extends { download: string }
    ? Blob
    : void;
