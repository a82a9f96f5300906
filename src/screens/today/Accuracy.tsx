import { useState } from 'react';

import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { TaskRow } from '../../components/TaskRow';
import { isDue, type AccuracyTest } from '../../domain/accuracy/accuracyTest';
import { dotted } from '../../domain/basics/text';
import { useDisplay } from '../../hooks/useSettings';
import { testResultWord, describePoints, describeStanding } from '../../language/accuracy';
import { AccuracyTestSheet } from '../shared/accuracy/AccuracyTestSheet';
import type { ShownDay } from './shownDay';

/** A day's accuracy tests. Today also says how each thermometer stands, and starts a test. */
export function Accuracy({
  record: { day, isToday, accuracyTests },
  agenda: { profile, accuracy },
}: ShownDay) {
  const display = useDisplay();
  const { t } = display;
  const [starting, setStarting] = useState<{ typedName?: string }>();
  const standing = isToday ? accuracy : [];
  const earlier = accuracyTests.filter(({ id }) => !standing.some((last) => last.id === id)).reverse();
  if (!isToday && earlier.length === 0) return null;

  const figuresOf = (test: AccuracyTest) =>
    dotted(describePoints(test, display), display.time(test), test.by);
  return (
    <Section title={t('accuracy.title')}>
      {standing.map((last) => (
        <TaskRow
          key={last.id}
          testID="accuracy-row"
          icon={last.failedIn ? 'error-outline' : 'thermostat'}
          tone={last.failedIn ? 'fail' : isDue(last, day) ? 'caution' : 'good'}
          title={last.thermometerName}
          detail={`${describeStanding(last, day, display)}\n${figuresOf(last)}`}
          onPress={() => setStarting({ typedName: last.typed ? last.thermometerName : undefined })}
        />
      ))}
      {earlier.map((test) => (
        <TaskRow
          key={test.id}
          testID="accuracy-row"
          icon={test.passed ? 'thermostat' : 'error-outline'}
          tone={test.passed ? 'good' : 'fail'}
          title={test.thermometerName}
          detail={`${testResultWord(test, t)} · ${figuresOf(test)}`}
        />
      ))}
      {isToday && (
        <Button
          look="outline"
          icon="thermostat"
          label={t('accuracy.check')}
          onPress={() => setStarting({})}
        />
      )}
      {starting && (
        <AccuracyTestSheet profileId={profile.id} {...starting} onClose={() => setStarting(undefined)} />
      )}
    </Section>
  );
}
