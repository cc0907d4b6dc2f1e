/** Markup that is safe to embed. Construct it directly only from text that no user wrote. */
export class Html {
  constructor(readonly source: string) {}
}

type HtmlValue = Html | string | number | false | undefined | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value instanceof Html) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value but `Html`, and omits `false` and `undefined`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  );
}
