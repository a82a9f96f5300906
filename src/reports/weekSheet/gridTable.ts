// Sets a grid on paper. Lengths are points.
import { decimalsFor } from '../../domain/basics/limits';
import { formatNumber, unitSign } from '../../domain/basics/temperature';
import { isolated } from '../../domain/basics/text';
import type { Day } from '../../domain/basics/time';
import { inOrderTaken } from '../../domain/day/progress';
import { clockMinute } from '../../domain/export/calendar';
import { escape, SIDEWAYS, type Block, type Table } from '../../domain/export/paper';
import { isOutside, type DaySpan } from '../../domain/export/week';
import { describeLimits } from '../../language/common';
import type { Display } from '../../language/display';
import { emsOf, linesOf } from '../print/measure';
import { columnTags, HEADING_GAP } from '../print/textTable';
import type { Cell, Grid, GridColumn, GridRow, PlacedReading } from './grids';
import type { Marks } from './marks';

const VALUE = { font: 7.5, line: 7.5 };
const LABEL = { font: 7, line: 7.5 };
/** Android's web view enlarges anything smaller. */
const SMALL = { font: 6, line: 6 };

/** A row's padding and rule, and the same for the box around a fail. */
const FRAME = 1.5;
const BOX = { across: 4.5, down: 2.25 };

/** Four checks a day fit across a page. With more, the week is cut into bands of whole days. */
const MOST_COLUMNS = 28;
/** What a value with its time and initials would like, and the least that it can do with. */
const ROOMY = 27;
const TIGHT = 20;
/** A cell with more lines of values goes on in a further row, as a row cannot cross pages. */
const MOST_LINES = 6;
/** The item and its limits together. */
const LEAD = { least: 128, most: 240, labelShare: 0.62 };

export const GRID_STYLE = `
.grid { margin-top: ${HEADING_GAP}pt; line-height: ${VALUE.line}pt }
.grid tbody { border: 0 }
.grid th, .grid td { padding: 0.375pt 0; border: 0.5pt solid #999; text-align: center; vertical-align: middle; white-space: normal }
.grid th { font-size: ${LABEL.font}pt; line-height: ${LABEL.line}pt; font-weight: normal; padding: 0.375pt 2pt }
.grid th:first-child:not(.at) { text-align: left }
.grid th.at { padding: 0.375pt 0 }
.grid thead tr:first-child th { font-weight: bold }
.grid .day { border-left: 1.5pt solid #000 }
.grid small { display: block; font-size: ${SMALL.font}pt; line-height: ${SMALL.line}pt }
.grid div { float: left }
.grid div.first { clear: left }
.grid b { display: inline-block; margin-bottom: 0.75pt; padding: 0 0.75pt; border: 1pt solid; white-space: nowrap }`;

/** "Wed 6 Jan" */
export const dayHeading = (day: Day, display: Display) =>
  `${display.weekday(day)} ${display.dayAndMonth(day)}`;

interface Setting {
  display: Display;
  marks: Marks;
  /** The number of each reading that has a line under the grids. */
  numbers: ReadonlyMap<string, string>;
  dates: DaySpan;
}

/** One thing in a cell, with its small print under it. */
interface Piece {
  text: string;
  small?: string;
  boxed?: boolean;
  struck?: boolean;
}

const heightIn = (text: string, width: number, { font, line }: typeof VALUE) =>
  linesOf(text, width / font) * line;
const labelHeight = (text: string, width: number) => heightIn(text, width - 5, LABEL);
const largest = <One>(all: One[], sizeOf: (one: One) => number, least = 0) =>
  all.reduce((most, one) => Math.max(most, sizeOf(one)), least);

/** The size at which a figure stays on one line. */
const fontFor = (ems: number, width: number) =>
  Math.max(SMALL.font, Math.min(VALUE.font, Math.floor((10 * width) / ems) / 10));

const namesIn = ({ readings, notInUse }: Cell) => [
  ...readings.map(({ reading }) => reading.userName),
  ...notInUse.flatMap(({ by }) => by ?? []),
];

