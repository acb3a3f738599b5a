// Printing runs no script, so page breaks come from these upper bounds of Inter's and Vazirmatn's
// character widths, in em.
const CHARACTER_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[ \u00a0ijlıIİ.,:;·'’|]/, 0.3],
  [/[frt()/²اأإآدذرزژو-]/, 0.46],
  [/[mwмфыжшщюسشصض]/, 0.92],
  [/[a-zçğöşüäéèàáíóúñß]/, 0.61],
  [/[0-9а-яё\u0600-\u06ff]/, 0.65],
  [/[MWЖМФШЩЫЮ]/, 1.05],
  [/[A-ZÀ-ÞĞŞА-ЯЁ]/, 0.78],
];
const OTHER_CHARACTER_WIDTH = 1.1;
const BOLD_WIDTH_FACTOR = 1.04;

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
  isBold: boolean;
}

const widthsByCharacter = new Map<string, number>();

function getCharacterWidth(character: string): number {
  const width =
    widthsByCharacter.get(character) ??
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
    OTHER_CHARACTER_WIDTH;
  widthsByCharacter.set(character, width);
  return width;
}

function estimateTextWidth(text: string, { fontSize, isBold }: TextStyle): number {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character);
  return width * fontSize * (isBold ? BOLD_WIDTH_FACTOR : 1);
}

function splitLongWord(word: string, style: TextStyle, maxWidth: number): string[] {
  if (estimateTextWidth(word, style) <= maxWidth) return [word];
  return joinGreedily([...word], '', style, maxWidth);
}

function joinGreedily(parts: string[], separator: string, style: TextStyle, maxWidth: number) {
  const lines: string[] = [];
  let lineWidth = Infinity;
  for (const part of parts) {
    lineWidth += estimateTextWidth(separator + part, style);
    if (lineWidth <= maxWidth) {
      lines.push(`${lines.pop()}${separator}${part}`);
    } else {
      lines.push(part);
      lineWidth = estimateTextWidth(part, style);
    }
  }
  return lines;
}

/** Breaks `text` into lines that are at most `maxWidth` wide. */
export function wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
  const words = text.trim().split(/[ \t\r\n]+/);
  const parts = words.flatMap((word) => splitLongWord(word, style, maxWidth));
  return joinGreedily(parts, ' ', style, maxWidth);
}
