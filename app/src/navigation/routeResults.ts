import { useId } from 'react';
import type { ResultRequest, RouteParams, RouteResults } from './params';
import { useVisit } from './useNavigator';

/** By request id. Route params must be serialisable, so they cannot hold the callback itself. */
const pendingRequests = new Map<string, (result: unknown) => void>();

/** Returns a function that opens the page and resolves to its result, or to undefined on Back. */
export function useRequestResult<Name extends keyof RouteResults>(name: Name) {
  const visit = useVisit();
  const requestId = useId();

  return async function requestResult(params?: Omit<RouteParams[Name], keyof ResultRequest>) {
    const result = await new Promise((resolve) => {
      pendingRequests.set(requestId, resolve);
      void visit(name, { ...params, requestId }).then(resolve);
    });
    pendingRequests.delete(requestId);
    return result as RouteResults[Name] | undefined;
  };
}

/** Resolves the request that opened `route`. The page then closes itself. */
export function returnResult<Name extends keyof RouteResults>(
  route: { name: Name; params: ResultRequest },
  result: RouteResults[Name],
) {
  pendingRequests.get(route.params.requestId)?.(result);
}
