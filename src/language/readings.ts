// What screens and prints say of readings beside their figures.
import type { TFunction } from 'i18next';

import { isolated } from '../domain/basics/text';
import { dayOf, type Stamp } from '../domain/basics/time';
import { laterNotes, type Deletion } from '../domain/journal/amendments';
import type { Chart } from '../domain/readings/chart';
import {
  DOUBTS,
  joinNote,
  REASONS,
  type ReadingCounts,
  type StoredReading,
} from '../domain/readings/reading';
import { describeLimits } from './common';
import type { Display } from './display';

/** A code from a later version shows as it is. */
export const doubtWords = (doubts: readonly string[] | undefined, t: TFunction) =>
  (doubts ?? []).map((code) => {
    const doubt = DOUBTS.find((known) => known === code);
    return doubt ? t(`readings.doubt.${doubt}`) : t('readings.otherDoubt', { code });
  });

/** "Late shift, 6 Jan 16:04", by the signer's own clock. */
export function signature(entry: Stamp & { by?: string }, display: Display): string {
  const when = `${display.dayAndMonth(dayOf(entry))} ${display.time(entry)}`;
  return entry.by ? `${isolated(entry.by)}, ${when}` : when;
}

/** What was noted at the time, then each later note with who added it and when. */
export const wholeNote = (
  { note, amendments }: Pick<StoredReading, 'note' | 'amendments'>,
  display: Display,
) =>
  joinNote(
    note && isolated(note),
    ...laterNotes(amendments).map((later) => `${isolated(later.text)} (${signature(later, display)})`),
  );

/** "Deleted: Duplicate (Late shift, 6 Jan 16:04)". An unsigned deletion has no time of its own either. */
export function describeDeletion(deletion: Omit<Deletion, 'kind'>, display: Display): string {
  const { t } = display;
  const code = REASONS.find((known) => known === deletion.reasonCode);
  const reason = code ? t(`readings.reason.${code}`) : (deletion.reasonCode ?? deletion.reason);
  const text = reason
    ? t('readings.deleted.because', { reason: isolated(reason) })
    : t('readings.deleted.plain');
  return deletion.by ? `${text} (${signature(deletion, display)})` : text;
}

/** "248 readings, 9 failed · 1 deleted (1 failed)" */
export function describeCounts(
  { total, failed, deleted, deletedFailed }: ReadingCounts,
  t: TFunction,
): string {
  const kept = t('readings.counts.kept', { count: total, failed });
  return deleted > 0
    ? `${kept} · ${t('readings.counts.deleted', { count: deleted, failed: deletedFailed })}`
    : kept;
}

/** "2.5 °C to 5.5 °C · Limits 0.0 to 5.0 °C" */
export function describeChart({ least, most, latest, bands }: Chart, { t, unit }: Display): string {
  const spread = least === most ? least : t('readings.chart.spread', { least, most });
  const key = bands.length > 1 ? 'readings.chart.latestLimits' : 'readings.chart.limits';
  return `${spread} · ${t(key, { limits: describeLimits(latest, unit, t) })}`;
}
