/** Markup that `html` inserts as it is. */
export class Html {
  constructor(readonly markup: string) {}
}

/** `null`, `undefined` and `false` insert nothing, which allows `${condition && html`…`}`. */
export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

const CHARACTER_REFERENCES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (value === null || value === undefined || value === false) return '';
  if (typeof value === 'object') return value.map(renderValue).join('');
  return String(value).replace(/[&<>"']/g, (character) => CHARACTER_REFERENCES[character]!);
}

/**
 * A template tag that escapes every interpolated string, for element content and quoted attributes.
 *
 *     html`<ul>${notes.map((note) => html`<li>${note}</li>`)}</ul>`.markup
 */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(strings.map((text, index) => text + renderValue(values[index])).join(''));
}

/** `css` is not escaped, so it must not contain user input. */
export function createStyleElement(css: string): Html {
  return new Html(`<style>${css}</style>`);
}
