import { View } from 'react-native';

import { Rail } from '../../components/Rail';
import { ResultBadge } from '../../components/ResultBadge';
import { Words } from '../../components/Words';
import { isFail, isRunning, timeUsed, type Batch } from '../../domain/cooling/batch';
import { BATCH_STATE_WORDS, batchTitle, describeVerdict, timeLeft } from '../../domain/cooling/words';
import { useDisplay } from '../../hooks/useSettings';

/** How a batch stands, large enough to take in at arm's length. */
export function BatchVerdict({ batch, now }: { batch: Batch; now: number }) {
  const display = useDisplay();
  const failed = isFail(batch);
  return (
    <View
      testID="batch-verdict"
      // With nothing else to focus, a keyboard could not scroll this screen.
      focusable
      className={`gap-2 rounded-card border p-4 ${failed ? 'border-alarm bg-failGround' : 'border-hairline bg-card'}`}
    >
      <Words kind="lead" className="text-center">
        {batchTitle(batch)}
      </Words>
      {isRunning(batch) ? (
        <>
          <Words kind="headline" className="text-center">
            {timeLeft(batch, now)} left
          </Words>
          <Rail share={timeUsed(batch, now)} />
        </>
      ) : (
        <View className="flex-row items-center justify-center gap-2">
          <ResultBadge result={failed ? 'F' : 'P'} />
          <Words kind="headline" tone={failed ? 'fail' : 'good'} className="shrink">
            {BATCH_STATE_WORDS[batch.state]}
          </Words>
        </View>
      )}
      <Words tone={failed ? 'onAlarm' : 'muted'} className="text-center">
        {describeVerdict(batch, display)}
      </Words>
    </View>
  );
}
