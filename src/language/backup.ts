import type { TFunction } from 'i18next';

/** "3 readings and 2 other changes", "2 changes", or nothing. */
export function describeEntries({ readings, others }: { readings: number; others: number }, t: TFunction) {
  if (readings === 0) return others > 0 ? t('backup.counts.changes', { count: others }) : '';
  const words = t('backup.counts.readings', { count: readings });
  if (others === 0) return words;
  return t('backup.counts.both', {
    readings: words,
    others: t('backup.counts.otherChanges', { count: others }),
  });
}
