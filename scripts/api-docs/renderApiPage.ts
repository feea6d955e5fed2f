import path from 'node:path';
import { TIME_ZONE_HEADER, TRACE_ID_HEADER, type Endpoint } from '@mesura/core/contract/endpoint';
import { problem } from '@mesura/core/contract/problem';
import { SUPPORT_EVENTS_PATH } from '@mesura/core/contract/support';
import { listEndpoints } from './listEndpoints';
import { renderFieldTable } from './renderFieldTable';

export const API_PAGE_PATH = path.join(__dirname, '../../docs/api.md');

const AUTH_NOTES = {
  required: 'Needs a token.',
  optional: 'A token is optional.',
  none: 'Needs no token.',
};

const INTRODUCTION = `# API

Generated from \`core/src/contract\` by \`npm run docs:api\`. A field marked \`?\` is optional.

| Header | Use |
| --- | --- |
| \`authorization\` | \`Bearer <token>\`, with a token from any \`/auth\` route |
| \`accept-language\` | \`en\` (default) or \`es\`, for mail and AI replies |
| \`${TIME_ZONE_HEADER}\` | The IANA zone whose midnight resets the allowance. Defaults to UTC. |
| \`${TRACE_ID_HEADER}\` | On every response. Identifies the request in the logs. |

\`GET ${SUPPORT_EVENTS_PATH}\` and the team inbox are described in [Support](support.md).

## Errors

| Status | Meaning |
| --- | --- |
| 400, 413, 415, 422 | The input was rejected; \`message\` names the cause. |
| 401 | The token is missing or revoked. |
| 403 | The route needs Pro. |
| 429 | A limit was reached; \`reason\` says which. |
| 502, 504 | The model gave no usable answer, or timed out. No allowance is used. |
| 503 | A dependency is unavailable or the feature is not configured. |

${renderFieldTable('Error body', problem, 'output')}`;

function renderEndpoint({ method, path: routePath, summary, auth, file, input, reply }: Endpoint) {
  return [
    `## ${method} ${routePath}`,
    `${summary} ${AUTH_NOTES[auth]}`,
    file &&
      `The body is multipart, with the file in \`${file.field}\` (up to ${file.maxBytes / 1024 ** 2} MB). An object field is sent as JSON text.`,
    renderFieldTable(method === 'POST' ? 'Request body' : 'Query', input, 'input'),
    renderFieldTable('Response', reply, 'output'),
  ].filter(Boolean);
}

export const renderApiPage = () =>
  `${[INTRODUCTION, ...listEndpoints().flatMap(renderEndpoint)].join('\n\n')}\n`;
