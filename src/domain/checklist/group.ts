import { groupNameField, MOST_ENTRIES } from '../basics/fields';
import { counted, nameKey } from '../basics/text';
import { withPlainDigits } from '../basics/typedNumber';
import { definedIn, faultOf, isBlank, type ChecklistGroup, type ChecklistItem } from './checklist';

export const GROUP_KEYS = ['name', 'times', 'days'] as const;
export type GroupFaults = Partial<Record<keyof ChecklistGroup, string>>;

const MOST_TIMES = 24;
const LEAST_GAP_MIN = 30;
const DAY_MIN = 24 * 60;
const LONGEST_WORD = 20;

const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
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
export const writtenDay = (day: number) => DAY_NAMES[day]!.slice(0, 3);
export const writtenDays = (days: readonly number[]) =>
  WEEK.filter((day) => days.includes(day)).map(writtenDay);

/** Minutes after midnight. A bare "7" could be morning or evening, so it is no time. */
function parseTime(word: string): number | undefined {
  const [, hours, minutes, hourSign, half] = CLOCK.exec(withPlainDigits(word)) ?? [];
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
    if (typeof entry !== 'string') return 'That';
    for (const word of entry.split(/[,;،]/)) {
      if (isBlank(word)) continue;
      const value = parse(nameKey(word));
      if (value === undefined) return `"${word.trim().slice(0, LONGEST_WORD)}"`;
      values.push(value);
    }
  }
  return values;
}

function checkTimes(given: unknown): { times?: number[]; fault?: string } {
  if (given == null) return {};
  const times = parseEach(given, parseTime);
  if (typeof times === 'string')
    return { fault: `${times} is not a time of day. Write it like 07:00 or 7am` };
  if (times.length > MOST_TIMES)
    return { fault: `There are ${times.length} times, and the most is ${MOST_TIMES}` };
  times.sort((a, b) => a - b);
  for (const [index, time] of times.entries()) {
    const next = times[index + 1] ?? times[0]! + DAY_MIN;
    if (next - time < LEAST_GAP_MIN)
      return {
        fault: `Keep ${writtenTime(time)} and ${writtenTime(next % DAY_MIN)} at least ${LEAST_GAP_MIN} minutes apart`,
      };
  }
  return { times };
}

function checkDays(given: unknown): { days?: number[]; fault?: string } {
  if (isBlank(given)) return {};
  const runs = parseEach(given, parseDays);
  if (typeof runs === 'string') return { fault: `${runs} is not a day. Write it like Mon or Monday` };
  const days = [...new Set(runs.flat())].sort();
  if (days.length === 0) return { fault: 'Name at least one day' };
  return days.length === WEEK.length ? {} : { days };
}

/** The one check of a group, for the editor and the file reader. */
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

/** "07:00, 12:00 on Tue, Wed" */
export function describeSchedule(group: ChecklistGroup): string {
  const { times, days } = writtenGroup(group);
  if (times.length === 0) return 'no set times';
  return `${times.join(', ')} ${days ? `on ${days.join(', ')}` : 'every day'}`;
}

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

export function groupCountFault(lists: Grouped): string | undefined {
  const { size } = groupsByKey(lists);
  if (size > MOST_ENTRIES.groups)
    return `There are ${counted(size, 'group')}, and the most is ${MOST_ENTRIES.groups}`;
}

/** "fridges" on an item is the group "Fridges". */
export function withGroupsSpelledAlike<Item extends ChecklistItem>(
  items: Item[],
  groups: readonly ChecklistGroup[],
) {
  const known = groupsByKey({ groups, items });
  return items.map((item) => (item.group ? { ...item, group: known.get(nameKey(item.group))!.name } : item));
}
