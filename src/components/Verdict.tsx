import { View } from 'react-native';

import { describeBreach, formatAgainst, resultWord } from '../domain/limits';
import type { Reading } from '../domain/reading';
import { fullLabel } from '../domain/shortLabel';
import type { Unit } from '../domain/temperature';
import { ResultBadge } from './ResultBadge';
import { Words } from './Words';

/** A reading's food, value and result, large enough to take in at arm's length. */
export function Verdict({ reading, unit }: { reading: Reading; unit: Unit }) {
  const breach = describeBreach(reading.value, reading, unit);
  return (
    <View className="items-center gap-2">
      <Words kind="lead" className="text-center">
        {fullLabel(reading)}
      </Words>
      <Words kind="display" tone={breach ? 'fail' : 'ink'} className="text-center">
        {formatAgainst(reading.value, reading, unit)}
      </Words>
      <View className="flex-row items-center gap-2">
        <ResultBadge result={reading.result} />
        <Words aria-hidden kind="title" tone={breach ? 'fail' : 'good'}>
          {resultWord(reading.result)}
        </Words>
      </View>
      {breach && (
        <Words kind="small" tone="onAlarm" className="text-center">
          {breach.comparison}
        </Words>
      )}
    </View>
  );
}
