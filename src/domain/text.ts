const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const COMBINING_MARKS = /[\u0300-\u036f]|[\u064b-\u065f]/g;
const LETTER_VARIANTS: Record<string, string> = { ı: 'i', ی: 'ي', ى: 'ي', ک: 'ك', ة: 'ه' };

/** Converts Arabic and Persian digits to ASCII and drops the direction marks of pasted text. */
export function normalizeDigits(text: string): string {
  // Both digit ranges start at a multiple of 16.
  return text
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(INVISIBLE_CHARACTERS, '');
}

/** Folds case, accents and the Turkish dotted and dotless i, for comparing names. */
export function foldText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/[ıیىکة]/g, (letter) => LETTER_VARIANTS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

const MARKUP_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Escapes text for HTML, SVG and XML content and attributes. */
export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"']/g, (character) => MARKUP_ENTITIES[character] ?? character);
}
