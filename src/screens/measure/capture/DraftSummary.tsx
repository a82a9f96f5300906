import { View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { ResultBadge } from '../../../components/ResultBadge';
import { AppText } from '../../../components/AppText';
import { fullLabel, isolated } from '../../../domain/basics/text';
import { formatAgainst } from '../../../domain/basics/limits';
import type { Draft } from '../../../hooks/useMeasuring';
import { useDisplay } from '../../../hooks/useSettings';
import { WrongReading } from './WrongReading';

/** The head of a sheet that stands between the tap and the confirmation. */
export function DraftSummary({ draft, recovered }: { draft: Draft; recovered: boolean }) {
  const { unit, date, time } = useDisplay();
  const tone = draft.result === 'F' ? 'fail' : 'ink';
  return (
    <>
      {recovered && (
        <Notice
          look="caution"
          icon="history"
          text="The app closed before this was stored"
          detail="Finish it here. Its value and time are kept."
        />
      )}
      <View className="flex-row flex-wrap items-center gap-x-3">
        {draft.result && <ResultBadge result={draft.result} />}
        {/* A long label takes the whole line, and sends the value to the next. */}
        <AppText kind="title" tone={tone} className="shrink grow basis-auto">
          {fullLabel(draft)}
        </AppText>
        <AppText kind="lead" tone={tone}>
          {formatAgainst(draft.value, draft, unit)}
        </AppText>
      </View>
      {!!draft.detail && <AppText kind="small">{draft.detail}</AppText>}
      <View className="flex-row flex-wrap items-center justify-between">
        <AppText kind="caption" tone="muted">
          {isolated(draft.userName)} · {date(draft)} {time(draft)}
        </AppText>
        {draft.result === 'F' && !draft.noNote && <WrongReading draft={draft} />}
      </View>
    </>
  );
}
