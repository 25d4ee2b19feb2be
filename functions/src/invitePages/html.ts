/** Markup that is safe to send. Only the `html` tag creates it from variable text. */
export type Html = { markup: string };

type Value = string | Html | Html[] | false;

function toMarkup(value: Value): string {
  if (value === false) return '';
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  if (typeof value !== 'string') return value.markup;
  return value.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string. */
export function html(strings: TemplateStringsArray, ...values: Value[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(toMarkup)) };
}
