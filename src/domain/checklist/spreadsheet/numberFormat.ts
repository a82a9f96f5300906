// A workbook stores 18 where its cell shows "-18°C". A limit is what the cell shows, but never rounded.

/** The words before and after the figure, for a positive value and then for a negative one. */
export type NumberFormat = string[][] | 'date';

const LONGEST_FORMAT = 255;
const FORMAT_PART = /"([^"]*)"|\\(.)|\[[^\]]*\]|[_*].|(general|[#0?][#0?.,]*(?:e[+-]0+)?)|(;)|(.)/gi;
const BUILT_IN_DATE = /^(?:1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;
const BUILT_IN_PERCENT = /^(?:9|10)$/;
const DAY_MS = 86_400_000;
const DAY_ZERO = Date.UTC(1899, 11, 30);

export function parseFormat(code: string): NumberFormat {
  const sections = [['']];
  for (const [, quoted, escaped, figure, end, plain] of code.slice(0, LONGEST_FORMAT).matchAll(FORMAT_PART)) {
    const words = sections.at(-1)!;
    if (words.length === 1 && /[ymdhs]/i.test(plain ?? '')) return 'date';
    if (end) sections.push(['']);
    else if (figure) words.push('');
    else words[words.length - 1] += quoted ?? escaped ?? plain ?? '';
  }
  return sections;
}

export const builtInFormat = (id: string): NumberFormat =>
  BUILT_IN_DATE.test(id) ? 'date' : BUILT_IN_PERCENT.test(id) ? [['', '%']] : [];

export function formatted(value: number, format: NumberFormat = []): string {
  if (format === 'date') {
    const moment = new Date(DAY_ZERO + Math.round(value * DAY_MS)).toJSON() ?? '#DATE';
    return value < 1 ? moment.slice(11, 16) : moment.slice(0, 10);
  }
  const [positive, negative] = format;
  // The value keeps its own sign, which a format may write as brackets or only as a colour.
  const words = value < 0 && negative ? negative.map((part) => part.replace(/[-−–()]/g, '')) : positive;
  const figure = String(Number(value.toPrecision(15)));
  return words?.length === 2 ? words.join(figure) : figure;
}
