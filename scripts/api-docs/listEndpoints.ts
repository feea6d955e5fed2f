import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Endpoint } from '@mesura/core/contract/endpoint';

const CONTRACT_DIRECTORY = path.join(__dirname, '../../core/src/contract');

const isEndpoint = (value: unknown): value is Endpoint =>
  typeof value === 'object' && value !== null && 'method' in value && 'path' in value;

/** Every endpoint that the contract exports, sorted by path. */
export function listEndpoints(): Endpoint[] {
  const fileNames = readdirSync(CONTRACT_DIRECTORY).filter((name) => !name.endsWith('.test.ts'));
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the file list is dynamic
  const modules = fileNames.map((name) => require(path.join(CONTRACT_DIRECTORY, name)) as object);
  return modules
    .flatMap((module) => Object.values(module).filter(isEndpoint))
    .sort((first, second) => first.path.localeCompare(second.path, 'en'));
}
