// The library gives a workbook's stored values. A limit is what the sheet shows, so these rewrite its XML first.

const RUN = /<r><rPr>((?:<[^<>]*\/>)*)<\/rPr><t(?: [^<>]*)?>([^<]*)<\/t><\/r>/g;
const STRUCK = /<strike(?: val="(?:1|true)")? ?\/>/;

/** Without the words that are struck out. A raised 0 is a degree sign, and no other raised digit joins a figure. */
export const withRunsAsShown = (xml: string) =>
  xml.replace(RUN, (run, look: string, text: string) => {
    if (STRUCK.test(look)) return '<r><t xml:space="preserve"> </t></r>';
    if (!look.includes('"superscript"')) return run;
    return `<r><t xml:space="preserve">${text.replace(/^( ?)0/, '$1°').replace(/^\d/, '^$&')}</t></r>`;
  });

/** The attributes of each element of this name, without their prefixes. */
export const elementsIn = (xml: string, name: string): Partial<Record<string, string>>[] =>
  Array.from(xml.matchAll(new RegExp(`<(?:\\w+:)?${name}\\s[^<]*`, 'g')), ([tag]) =>
    Object.fromEntries(Array.from(tag.matchAll(/[\s:](\w+)="([^"]*)"/g), ([, key, value]) => [key, value])),
  );

const LONGEST_FORMAT = 255;
const FORMAT_PART =
  /"([^"]*)"|\\(&#?\w+;|.)|\[[^\]]*\]|[_*].|(general|[#0?][#0?.,]*(?:e[+-]0+)?)|(;)|(&#?\w+;|[^&])/gi;

/** What a number format writes before and after a figure that is positive, and one that is negative. */
function wordsOfFormat(code: string): string[][] {
  const sections = [['']];
  for (const [, quoted, escaped, figure, end, plain] of code.matchAll(FORMAT_PART)) {
    const words = sections.at(-1)!;
    if (end) sections.push(['']);
    else if (figure) words.push('');
    else words[words.length - 1] += quoted ?? escaped ?? plain ?? '';
  }
  return sections;
}

/** The words of each cell style's own number format. */
export function formatsIn(stylesXml: string): (string[][] | undefined)[] {
  const formats = new Map(
    elementsIn(stylesXml, 'numFmt').map(({ numFmtId, formatCode = '' }) => [
      numFmtId,
      wordsOfFormat(formatCode.replaceAll('&quot;', '"').slice(0, LONGEST_FORMAT)),
    ]),
  );
  const cellStyles = stylesXml.split(/[<:]cellXfs\b/)[1] ?? '';
  return elementsIn(cellStyles, 'xf').map(({ numFmtId }) => formats.get(numFmtId));
}

/** 18 in the format "-"0"°C" is -18°C. Nothing where the format adds no words, or is a date's. */
function formatted(value: string, [positive, negative]: string[][] = []): string | undefined {
  // The value keeps its own sign, which a format may write as brackets or only as a colour.
  const words =
    value.startsWith('-') && negative ? negative.map((part) => part.replace(/[-−–()]/g, '')) : positive;
  if (words?.length !== 2 || !words.join('').trim()) return undefined;
  return words.join(value);
}

const NUMBER_CELL =
  /<c (r="\w+")(?: s="(\d+)")?(?: t="n")?>(?:<f(?: [^<>]*)?(?:\/>|>([^<]*)<\/f>))?<v>([^<]+)<\/v><\/c>/g;
/** A spreadsheet program works out a typed "-18 - -22" as 4. */
const RANGE_AS_A_SUM = /^[+-]? ?[\d.]+ ?- ?[+-]? ?[\d.]+$/;

/** Numbers with the words of their formats, and a range that was taken for a sum as it was typed. */
export const withNumbersAsShown = (sheetXml: string, formats: ReturnType<typeof formatsIn>) =>
  sheetXml.replace(NUMBER_CELL, (cell, address, style, formula = '', value) => {
    const text = RANGE_AS_A_SUM.test(formula) ? formula : formatted(value, formats[Number(style ?? 0)]);
    return text ? `<c ${address} t="str"><v>${text}</v></c>` : cell;
  });
