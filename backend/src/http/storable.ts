import { HttpError } from './HttpError';

const MAX_DEPTH = 16;

/** JSON can carry NUL and half a surrogate pair; PostgreSQL and model providers refuse both. */
export function storable(value: unknown, depth = 0): unknown {
  if (typeof value === 'string')
    return value.replaceAll('\0', '').replace(/\p{Surrogate}/gu, '\uFFFD');
  if (typeof value !== 'object' || value === null) return value;
  if (depth > MAX_DEPTH)
    throw new HttpError(400, 'invalid_request', 'The body is nested too deeply.');
  if (Array.isArray(value)) return value.map((each) => storable(each, depth + 1));
  return Object.fromEntries(
    Object.entries(value).map(([name, each]) => [name, storable(each, depth + 1)]),
  );
}
