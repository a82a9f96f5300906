// A cell has room for a few small letters, which the key under each page explains.
import type { TFunction } from 'i18next';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { memoize } from '../../domain/basics/memoize';
import { isolated } from '../../domain/basics/text';
import type { Doubt, StoredReading } from '../../domain/readings/reading';
import type { CATALOGUES } from '../../language';
import { doubtWords } from '../../language/readings';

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
export function createMarks(t: TFunction) {
  const meanings = new Map<string, string>();
  const initials = new Map<string, string>();

  function explain(sign: string, meaning: string) {
    meanings.set(sign, meaning);
    return sign;
  }

  const mark = memoize((name: keyof typeof CATALOGUES.en.export.mark) =>
    explain(t(`export.mark.${name}.sign`), t(`export.mark.${name}.meaning`)),
  );

  return {
    mark,
    on: ({ source, about, doubts = [] }: StoredReading) =>
      (source === 'manual' ? mark('manual') : '') +
      (about ? mark('recheck') : '') +
      doubts.map((doubt) => explain(DOUBT_MARKS[doubt] ?? '?', doubtWords([doubt], t)[0]!)).join(''),
    initials(name: string) {
      if (!initials.has(name)) initials.set(name, initialsOf(name, new Set(initials.values())));
      return isolated(initials.get(name)!);
    },
    key: () =>
      [...meanings, ...[...initials].map(([name, short]) => [short, name])]
        .map((pair) => pair.map(isolated).join(' = '))
        .join(' · '),
  };
}

export type Marks = ReturnType<typeof createMarks>;
