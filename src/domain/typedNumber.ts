const NUMBER = /^([+\-−–]?)\s*(\d+(?:[.,]\d*)?|[.,]\d+)$/;

/** The one parser for numbers that people type: a point or a comma, any keyboard's minus, nothing else. */
export function parseTypedNumber(text: string): number | null {
  // NFKC turns the full-width digits of East Asian keyboards into plain ones.
  const [, sign, digits] =
    NUMBER.exec(text.replace(/[！-～]/g, (wide) => wide.normalize('NFKC')).trim()) ?? [];
  if (digits === undefined) return null;
  const size = Number(digits.replace(',', '.'));
  if (!Number.isFinite(size)) return null;
  return sign && sign !== '+' && size > 0 ? -size : size;
}
