import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ResultBadge } from '../../../components/ResultBadge';
import { Words } from '../../../components/Words';
import { isolated } from '../../../domain/direction';
import { formatAgainst } from '../../../domain/limits';
import { fullLabel } from '../../../domain/shortLabel';
import type { Draft } from '../../../hooks/useMeasuring';
import { useServices } from '../../../hooks/useServices';
import { useDisplay } from '../../../hooks/useSettings';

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
        <Words kind="title" tone={tone} className="shrink grow basis-auto">
          {fullLabel(draft)}
        </Words>
        <Words kind="lead" tone={tone}>
          {formatAgainst(draft.value, draft, unit)}
        </Words>
      </View>
      {!!draft.detail && <Words kind="small">{draft.detail}</Words>}
      <Words kind="caption" tone="muted">
        {isolated(draft.userName)} · {date(draft)} {time(draft)}
      </Words>
    </>
  );
}

/** A slip can be taken back, unless it failed. */
export function CancelReading({ draft }: { draft: Draft }) {
  const { capture } = useServices().measuring;
  return (
    draft.result !== 'F' && (
      <Button look="outline" icon="undo" label="Cancel reading" onPress={capture.cancel} />
    )
  );
}
