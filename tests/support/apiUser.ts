import type { FastifyInstance } from 'fastify';

type FormFields = Record<string, string | Buffer | Buffer[]>;

let usersSoFar = 0;

/** Calls a backend as one phone would, from an address of its own so that no rate limit is shared. */
export function createApiUser(app: FastifyInstance, token?: string) {
  usersSoFar += 1;
  const remoteAddress = `10.0.${usersSoFar >> 8}.${usersSoFar & 255}`;
  const sendRequest = (method, url: string, payload?, headers = {}) =>
    app.inject({
      method,
      url,
      payload,
      remoteAddress,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });

  return {
    token,
    sendRequest,
    get: (url: string, headers = {}) => sendRequest('GET', url, undefined, headers),
    post: (url: string, body: unknown = {}, headers = {}) =>
      sendRequest('POST', url, body, headers),
    delete: (url: string) => sendRequest('DELETE', url),
    async upload(url: string, fields: FormFields, headers = {}) {
      const encoded = new Response(formOf(fields));
      const type = { 'content-type': encoded.headers.get('content-type') };
      return sendRequest('POST', url, Buffer.from(await encoded.arrayBuffer()), {
        ...type,
        ...headers,
      });
    },
  };
}

/** Buffers become files, and an array repeats its field. */
export function formOf(fields: FormFields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (typeof value === 'string') form.append(name, value);
    else
      for (const file of [value].flat())
        form.append(name, new Blob([file], { type: 'image/jpeg' }), `${name}.jpg`);
  }
  return form;
}
