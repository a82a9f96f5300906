import type { TFunction } from 'i18next';

import { isAccurate, type AccuracyPoint } from '../domain/accuracy/accuracyTest';
import { fullLabel } from '../domain/basics/text';
import type { Stamp } from '../domain/basics/time';
import { batchOf, doubtsOnPass, isRunning } from '../domain/cooling/batch';
import { answeredCount, itemsLeft } from '../domain/day/progress';
import type { Outcome } from '../domain/measuring/measurement';
import { isSettled } from '../domain/measuring/series';
import type { Named, UpNext } from '../domain/measuring/task';
import { describeFailEffect } from './accuracy';
import { describeClockBack, describeVerdict, describeWithdrawn, whyNotCounted } from './cooling';
import type { Display } from './display';
import { doubtWords } from './readings';

/** The kitchen's own label, with any answer. Only water is named by the app. */
export const nameOf = (named: Named, t: TFunction) =>
  named.water ? t(`measuring.water.${named.water}`) : fullLabel(named);

export function describeUpNext({ next, check }: UpNext, t: TFunction): string {
  if (next) return t('measuring.next.item', { label: nameOf(next, t) });
  if (!check) return t('measuring.next.endOfList');
  return itemsLeft(check).length > 0
    ? t('measuring.next.unfinished', { done: answeredCount(check), total: check.items.length })
    : t('measuring.next.checkDone');
}

function describeAccuracy(point: AccuracyPoint, { halfDone, failedIn }: Outcome, { t }: Display) {
  const effect = failedIn && describeFailEffect(failedIn, t);
  if (isAccurate(point))
    return {
      title: t(halfDone ? 'measuring.accuracy.icedPassed' : 'measuring.accuracy.passed'),
      detail: effect,
    };
  const detail = [!isSettled(point) && t('measuring.accuracy.notStable'), effect].filter(Boolean).join(' ');
  return { title: t('measuring.accuracy.failed'), detail };
}

function describeCooling(
  { start, entries }: NonNullable<Outcome['batch']>,
  id: string,
  now: Stamp,
  display: Display,
) {
  const { t } = display;
  const batch = batchOf(start, entries, now);
  const before = batchOf(start, entries.slice(0, -1), now);
  const verdict = describeVerdict(batch, display);
  const sentences = [
    batch.withdrawn.length > before.withdrawn.length && describeWithdrawn(batch, display),
    describeClockBack(batch, t),
    whyNotCounted(
      batch,
      batch.measurements.find((one) => one.id === id)!,
      t,
    ),
    isRunning(batch) ? t('measuring.batch.next', { goal: verdict }) : verdict,
    ...doubtWords(doubtsOnPass(batch), t),
  ];
  const started = isRunning(batch) && id === start.id;
  return {
    title: t(started ? 'measuring.batch.started' : `measuring.batch.stored.${batch.state}`),
    detail: sentences.filter(Boolean).join('. '),
  };
}

/** The confirmation's heading, and the line under the value there and on the Note sheet. */
export function describeOutcome(outcome: Outcome, display: Display): { title: string; detail?: string } {
  const { entry, batch, practice } = outcome;
  if (batch) return describeCooling(batch, entry.id, entry, display);
  if (entry.kind === 'accuracy') return describeAccuracy(entry as AccuracyPoint, outcome, display);
  return { title: display.t(practice ? 'measuring.stored.practice' : 'measuring.stored.reading') };
}
