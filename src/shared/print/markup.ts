import escapeHtml from 'escape-html';

/** HTML in which all interpolated text has been escaped. */
export interface Markup {
  readonly html: string;
}

type Interpolation = string | number | Markup | Markup[] | null;

function serializeValue(value: Interpolation): string {
  if (value === null) return '';
  if (Array.isArray(value)) return value.map((item) => item.html).join('');
  return typeof value === 'object' ? value.html : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated value except nested Markup. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return {
    html: strings.map((text, index) => text + serializeValue(values[index] ?? null)).join(''),
  };
}