/** Where a column had several users, each piece says whose it is. */
function piecesOf(cell: Cell | undefined, shared: boolean, setting: Setting): Piece[] {
  if (!cell) return [];
  const { display, marks, numbers, dates } = setting;
  const { t, unit } = display;
  const small = (...words: (string | false | undefined)[]) => words.filter(Boolean).join(' ');
  const ofGap = (gap: Cell['gap']): Piece =>
    gap === 'closed'
      ? { text: '', small: t('export.grid.closed') }
      : {
          text: marks.mark('missed'),
          boxed: true,
          small: small(gap === 'removed' && marks.mark('removed')),
        };
  const ofReading = ({ reading, role }: PlacedReading): Piece => ({
    text: formatNumber(reading.value, unit, decimalsFor(reading.value, reading, unit)),
    boxed: reading.result === 'F',
    struck: role === 'deleted',
    small: small(
      clockMinute(reading) + (isOutside(reading, dates) ? marks.mark('outside') : ''),
      role && marks.mark(role),
      shared && marks.initials(reading.userName),
      marks.on(reading),
      numbers.get(reading.id),
    ),
  });
  const ofMoved = ({ reading }: PlacedReading): Piece => ({
    text: marks.mark('moved'),
    small: small(clockMinute(reading), numbers.get(reading.id)),
  });
  const readings = [...cell.readings].sort((a, b) => inOrderTaken(a.reading, b.reading));
  return [
    ...(cell.gap ? [ofGap(cell.gap)] : []),
    ...readings.map((one) => (one.role === 'moved' ? ofMoved(one) : ofReading(one))),
    ...cell.notInUse.map((said) => ({
      text: marks.mark('notInUse'),
      small: small(clockMinute(said), shared && said.by && marks.initials(said.by)),
    })),
  ];
}

function setPiece({ text, small, boxed, struck }: Piece, width: number): Block {
  const shown = struck ? `<s>${text}</s>` : escape(text);
  const size = boxed && fontFor(emsOf(text), width - BOX.across);
  return {
    html: `${size ? `<b style="font-size: ${size}pt">${shown}</b>` : shown}${small ? `<small>${escape(small)}</small>` : ''}`,
    height: (text ? VALUE.line : 0) + (boxed ? BOX.down : 0) + (small ? heightIn(small, width, SMALL) : 0),
  };
}

/** Pieces stand side by side as far as the cell's width allows. */
function setCell(pieces: Piece[], width: number, mostAcross: number): Block {
  if (pieces.length < 2) return setPiece(pieces[0] ?? { text: '' }, width);
  const across = Math.min(pieces.length, mostAcross);
  const cell = { html: '', height: 0 };
  for (let first = 0; first < pieces.length; first += across) {
    const line = pieces.slice(first, first + across).map((piece) => setPiece(piece, width / across));
    const style = `style="width: ${Math.floor(1000 / across) / 10}%"`;
    cell.html += line
      .map(({ html }, at) => `<div${at ? '' : ' class="first"'} ${style}>${html}</div>`)
      .join('');
    cell.height += largest(line, ({ height }) => height);
  }
  return cell;
}

/** Runs of columns that belong to one day, and fit across a page. */
function daysIn(columns: GridColumn[]): GridColumn[][] {
  const days: GridColumn[][] = [];
  for (const column of columns) {
    const last = days.at(-1);
    if (last?.[0]!.day === column.day && last.length < MOST_COLUMNS) last.push(column);
    else days.push([column]);
  }
  return days;
}

function bandsOf(columns: GridColumn[]): GridColumn[][] {
  const bands: GridColumn[][] = [];
  for (const day of daysIn(columns)) {
    const last = bands.at(-1);
    if (last && last.length + day.length <= MOST_COLUMNS) last.push(...day);
    else bands.push(day);
  }
  return bands;
}

