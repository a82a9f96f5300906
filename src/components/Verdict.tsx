import { View } from 'react-native';

import { describeBreach, formatAgainst, resultWord, type Result } from '../domain/limits';
import type { Reading } from '../domain/reading';
import { fullLabel } from '../domain/shortLabel';
import type { Unit } from '../domain/temperature';
import { ResultBadge } from './ResultBadge';
import { Words } from './Words';

interface VerdictProps {
  /** A value that is only on its way to the limits has no result. */
  reading: Pick<Reading, 'label' | 'answer' | 'value' | 'low' | 'high'> & { result: Result | null };
  unit: Unit;
}

/** A reading's food, value and result, large enough to take in at arm's length. */
export function Verdict({ reading, unit }: VerdictProps) {
  const failed = reading.result === 'F';
  const breach = failed && describeBreach(reading.value, reading, unit);
  return (
    <View className="items-center gap-2">
      <Words kind="lead" className="text-center">
        {fullLabel(reading)}
      </Words>
      <Words kind="display" tone={failed ? 'fail' : 'ink'} className="text-center">
        {formatAgainst(reading.value, reading, unit)}
      </Words>
      {reading.result && (
        <View className="flex-row items-center gap-2">
          <ResultBadge result={reading.result} />
          <Words aria-hidden kind="title" tone={failed ? 'fail' : 'good'}>
            {resultWord(reading.result)}
          </Words>
        </View>
      )}
      {breach && (
        <Words kind="small" tone="onAlarm" className="text-center">
          {breach.comparison}
        </Words>
      )}
    </View>
  );
}
