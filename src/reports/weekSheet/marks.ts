// A cell has room for a few small letters, which the key under each page explains.
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { isolated } from '../../domain/basics/text';
import type { Doubt, StoredReading } from '../../domain/readings/reading';
import { doubtWords } from '../../domain/readings/remarks';

const DOUBT_MARKS: Record<Doubt, string> = {
  unstable: 's',
  rising: 'u',
  falling: 'd',
  unmoved: 'n',
  infrared: 'i',
  clock: 't',
  inaccurate: 'x',
};

/** "ES" for Early shift, "Fa" for Fatima. Never one letter, as F by a temperature reads as Fahrenheit. */
function initialsOf(name: string, taken: ReadonlySet<string>): string {
  const [first = [], ...rest] = name.split(' ').map((word) => [...splitGraphemes(word)]);
  const letters = [first[0]?.toUpperCase(), rest.at(-1)?.[0]?.toUpperCase() ?? first[1]].filter(Boolean);
  for (let number = 1; ; number++) {
    const initials = `${letters.join('')}${number > 1 || letters.length < 2 ? number : ''}`;
    if (!taken.has(initials)) return initials;
  }
}

/** Hands out one week's marks, and remembers them for its key. */
export function createMarks() {
  const meanings = new Map<string, string>();
  const initials = new Map<string, string>();

  function mark(sign: string, meaning: string) {
    meanings.set(sign, meaning);
    return sign;
  }

  return {
    mark,
    on: ({ source, about, doubts = [] }: StoredReading) =>
      (source === 'manual' ? mark('m', 'manual') : '') +
      (about ? mark('r', 'recheck') : '') +
      doubts.flatMap((doubt) => doubtWords([doubt]).map((words) => mark(DOUBT_MARKS[doubt], words))).join(''),
    initials(name: string) {
      if (!initials.has(name)) initials.set(name, initialsOf(name, new Set(initials.values())));
      return isolated(initials.get(name)!);
    },
    key: () =>
      [...meanings, ...[...initials].map(([name, short]) => [short, name])]
        .map((pair) => pair.map(isolated).join(' '))
        .join(' · '),
  };
}

export type Marks = ReturnType<typeof createMarks>;
