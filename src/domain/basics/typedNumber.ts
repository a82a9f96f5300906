const NUMBER = /^([+\-−–]?)\s*(\d+(?:[.,]\d*)?|[.,]\d+)$/;
const DIGIT = /\p{Nd}/u;

// Unicode keeps each script's digits in a run from 0 to 9, and some runs follow one another.
function digitValue(digit: string): string {
  const code = digit.codePointAt(0)!;
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first--;
  return String((code - first) % 10);
}

/** The text with any script's digits, decimal mark and full-width signs as ASCII, and no direction marks. */
export const withAsciiDigits = (text: string) =>
  text
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[٫،]/g, ',')
    .replace(/(?![0-9])\p{Nd}/gu, digitValue);

/** The one parser for numbers that people type: any digits, a point or a comma, any minus, nothing else. */
export function parseTypedNumber(text: string): number | null {
  const [, sign, digits] = NUMBER.exec(withAsciiDigits(text).trim()) ?? [];
  if (digits === undefined) return null;
  const size = Number(digits.replace(',', '.'));
  if (!Number.isFinite(size)) return null;
  return sign && sign !== '+' && size > 0 ? -size : size;
}
