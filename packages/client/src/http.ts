import { Refusal, refusalBody, type Reason, type Route } from '@lukoshko/core';
import axios, { type AxiosResponse } from 'axios';
import type { CallInput, UploadFile } from './api';

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 300_000;

function asForm(file: UploadFile): FormData {
  const form = new FormData();
  form.append('file', file as Blob);
  return form;
}

async function refusalFrom({ data }: AxiosResponse<unknown>): Promise<Refusal> {
  const isJsonFile = data instanceof Blob && data.type.includes('json');
  // React Native's Blob has no text() of its own.
  const body = refusalBody.safeParse(isJsonFile ? JSON.parse(await new Response(data).text()) : data).data;
  // Any other answer came from a proxy or a Wi-Fi sign-in page, and is no verdict of ours.
  return body ? new Refusal(body.reason as Reason, body) : new Refusal('offline');
}

/** One HTTP exchange, with no retry. */
export async function exchange(
  baseURL: string,
  route: Route,
  input: CallInput,
  accessToken?: string,
): Promise<unknown> {
  const response = await axios
    .request<unknown>({
      baseURL,
      method: route.method,
      url: route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(input.params?.[name] ?? '')),
      params: input.query,
      paramsSerializer: { indexes: null },
      data: input.file ? asForm(input.file) : input.body,
      headers: {
        ...input.headers,
        // Left to itself, axios labels an empty POST, and React Native's FormData, as URL-encoded.
        'Content-Type': input.file ? 'multipart/form-data' : input.body !== undefined && 'application/json',
        Authorization: accessToken && `Bearer ${accessToken}`,
      },
      responseType: route.download ? 'blob' : undefined,
      timeout: route.upload || route.download ? FILE_TIMEOUT_MS : TIMEOUT_MS,
      validateStatus: null,
    })
    .catch(() => {
      throw new Refusal('offline');
    });
  const isAnswer =
    response.status >= 200 && response.status < 300 && (!route.response || typeof response.data === 'object');
  if (!isAnswer) throw await refusalFrom(response);
  return response.status === 204 ? undefined : response.data;
}
