import escapeHtml from 'escape-html';

/** Markup that `html` inserts without escaping. Never construct it from user input. */
export class SafeHtml {
  constructor(readonly markup: string) {}
}

type HtmlValue = SafeHtml | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof SafeHtml) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return escapeHtml(String(value));
}

/** A template tag that escapes every interpolated value except `SafeHtml`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]) {
  return new SafeHtml(
    literals.map((literal, index) => literal + renderValue(values[index])).join(''),
  );
}
