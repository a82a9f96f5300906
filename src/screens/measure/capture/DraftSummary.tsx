import { View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { ResultBadge } from '../../../components/ResultBadge';
import { AppText } from '../../../components/AppText';
import { isolated } from '../../../domain/basics/text';
import { formatAgainst } from '../../../domain/basics/limits';
import type { Draft } from '../../../hooks/useMeasuring';
import { useDisplay } from '../../../hooks/useSettings';
import { describeOutcome, nameOf } from '../../../language/measuring';
import { WrongReading } from './WrongReading';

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
