// Workbook libraries give a blank for an error or an uncalculated formula, and a blank here means "no limit".
// So an XML parser reads the parts, and this file decides what each cell shows.
import { strFromU8, unzipSync } from 'fflate';
import { SaxesParser } from 'saxes';

import type { Refusal } from '../fault';
import { builtInFormat, formatted, parseFormat, type NumberFormat } from './numberFormat';
import { cellText, MOST_COLUMNS, MOST_ROWS, type Row, type Spreadsheet } from './worksheet';

const MOST_UNZIPPED_BYTES = 8 * 1_048_576;
const MOST_CELLS = 1_000_000;
/** Shown for a cell whose value the file does not hold. */
const NO_VALUE = '#UNCALCULATED';
/** A spreadsheet program works out a typed "-18 - -22" as 4. */
const RANGE_AS_A_SUM = /^[+-]? ?[\d.]+ ?- ?[+-]? ?[\d.]+$/;

class TooBigError extends Error {}

type Attributes = Partial<Record<string, string>>;
/** By an element's name. Each is called at the element's end, with the text directly before that. */
type Handlers = Partial<Record<string, (attributes: Attributes, text: string, parent?: string) => unknown>>;

const withoutPrefix = (name: string) => name.slice(name.indexOf(':') + 1);

function walk(xml: Uint8Array | undefined, handlers: Handlers) {
  if (!xml) return;
  const parser = new SaxesParser();
  const open: string[] = [];
  let text = '';
  parser.on('text', (more) => (text += more));
  parser.on('cdata', (more) => (text += more));
  parser.on('opentag', ({ name }) => {
    open.push(withoutPrefix(name));
    text = '';
  });
  parser.on('closetag', ({ attributes }) => handlers[open.pop()!]?.(attributes, text, open.at(-1)));
  parser.write(strFromU8(xml)).close();
}

const isOn = (flag: string | undefined) => flag === '1' || flag === 'true';

