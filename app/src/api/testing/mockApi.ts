interface MockRequest {
  route: string;
  token?: string;
  query: URLSearchParams;
  body?: Record<string, string>;
  signal?: AbortSignal;
}

/** Returns a `Response` or a JSON body for a 200. Throwing simulates a network error. */
type RouteHandler = (request: MockRequest) => unknown;

export const createErrorResponse = (status: number, code: string) =>
  new Response(JSON.stringify({ code, message: '', traceId: '' }), { status });

/** Replaces `fetch`. Routes are keyed like "POST /auth/email"; any other route is unreachable. */
export function mockApi(routes: Record<string, RouteHandler>) {
  const requests: MockRequest[] = [];
  globalThis.fetch = async (url, { method = 'GET', headers, body, signal }) => {
    const { pathname, searchParams: query } = new URL(url);
    const route = `${method} ${pathname}`;
    const token = headers.authorization?.replace('Bearer ', '');
    const request = { route, token, query, body: body && JSON.parse(body), signal };
    requests.push(request);
    if (!routes[route]) throw new TypeError(`No mock handler for ${route}`);
    const result = await routes[route](request);
    return result instanceof Response ? result : new Response(JSON.stringify(result));
  };
  return { routes, requests };
}
