import { ReadingRow } from '../../components/ReadingRow';
import { Section } from '../../components/Section';
import { AppText } from '../../components/AppText';
import type { Fail } from '../../domain/day/fails';
import { useCurrentDay } from '../../hooks/useDay';
import { useDisplay } from '../../hooks/useSettings';
import { describeFailEnd } from '../../language/fails';

interface FailStoryProps {
  fail: Fail;
  /** The reading on screen, which needs no link to itself. */
  shownId: string;
  onOpen(id: string): void;
}

/** How a fail ended, with links to its other readings. */
export function FailStory({ fail, shownId, onOpen }: FailStoryProps) {
  const display = useDisplay();
  const today = useCurrentDay();
  return (
    <Section
      title={display.t(fail.first.id === shownId ? 'readings.detail.followed' : 'readings.detail.recheckOf')}
    >
      <AppText kind="small" tone={fail.end === 'noAction' ? 'caution' : 'ink'} className="px-1">
        {describeFailEnd(fail, display)}
      </AppText>
      {[fail.first, ...fail.rechecks].map(
        (reading) =>
          reading.id !== shownId && (
            <ReadingRow key={reading.id} reading={reading} display={display} today={today} onPress={onOpen} />
          ),
      )}
    </Section>
  );
}
