import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAgainst, type Result } from '../domain/basics/limits';
import type { Reading } from '../domain/readings/reading';
import { fullLabel } from '../domain/basics/text';
import type { Unit } from '../domain/basics/temperature';
import { describeBreach, resultWord } from '../language/common';
import { useLayout } from '../theme/layout';
import { ResultBadge } from './ResultBadge';
import { AppText } from './AppText';

interface VerdictProps {
  /** A value that is only on its way to the limits has no result. */
  reading: Pick<Reading, 'label' | 'answer' | 'value' | 'low' | 'high'> & { result: Result | null };
  unit: Unit;
}

/** A reading's food, value and result, large enough to take in at arm's length. */
export function Verdict({ reading, unit }: VerdictProps) {
  const { t } = useTranslation();
  const { cramped } = useLayout();
  const failed = reading.result === 'F';
  const breach = failed && describeBreach(reading.value, reading, unit, t);
  return (
    <View className="items-center gap-2">
      <AppText kind="lead" className="text-center">
        {fullLabel(reading)}
      </AppText>
      <AppText kind={cramped ? 'headline' : 'display'} tone={failed ? 'fail' : 'ink'} className="text-center">
        {formatAgainst(reading.value, reading, unit)}
      </AppText>
      {reading.result && (
        <View className="flex-row items-center gap-2">
          <ResultBadge result={reading.result} />
          <AppText aria-hidden kind="title" tone={failed ? 'fail' : 'good'}>
            {resultWord(reading.result, t)}
          </AppText>
        </View>
      )}
      {breach && (
        <AppText kind="small" tone="onAlarm" className="text-center">
          {breach.comparison}
        </AppText>
      )}
    </View>
  );
}
