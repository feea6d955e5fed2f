import type { QueuedReply, ReplyRule } from './index';

/** An assumption: real reasoning varies with the model, its effort and the request. */
const REASONING_TOKENS = 4000;
/** The output limit of GPT-4o, which is low among current hosted vision models. */
const MAX_OUTPUT_TOKENS = 16_384;
const ANTHROPIC_MAX_UNIONS = 16;
const ANTHROPIC_REJECTED_KEYWORDS = [
  'minimum',
  'maximum',
  'exclusiveMinimum',
  'exclusiveMaximum',
  'multipleOf',
  'minLength',
  'maxLength',
  'maxItems',
];

interface SchemaNode {
  type?: string | string[];
  properties?: Record<string, SchemaNode>;
  required?: string[];
  additionalProperties?: unknown;
  items?: SchemaNode;
  minItems?: number;
  anyOf?: SchemaNode[];
  $defs?: Record<string, SchemaNode>;
}

interface RequestBody {
  max_tokens?: number;
  max_completion_tokens?: number;
  temperature?: number;
  response_format?: { json_schema?: { schema: SchemaNode } };
}

/** `nodes` holds the request's JSON Schema, root first. Returns undefined for a valid request. */
type Validator = (body: RequestBody, nodes: SchemaNode[]) => QueuedReply | undefined;

function listSchemaNodes(node: SchemaNode | undefined): SchemaNode[] {
  if (!node) return [];
  const { properties = {}, $defs = {}, anyOf = [], items } = node;
  const children = [...Object.values(properties), ...Object.values($defs), ...anyOf, items];
  return [node, ...children.flatMap(listSchemaNodes)];
}

const findKeyword = (nodes: SchemaNode[], keywords: string[]) =>
  keywords.find((keyword) => nodes.some((node) => keyword in node));

const buildRejection = (body: unknown) => ({ status: 400, rawBody: JSON.stringify(body) });

const isStrictNode = ({ type, properties = {}, required = [], additionalProperties }: SchemaNode) =>
  type !== 'object' ||
  (additionalProperties === false &&
    Object.keys(properties).every((key) => required.includes(key)));

const validateForOpenAi: Validator = (body, nodes) => {
  const param = ['max_tokens', 'temperature'].find((name) => name in body);
  if (param) {
    const message = `Unsupported parameter: '${param}'`;
    return buildRejection({ error: { message, code: 'unsupported_parameter', param } });
  }
  const hasObjectRoot = nodes.length === 0 || nodes[0]?.type === 'object';
  if (!hasObjectRoot || !nodes.every(isStrictNode) || findKeyword(nodes, ['oneOf', 'allOf'])) {
    return buildRejection({
      error: { message: 'Invalid schema', code: null, param: 'response_format' },
    });
  }
  return undefined;
};

const validateForGemini: Validator = (body, nodes) => {
  const rejectRequest = (message: string) =>
    buildRejection([{ error: { code: 400, message, status: 'INVALID_ARGUMENT' } }]);
  if (body.max_tokens && body.max_completion_tokens) {
    return rejectRequest('max_tokens and max_completion_tokens cannot both be set');
  }
  const keyword = findKeyword(nodes, ['$schema', 'const']);
  return keyword ? rejectRequest(`Unknown name "${keyword}" in the schema`) : undefined;
};

const validateForAnthropic: Validator = (_body, nodes) => {
  const rejectSchema = (reason: string) =>
    buildRejection({ error: { type: 'invalid_request_error', message: `schema: ${reason}` } });
  const keyword = findKeyword(nodes, ANTHROPIC_REJECTED_KEYWORDS);
  if (keyword) return rejectSchema(`'${keyword}' is not supported`);
  if (nodes.some(({ minItems = 0 }) => minItems > 1)) return rejectSchema('minItems is over 1');
  const unions = nodes.filter(({ anyOf, type }) => anyOf || Array.isArray(type));
  return unions.length > ANTHROPIC_MAX_UNIONS ? rejectSchema('too many unions') : undefined;
};

/** Models a reasoning model: its reasoning counts against the output cap. */
const createProviderRule =
  (validateRequest: Validator): ReplyRule =>
  (json) => {
    const body = json as RequestBody;
    const nodes = listSchemaNodes(body.response_format?.json_schema?.schema);
    const rejection = validateRequest(body, nodes);
    if (rejection) return rejection;

    const tokenCap = body.max_completion_tokens ?? body.max_tokens ?? MAX_OUTPUT_TOKENS;
    if (tokenCap > MAX_OUTPUT_TOKENS) {
      return buildRejection({ error: { message: `max_tokens is too large: ${tokenCap}` } });
    }
    return tokenCap > REASONING_TOKENS ? {} : { text: '', cutOff: true };
  };

/** What each provider's compatible endpoint rejects. docs/deploying.md lists the sources. */
export const providerRules = {
  OpenAI: createProviderRule(validateForOpenAi),
  Gemini: createProviderRule(validateForGemini),
  Anthropic: createProviderRule(validateForAnthropic),
};
