import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { decimalsFor, describeLimits } from '../../domain/basics/limits';
import type { StoredReading, SyncState } from '../../domain/readings/reading';
import { wholeNote } from '../../domain/readings/remarks';
import { useDisplay } from '../../hooks/useSettings';

const BACKUP_WORDS: Record<SyncState, string> = {
  local: 'On this phone only',
  synced: 'Backed up',
  failed: 'Backup failed, will retry',
};

export function Facts({ reading, practice }: { reading: StoredReading; practice: boolean }) {
  const { unit, date, time } = useDisplay();
  const facts = {
    Note: wholeNote(reading) ?? 'None',
    Limits: describeLimits(reading, unit, decimalsFor(reading.value, reading, unit)),
    Taken: `${date(reading)}, ${time(reading)}`,
    User: reading.userName,
    ...(reading.location && { Location: reading.location }),
    Source:
      reading.source === 'manual' ? 'Manual entry' : ['Probe', reading.probeName].filter(Boolean).join(': '),
    Backup: practice ? 'Practice is never backed up' : BACKUP_WORDS[reading.syncState],
  };
  return (
    <View className="rounded-row bg-card px-4">
      {Object.entries(facts).map(([name, fact], index) => (
        <View
          key={name}
          accessible
          className={`flex-row flex-wrap gap-x-4 py-3 ${index > 0 ? 'border-t border-hairline' : ''}`}
        >
          <AppText tone="muted" className="min-w-[4.5rem]">
            {name}
          </AppText>
          <AppText selectable className="min-w-[10rem] flex-1">
            {fact}
          </AppText>
        </View>
      ))}
    </View>
  );
}
