import { View } from 'react-native';

import { ProgressBar } from '../../components/Progress';
import { ResultBadge } from '../../components/ResultBadge';
import { AppText } from '../../components/AppText';
import { doubtsOnPass, isFail, isRunning, timeUsed, type Batch } from '../../domain/cooling/batch';
import { useDisplay } from '../../hooks/useSettings';
import { batchTitle, describeBatchState, describeVerdict, timeLeft } from '../../language/cooling';
import { doubtWords } from '../../language/readings';

/** How a batch stands, large enough to take in at arm's length. */
export function BatchVerdict({ batch, now }: { batch: Batch; now: number }) {
  const display = useDisplay();
  const { t } = display;
  const failed = isFail(batch);
  const warnings = doubtWords(doubtsOnPass(batch), t);
  return (
    <View
      testID="batch-verdict"
      // With nothing else to focus, a keyboard could not scroll this screen.
      focusable
      className={`gap-2 rounded-card border p-4 ${failed ? 'border-alarm bg-failGround' : 'border-divider bg-card'}`}
    >
      <AppText kind="lead" className="text-center">
        {batchTitle(batch)}
      </AppText>
      {isRunning(batch) ? (
        <>
          <AppText kind="headline" className="text-center">
            {t('cooling.timeLeft', { time: timeLeft(batch, now, t) })}
          </AppText>
          <ProgressBar share={timeUsed(batch, now)} />
        </>
      ) : (
        <View className="flex-row items-center justify-center gap-2">
          <ResultBadge result={failed ? 'F' : 'P'} />
          <AppText
            kind="headline"
            tone={failed ? 'fail' : warnings.length > 0 ? 'caution' : 'good'}
            className="shrink"
          >
            {describeBatchState(batch, t)}
          </AppText>
        </View>
      )}
      <AppText tone={failed ? 'onAlarm' : 'muted'} className="text-center">
        {[describeVerdict(batch, display), ...warnings].join('\n')}
      </AppText>
    </View>
  );
}