/** Gathers text that comes in runs. Struck-out words are skipped, and a raised 0 is a degree sign. */
function richText() {
  let [shown, struck] = ['', ''];
  let look: 'struck' | 'raised' | undefined;
  const handlers: Handlers = {
    strike: ({ val = '1' }) => isOn(val) && (look = 'struck'),
    vertAlign: ({ val }) => val === 'superscript' && (look ??= 'raised'),
    t(_, text, parent) {
      if (parent === 'rPh') return;
      const plain = text.replace(/_x([\dA-F]{4})_/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
      if (look === 'struck') [shown, struck] = [`${shown} `, struck + plain];
      else shown += look ? plain.replace(/^( ?)0/, '$1°').replace(/^\d/, '^$&') : plain;
      look = undefined;
    },
  };
  function take() {
    const text = cellText(shown) || (struck && cellText(`#STRUCK ${struck}`));
    [shown, struck] = ['', ''];
    return text;
  }
  return { handlers, take };
}

const placeOf = (address: string) =>
  [...address.replace(/\d+$/, '')].reduce((place, letter) => place * 26 + letter.charCodeAt(0) - 64, 0) - 1;

interface Lookups {
  strings: string[];
  styles: { format: NumberFormat; struck?: boolean }[];
  /** Throws once the workbook has too many cells. */
  count(cells: number): void;
}

/** Nothing if there are too many. */
function rowsIn(xml: Uint8Array, { strings, styles, count }: Lookups): Row[] | undefined {
  const rows: Row[] = [];
  const inline = richText();
  const hiddenPlaces: boolean[] = [];
  let cells: string[] = [];
  let [number, place] = [0, -1];
  let value = '';
  let formula: string | undefined;

  function shown(type = 'n', format?: NumberFormat): string {
    if (type === 's' && value) return strings[Number(value)] ?? NO_VALUE;
    if (formula && RANGE_AS_A_SUM.test(formula)) return formula;
    if (!value) return type === 'e' || (formula !== undefined && type !== 'str') ? NO_VALUE : '';
    if (type === 'b') return isOn(value) ? 'TRUE' : 'FALSE';
    return cellText(type === 'n' ? formatted(Number(value), format) : value);
  }

  walk(xml, {
    ...inline.handlers,
    v: (_, text) => (value = text.trim()),
    f: (_, text, parent) => parent === 'c' && (formula = text),
    col({ min, max, hidden }) {
      if (!isOn(hidden)) return;
      for (let at = Math.max(Number(min), 1); at <= Math.min(Number(max), MOST_COLUMNS); at++)
        hiddenPlaces[at - 1] = true;
    },
    c({ r: address, t: type, s: styleIndex = '0' }) {
      place = address ? placeOf(address) : place + 1;
      const style = styles[Number(styleIndex)];
      const text = inline.take() || shown(type, style?.format);
      const mark = hiddenPlaces[place] ? '#HIDDEN ' : style?.struck ? '#STRUCK ' : '';
      if (text) cells[Math.min(place, MOST_COLUMNS)] = mark + text;
      [value, formula] = ['', undefined];
    },
    row({ r, hidden }, _, parent) {
      if (parent !== 'sheetData') return;
      number = r ? Number(r) : number + 1;
      if (cells.length > 0 && rows.length <= MOST_ROWS) {
        count(cells.length);
        rows.push({ number, cells: Array.from(cells, (cell = '') => cell), hidden: isOn(hidden) });
      }
      [cells, place] = [[], -1];
    },
    // A merged cell holds for every row that it stands beside: left blank, it would mean "no limit".
    mergeCell({ ref = '' }) {
      const [from = '', to = from] = ref.split(':');
      const [top, bottom] = [from, to].map((address) => Number(address.replace(/^\D+/, '')));
      const [left, right] = [placeOf(from), placeOf(to)];
      const beside = rows.filter((row) => row.number >= top! && row.number <= bottom!);
      count(beside.length + rows.length / MOST_COLUMNS);
      const text = beside[0]?.number === top && beside[0]?.cells[left];
      if (!text) return;
      for (const row of beside) {
        while (row.cells.length < left) row.cells.push('');
        row.cells.fill('', left, right + 1)[left] = text;
        if (right > left) (row.spans ??= []).push([left, right]);
      }
    },
  });
  return rows.length > MOST_ROWS ? undefined : rows;
}

function worksheetsIn(parts: Partial<Record<string, Uint8Array>>): Spreadsheet {
  const paths = new Map<string | undefined, string>();
  walk(parts['xl/_rels/workbook.xml.rels'], {
    Relationship({ Id, Type = '', Target = '' }) {
      const path = Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`;
      paths.set(Id, path).set(Type.split('/').at(-1), path);
    },
  });

  let cells = 0;
  const lookups: Lookups = {
    strings: [],
    styles: [],
    count(more) {
      if ((cells += more) > MOST_CELLS) throw new TooBigError();
    },
  };
  const shared = richText();
  walk(parts[paths.get('sharedStrings') ?? 'xl/sharedStrings.xml'], {
    ...shared.handlers,
    si: () => lookups.strings.push(shared.take()),
  });
  const custom = new Map<string | undefined, NumberFormat>();
  const struckFonts: boolean[] = [];
  let struck = false;
  walk(parts[paths.get('styles') ?? 'xl/styles.xml'], {
    strike: ({ val = '1' }) => (struck = isOn(val)),
    font() {
      struckFonts.push(struck);
      struck = false;
    },
    numFmt: ({ numFmtId, formatCode = '' }) => custom.set(numFmtId, parseFormat(formatCode)),
    xf: ({ numFmtId = '0', fontId }, _, parent) =>
      parent === 'cellXfs' &&
      lookups.styles.push({
        format: custom.get(numFmtId) ?? builtInFormat(numFmtId),
        struck: struckFonts[Number(fontId)],
      }),
  });

  const found: Spreadsheet = { worksheets: [], skipped: [] };
  walk(parts['xl/workbook.xml'], {
    sheet({ name = '', state = 'visible', ...others }) {
      if (state !== 'visible') return found.skipped.push({ name, why: 'hidden' });
      const path = paths.get(Object.entries(others).find(([key]) => withoutPrefix(key) === 'id')?.[1]) ?? '';
      const xml = parts[path];
      if (!xml) throw new TypeError('A worksheet is missing');
      // Each part is read once, however many tabs name it.
      delete parts[path];
      const rows = rowsIn(xml, lookups);
      if (rows) found.worksheets.push({ name, rows });
      else found.skipped.push({ name, why: 'tooManyRows' });
    },
  });
  return found;
}

/** The worksheets of an .xlsx file. */
export function readWorkbook(bytes: Uint8Array): Spreadsheet | Refusal {
  try {
    const names = new Set<string>();
    let size = 0;
    const parts = unzipSync(bytes, {
      filter(part) {
        names.add(part.name);
        if (!/^xl\/.*\.xml(?:\.rels)?$/.test(part.name)) return false;
        if ((size += part.size + part.originalSize) > MOST_UNZIPPED_BYTES) throw new TooBigError();
        return true;
      },
    });
    if (names.has('xl/workbook.xml')) return worksheetsIn(parts);
    if (names.has('content.xml')) return { code: 'openDocument' };
    return { code: [...names].some((name) => /\.iwa$|Index\.zip$/.test(name)) ? 'appleNumbers' : 'damaged' };
  } catch (error) {
    return { code: error instanceof TooBigError ? 'tooBigInside' : 'damaged' };
  }
}
