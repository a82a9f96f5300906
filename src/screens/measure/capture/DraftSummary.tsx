import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ResultBadge } from '../../../components/ResultBadge';
import { useToast } from '../../../components/useToast';
import { formatAgainst } from '../../../domain/basics/limits';
import { fullLabel, isolated } from '../../../domain/basics/text';
import { hasTooMuchText, useMeasuring, useSelection, type Draft } from '../../../hooks/useMeasuring';
import { useDisplay } from '../../../hooks/useSettings';
import { describeOutcome, nameOf } from '../../../language/measuring';
import { DeleteDialog } from '../../shared/readings/DeleteDialog';

/** A fail cannot be cancelled, but one that was a mistake can be deleted as it is stored. */
function WrongReading({ draft }: { draft: Draft }) {
  const { capture } = useMeasuring();
  const { profile } = useSelection();
  const { t, unit } = useDisplay();
  const reading = `${fullLabel(draft)}, ${formatAgainst(draft.value, draft, unit)}`;
  const toast = useToast();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        look="quiet"
        icon="undo"
        label={t('measuring.wrong.label')}
        className="-mr-3"
        disabled={hasTooMuchText(draft)}
        onPress={() => setOpen(true)}
      />
      {open && profile && (
        <DeleteDialog
          needsReason
          noun={draft.entry.kind === 'reading' ? 'reading' : 'measurement'}
          text={t('measuring.wrong.text', { reading })}
          profile={profile}
          write={(details) => new Promise((done) => capture.storeDeleted(details, done))}
          onDeleted={() => toast(t('measuring.wrong.deleted', { reading }))}
          onCancel={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** The head of a sheet that stands between the tap and the confirmation. */
export function DraftSummary({ draft, recovered }: { draft: Draft; recovered: boolean }) {
  const display = useDisplay();
  const { t, unit, date, time } = display;
  const { detail } = describeOutcome(draft, display);
  const tone = draft.result === 'F' ? 'fail' : 'ink';
  return (
    <>
      {recovered && (
        <Notice
          look="caution"
          icon="history"
          text={t('measuring.draft.recovered')}
          detail={t('measuring.draft.finishHere')}
        />
      )}
      <View className="flex-row flex-wrap items-center gap-x-3">
        {draft.result && <ResultBadge result={draft.result} />}
        {/* A long label takes the whole line, and sends the value to the next. */}
        <AppText kind="title" tone={tone} className="shrink grow basis-auto">
          {nameOf(draft, t)}
        </AppText>
        <AppText kind="lead" tone={tone}>
          {formatAgainst(draft.value, draft, unit)}
        </AppText>
      </View>
      {!!detail && <AppText kind="small">{detail}</AppText>}
      <View className="flex-row flex-wrap items-center justify-between">
        <AppText kind="caption" tone="muted">
          {isolated(draft.userName)} · {date(draft)} {time(draft)}
        </AppText>
        {draft.result === 'F' && draft.entry.kind !== 'accuracy' && <WrongReading draft={draft} />}
      </View>
    </>
  );
}
