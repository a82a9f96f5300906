import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Pending } from '../../components/Pending';
import { StepSheet } from '../../components/StepSheet';
import { AppText } from '../../components/AppText';
import { deletionIn } from '../../domain/journal/amendments';
import { formatAgainst } from '../../domain/basics/limits';
import type { ReadingFilter } from '../../domain/readings/reading';
import { fullLabel } from '../../domain/basics/text';
import { useBatchCounts } from '../../hooks/useBatches';
import { useDeletedReadings, useOpenReading, useReadingCounts } from '../../hooks/useReadings';
import { useDisplay } from '../../hooks/useSettings';
import { resultWord } from '../../language/common';
import { describeBatchCounts } from '../../language/cooling';
import { describeCounts, describeDeletion } from '../../language/readings';

const MOST_SHOWN = 50;

function DeletedSheet({ filter, onClose }: { filter: ReadingFilter; onClose(): void }) {
  const deleted = useDeletedReadings(filter);
  const display = useDisplay();
  const { t, unit, date, time } = display;
  const openReading = useOpenReading();
  return (
    <StepSheet title={t('readings.deleted.title')} onDismiss={onClose}>
      {!deleted.data && <Pending query={deleted} />}
      {deleted.data?.slice(0, MOST_SHOWN).map((reading) => {
        const deletion = deletionIn(reading.amendments);
        const taken = `${resultWord(reading.result, t)} · ${date(reading)} ${time(reading)}`;
        return (
          <ListRow
            key={reading.id}
            title={`${fullLabel(reading)}, ${formatAgainst(reading.value, reading, unit)}`}
            detail={deletion ? `${taken}\n${describeDeletion(deletion, display)}` : taken}
            onPress={() => {
              onClose();
              openReading(reading.id);
            }}
          />
        );
      })}
      {!!deleted.data?.[MOST_SHOWN] && (
        <AppText kind="small" tone="muted" className="py-2 text-center">
          {t('readings.deleted.newestOnly', { most: MOST_SHOWN })}
        </AppText>
      )}
    </StepSheet>
  );
}

/** What the filter covers. Where that includes deletions, it leads to them. */
export function CountLine({ filter }: { filter: ReadingFilter }) {
  const { t } = useTranslation();
  const { data: counts } = useReadingCounts(filter);
  const { data: batches } = useBatchCounts(filter);
  const [open, setOpen] = useState(false);
  const words = (
    <AppText
      aria-live="polite"
      kind="caption"
      tone={counts?.deletedFailed ? 'caution' : 'muted'}
      className="shrink p-1"
    >
      {counts ? describeCounts(counts, t) : ' '}
      {counts && !!batches?.total && ` · ${describeBatchCounts(batches, t)}`}
    </AppText>
  );
  if (!counts?.deleted) return words;
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setOpen(true)}
        className="min-h-12 max-w-full flex-row items-center active:opacity-70"
      >
        {words}
        <Icon name="chevron-right" tone="muted" />
      </Pressable>
      {open && <DeletedSheet filter={filter} onClose={() => setOpen(false)} />}
    </>
  );
}
