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

${renderFieldTable('Error body', problem, 'output')}

## Event streams

A route that lists an item event answers \`accept: text/event-stream\` with server-sent events, whose data is JSON. A failure before the first event is an ordinary error response.

| Event | Data |
| --- | --- |
| \`item\` | One validated item, as soon as its figures are complete. It is sent again if its alternatives follow. A fix sends none. |
| \`reply\` | The whole response, which replaces the items. It ends the stream. |
| \`error\` | The error body, and its \`status\`. It ends the stream, and the items sent remain valid. |

The first item uses the allowance, even if the stream then breaks. Two repeats of the same request with the same \`requestId\` are free, also after a sign-in or a sign-out.`;

function describeUpload({ field, maxBytes, maxCount }: NonNullable<Endpoint['file']>) {
  const repeatNote = maxCount
    ? ` The field may appear ${maxCount} times; more is a 400 with the code \`too_many_files\`.`
    : '';
  return `The body is multipart, with the file in \`${field}\` (up to ${maxBytes / 1024 ** 2} MB).${repeatNote} An object field is sent as JSON text.`;
}

function renderEndpoint(endpoint: Endpoint) {
  const { method, path: routePath, summary, auth, file, input, reply, streamItem } = endpoint;
  return [
    `## ${method} ${routePath}`,
    `${summary} ${AUTH_NOTES[auth]}`,
    file && describeUpload(file),
    renderFieldTable(method === 'POST' ? 'Request body' : 'Query', input, 'input'),
    renderFieldTable('Response', reply, 'output'),
    streamItem && renderFieldTable('Item event', streamItem, 'output'),
  ].filter(Boolean);
}

export const renderApiPage = () =>
  `${[INTRODUCTION, ...listEndpoints().flatMap(renderEndpoint)].join('\n\n')}\n`;
