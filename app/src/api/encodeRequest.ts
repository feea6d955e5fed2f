import type { Endpoint } from '@mesura/core/contract/endpoint';

interface EncodedRequest {
  path: string;
  headers?: Record<string, string>;
  body?: string | FormData;
}

export function encodeRequest(
  endpoint: Endpoint,
  input: object,
  files: Blob[] = [],
): EncodedRequest {
  const { method, path } = endpoint;
  if (method === 'POST' && !endpoint.file) {
    return { path, headers: { 'content-type': 'application/json' }, body: JSON.stringify(input) };
  }

  const fields = Object.entries(input)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]): [string, string] => [
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]);
  if (!endpoint.file) {
    return { path: fields.length > 0 ? `${path}?${new URLSearchParams(fields)}` : path };
  }

  const body = new FormData();
  for (const [name, value] of fields) body.append(name, value);
  for (const file of files) body.append(endpoint.file.field, file, `${endpoint.file.field}.jpg`);
  return { path, body };
}
