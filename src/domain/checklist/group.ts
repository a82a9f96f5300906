import { groupNameField } from '../basics/fields';
import { nameKey } from '../basics/text';
import { withAsciiDigits } from '../basics/typedNumber';
import { definedIn, isBlank, type ChecklistGroup, type ChecklistItem } from './checklist';
import { faultOf, lengthFault, type Fault } from './fault';

export const GROUP_KEYS = ['name', 'times', 'days'] as const;
export type GroupFaults = Partial<Record<keyof ChecklistGroup, Fault>>;

const MOST_TIMES = 24;
const LEAST_GAP_MIN = 30;
const DAY_MIN = 24 * 60;
const LONGEST_WORD = 20;

const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const SHORT_DAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'] as const;
/** The days as lists show them. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];
const DAY_SETS = new Map([
  ['daily', WEEK],
  ['every day', WEEK],
  ['weekdays', [1, 2, 3, 4, 5]],
  ['weekends', [6, 0]],
]);
const NAMED_TIMES = new Map([
  ['noon', 720],
  ['midday', 720],
  ['midnight', 0],
]);
const CLOCK = /^(\d\d?)(?:[:.h]?([0-5]\d)(?::00)?|(h))? ?(?:([ap])\.? ?m\.?)?$/;

const twoDigits = (value: number) => String(value).padStart(2, '0');
export const writtenTime = (minutes: number) =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
export const writtenDays = (days: readonly number[]) =>
  WEEK.filter((day) => days.includes(day)).map((day) => SHORT_DAY_NAMES[day]!);

/** Minutes after midnight. A bare "7" could be morning or evening, so it is no time. */
function parseTime(word: string): number | undefined {
  const [, hours, minutes, hourSign, half] = CLOCK.exec(withAsciiDigits(word)) ?? [];
  if (!(minutes ?? hourSign ?? half)) return NAMED_TIMES.get(word);
  const hour = Number(hours);
  if (half ? hour < 1 || hour > 12 : hour > 23) return undefined;
  return (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + Number(minutes ?? 0);
}

const dayNamed = (word: string) =>
  DAY_NAMES.findIndex(
    (name) => word.length >= 2 && name.toLowerCase().startsWith(word.replace(/(...)s?\.?$/, '$1')),
  );

/** A day, or a run of them such as "Fri-Sun". */
function parseDays(word: string): number[] | undefined {
  const [first = -1, last = first, ...more] = word.split(/ ?- ?| to /).map(dayNamed);
  if (first < 0 || last < 0 || more.length > 0) return DAY_SETS.get(word);
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => (first + step) % 7);
}

/** Each entry of a list, or of text with commas, parsed; or the first that cannot be. */
function parseEach<Value>(given: unknown, parse: (word: string) => Value | undefined): Value[] | string {
  const values: Value[] = [];
  for (const entry of [given].flat()) {
    if (isBlank(entry)) continue;
    if (typeof entry !== 'string') return typeof entry === 'object' ? '…' : String(entry);
    for (const word of entry.split(/[,;،]/)) {
      if (isBlank(word)) continue;
      const value = parse(nameKey(word));
      if (value === undefined) return word.trim().slice(0, LONGEST_WORD);
      values.push(value);
    }
  }
  return values;
}

function checkTimes(given: unknown): { times?: number[]; fault?: Fault } {
  if (given == null) return {};
  const times = parseEach(given, parseTime);
  if (typeof times === 'string') return { fault: { code: 'notTime', text: times } };
  if (times.length > MOST_TIMES)
    return { fault: { code: 'tooMany', list: 'times', found: times.length, most: MOST_TIMES } };
  times.sort((a, b) => a - b);
  for (const [index, time] of times.entries()) {
    const next = times[index + 1] ?? times[0]! + DAY_MIN;
    if (next - time >= LEAST_GAP_MIN) continue;
    const [first, second] = [writtenTime(time), writtenTime(next % DAY_MIN)];
    return { fault: { code: 'tooClose', first, second, minutes: LEAST_GAP_MIN } };
  }
  return { times };
}

function checkDays(given: unknown): { days?: number[]; fault?: Fault } {
  if (isBlank(given)) return {};
  const runs = parseEach(given, parseDays);
  if (typeof runs === 'string') return { fault: { code: 'notDay', text: runs } };
  const days = [...new Set(runs.flat())].sort();
  if (days.length === 0) return { fault: { code: 'noDays' } };
  return days.length === WEEK.length ? {} : { days };
}

/** The only validation of a group, for the editor and the file reader. */
export function checkGroup(given: Partial<Record<keyof ChecklistGroup, unknown>>): {
  group?: ChecklistGroup;
  faults: GroupFaults;
} {
  const name = groupNameField.safeParse(given.name ?? '');
  const { times, fault: timesFault } = checkTimes(given.times);
  const { days, fault: daysFault } = checkDays(given.days);
  const faults = { name: faultOf(name), times: timesFault, days: daysFault };
  if (!name.success || timesFault || daysFault) return { faults };
  return { group: definedIn({ name: name.data, times, days }), faults };
}

export const writtenGroup = ({ name, times = [], days }: ChecklistGroup) => ({
  name,
  times: times.map(writtenTime),
  days: days && writtenDays(days),
});

interface Grouped {
  groups?: readonly ChecklistGroup[];
  items: readonly Pick<ChecklistItem, 'group'>[];
}

/** The listed groups, then those that only items name, by their keys. */
function groupsByKey({ groups = [], items }: Grouped) {
  const known = new Map(groups.map((group) => [nameKey(group.name), group]));
  for (const name of new Set(items.map(({ group }) => group)))
    if (name && !known.has(nameKey(name))) known.set(nameKey(name), { name });
  return known;
}

export const allGroups = (lists: Grouped) => [...groupsByKey(lists).values()];

export const groupCountFault = (lists: Grouped) => lengthFault('groups', groupsByKey(lists).size);

/** "fridges" on an item is the group "Fridges". */
export function withGroupsSpelledAlike<Item extends ChecklistItem>(
  items: Item[],
  groups: readonly ChecklistGroup[],
) {
  const known = groupsByKey({ groups, items });
  return items.map((item) => (item.group ? { ...item, group: known.get(nameKey(item.group))!.name } : item));
}