function setBand(title: string, columns: GridColumn[], rows: GridRow[], setting: Setting): Table {
  const { display, marks } = setting;
  const { t } = display;
  const timed = columns.some(({ check }) => check);
  const names = columns.map((column) => [
    ...new Set(rows.flatMap(({ cells }) => (cells.has(column) ? namesIn(cells.get(column)!) : []))),
  ]);
  const pieces = rows.map(({ cells }) =>
    columns.map((column, at) => piecesOf(cells.get(column), names[at]!.length > 1, setting)),
  );

  if (timed && pieces.flat().some(({ length }) => length === 0)) marks.mark('blank');

  const fullest = timed ? 1 : largest(pieces.flat(), ({ length }) => length, 1);
  const lead = Math.min(LEAD.most, Math.max(LEAD.least, SIDEWAYS.width - columns.length * fullest * ROOMY));
  const [labelWidth, limitsWidth] = [lead * LEAD.labelShare, lead * (1 - LEAD.labelShare)];
  const width = (SIDEWAYS.width - lead) / columns.length;
  const room = width - 1;
  const across = Math.max(1, Math.floor(room / (timed ? ROOMY : TIGHT)));
  const widest = largest(pieces.flat(2), ({ text, boxed }) => (boxed ? 0 : emsOf(text)), 1);
  const font = fontFor(widest, room / Math.min(across, fullest) - 0.5);

  const sign = unitSign(display.unit);
  function setRow(row: GridRow, held: Piece[][]): Block[] {
    const most = MOST_LINES * across;
    const limits = describeLimits(row, display.unit, t).replace(` ${sign}`, '');
    const cells = held.map((cell) => setCell(cell.slice(0, most), room, across));
    const was = row.formerly ? t('export.grid.formerly', { label: isolated(row.formerly) }) : '';
    const wasHeight = was ? heightIn(was, labelWidth - 5, SMALL) : 0;
    const label = escape(isolated(row.label)) + (was && `<small>${escape(was)}</small>`);
    const least = Math.max(labelHeight(row.label, labelWidth) + wasHeight, labelHeight(limits, limitsWidth));
    const values = cells.map(({ html }) => `<td>${html}</td>`).join('');
    const block = {
      html: `<tr><th>${label}</th><th>${limits}</th>${values}</tr>`,
      height: largest(cells, ({ height }) => height, least) + FRAME,
    };
    const rest = held.map((cell) => cell.slice(most));
    return rest.some(({ length }) => length > 0) ? [block, ...setRow(row, rest)] : [block];
  }

  const days = daysIn(columns).map((day) => ({ span: day.length, text: dayHeading(day[0]!.day, display) }));
  const tall = timed ? ' rowspan="2"' : '';
  const times = columns.map(
    ({ check }) => `<th class="at">${check ? clockMinute({ instant: check.at, offsetMin: 0 }) : ''}</th>`,
  );
  const takers = names.map((column) => column.map(marks.initials).join(' '));
  const dayHeight = largest(days, ({ text, span }) => labelHeight(text, span * width));
  const startsDay = (index: number) => index > 1 && columns[index - 2]!.day !== columns[index - 3]?.day;
  return {
    head: {
      html:
        `<table class="grid" style="font-size: ${font}pt">` +
        columnTags(SIDEWAYS, [labelWidth, limitsWidth, ...columns.map(() => width)], (index) =>
          startsDay(index) ? 'day' : '',
        ) +
        `<thead><tr><th${tall}>${escape(isolated(title))}</th><th${tall}>${t('export.column.limits')} ${sign}</th>` +
        `${days.map(({ text, span }) => `<th colspan="${span}">${escape(text)}</th>`).join('')}</tr>` +
        `${timed ? `<tr>${times.join('')}</tr>` : ''}</thead><tfoot><tr><th colspan="2">${t('export.grid.takenBy')}</th>` +
        `${takers.map((text) => `<td><small>${escape(text)}</small></td>`).join('')}</tr></tfoot>`,
      height:
        HEADING_GAP +
        Math.max(labelHeight(title, labelWidth), dayHeight + (timed ? LABEL.line + FRAME : 0)) +
        largest(takers, (text) => heightIn(text, room, SMALL), LABEL.line) +
        2 * FRAME,
    },
    rows: rows.flatMap((row, at) => setRow(row, pieces[at]!)),
  };
}

/** A row shows only in the bands where it has something, so old limits end where they did. */
export const gridTables = ({ title, columns, rows }: Grid, setting: Setting): Table[] =>
  bandsOf(columns).map((band) =>
    setBand(
      title || setting.display.t('export.column.item'),
      band,
      rows.filter(({ cells }) => band.some((column) => cells.has(column))),
      setting,
    ),
  );
