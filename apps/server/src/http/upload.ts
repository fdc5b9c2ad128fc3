import type { MultipartFile } from '@fastify/multipart';
import { Refusal, type Route } from '@lukoshko/core';
import type { FastifyRequest } from 'fastify';

type UploadRoute = Required<Pick<Route, 'upload'>>;

function noFile(): Refusal {
  return new Refusal('invalid_input', { message: 'Приложите файл' });
}

/** The file of a multipart route, as a stream. Past the route's limit the stream ends early, marked `truncated`. */
export async function uploadedFile(request: FastifyRequest, { upload }: UploadRoute): Promise<MultipartFile> {
  const file = await request
    .file({ limits: { fileSize: upload.maxBytes, files: 1, fields: 5 } })
    .catch(() => undefined);
  if (!file) throw noFile();
  return file;
}

export async function uploadedBytes(request: FastifyRequest, route: UploadRoute): Promise<Buffer> {
  const part = await uploadedFile(request, route);
  return part.toBuffer().catch(() => {
    throw part.file.truncated ? new Refusal('too_large') : noFile();
  });
}
