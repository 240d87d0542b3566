/** HTML that is safe to insert as it is. */
export interface Markup {
  readonly source: string;
}

type Interpolation = string | number | Markup | readonly Markup[] | false | null;

function serializeValue(value: Interpolation): string {
  if (value === false || value === null) return '';
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'source' in value ? value.source : value.map(serializeValue).join('');
}

/** A template tag that escapes every interpolated string, so that no caller can forget to. */
export function markup(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  const parts = literals.map((literal, index) => literal + serializeValue(values[index] ?? null));
  return { source: parts.join('') };
}

/** A CSS string in which every character that could end it, or its style element, is escaped. */
export function quoteCssString(text: string): string {
  const escapedText = text.replace(
    /["\\<>\n\r\f]/g,
    (character) => `\\${character.charCodeAt(0).toString(16)} `,
  );
  return `"${escapedText}"`;
}
