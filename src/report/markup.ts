import { escapeMarkup } from '../domain/text';

/** XML forbids these, even as entities. */
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

/** HTML, SVG or XML source in which all text is already escaped. */
export class Markup {
  constructor(readonly source: string) {}
}

type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[];

function renderValue(value: MarkupValue): string {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return escapeMarkup(String(value).replace(CONTROL_CHARACTERS, ' '));
}

/** A template tag that escapes every value but Markup, and leaves out false, null and undefined. */
export function markup(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return new Markup(strings.map((text, index) => text + renderValue(values[index])).join(''));
}
