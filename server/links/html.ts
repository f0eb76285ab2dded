import escapeHtml from 'escape-html';

export type Html = Readonly<{ markup: string }>;

type HtmlValue = string | Html | false | null | undefined;

function formatValue(value: HtmlValue): string {
  if (!value) return '';
  return typeof value === 'string' ? escapeHtml(value) : value.markup;
}

/** Template tag that escapes every string, inserts nested templates unchanged, and skips absent values. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(formatValue)) };
}
