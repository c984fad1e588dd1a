/** HTML that is safe to insert. Only `markup` creates it from untrusted values. */
export interface Markup {
  html: string;
}

type MarkupValue = Markup | Markup[] | string | number | false | undefined;

function serializeValue(value: MarkupValue): string {
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  if (typeof value === 'object') {
    return value.html;
  }
  return value === false || value === undefined
    ? ''
    : String(value).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes each interpolated string, and omits `false` and `undefined`. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    html: literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  };
}
