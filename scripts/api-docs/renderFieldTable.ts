import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const listVariants = (schema: JsonSchema): JsonSchema[] =>
  (schema.anyOf ?? schema.oneOf)?.flatMap(listVariants) ?? [schema];

function describeRange(min?: number, max?: number, unit = '') {
  if (max === undefined || max === Number.MAX_SAFE_INTEGER) return '';
  if (min === max) return ` (${max}${unit})`;
  return min === undefined ? ` (up to ${max}${unit})` : ` (${min}–${max}${unit})`;
}

function describeVariant(schema: JsonSchema): string {
  const literals = schema.const === undefined ? schema.enum : [schema.const];
  if (literals) return literals.map((literal) => `\`${literal}\``).join(', ');
  if (schema.type === 'array') {
    return `array${describeRange(schema.minItems, schema.maxItems)} of ${describeType(schema.items as JsonSchema)}`;
  }
  if (schema.type === 'string') {
    return (
      (schema.format ?? 'string') + describeRange(schema.minLength, schema.maxLength, ' characters')
    );
  }
  return [schema.type ?? 'any'].flat().join(' or ') + describeRange(schema.minimum, schema.maximum);
}

const describeType = (schema: JsonSchema) =>
  [...new Set(listVariants(schema).map(describeVariant))].join(' or ');

function listFieldRows(schema: JsonSchema, parentPath = ''): string[] {
  return listVariants(schema).flatMap(({ items, properties = {}, required = [] }) => {
    if (items) return listFieldRows(items as JsonSchema, `${parentPath}[]`);
    return Object.entries(properties as Record<string, JsonSchema>).flatMap(([name, field]) => {
      const fieldPath = parentPath ? `${parentPath}.${name}` : name;
      const optionalMark = required.includes(name) ? '' : '?';
      const row = `| \`${fieldPath}${optionalMark}\` | ${describeType(field)} | ${field.description ?? ''} |`;
      return [row, ...listFieldRows(field, fieldPath)];
    });
  });
}

/** Renders one Markdown row per nested field, or an empty string if `schema` has no fields. */
export function renderFieldTable(heading: string, schema: z.ZodType, io: 'input' | 'output') {
  const rows = listFieldRows(z.toJSONSchema(schema, { io, unrepresentable: 'any' }));
  if (rows.length === 0) return '';
  return [`| ${heading} | Type | Notes |`, '| --- | --- | --- |', ...rows].join('\n');
}
