import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { describeLimitNews } from '../../language/limitNews';
import { formatAgainst, resultWord } from '../../domain/basics/limits';
import { describeDeletion } from '../../domain/readings/remarks';
import { counted } from '../../domain/basics/text';
import type { FiledProfile } from '../../hooks/useBackupFile';
import { useDisplay } from '../../hooks/useSettings';

interface FiledProfileRowProps {
  profile: FiledProfile;
  unticked?: boolean;
  sameKitchen?: boolean;
  onToggle(): void;
}

function describeAdditions({ additions, addsTo }: FiledProfile) {
  if (addsTo.length === 0) return 'New to this device';
  if (additions.readings + additions.others === 0) return 'All on this device already';
  return `Adds ${counted(additions.readings, 'reading')} and ${counted(additions.others, 'other change')}`;
}

/** A profile in a backup file, and below it whatever restoring it would alter on this device. */
export function FiledProfileRow({ profile, unticked, sameKitchen, onToggle }: FiledProfileRowProps) {
  const { t } = useTranslation();
  const display = useDisplay();
  const { unit } = display;
  const { name, location, readings, additions, addsTo, namesake } = profile;
  const joining = sameKitchen ? namesake : undefined;
  const { limitChanges } = joining ?? profile;

  const effect = joining ? `Joins "${joining.name}" on this device` : describeAdditions(profile);
  const deletions = additions.struckOut.map(
    ({ reading, deletion }) =>
      `${reading.label}, ${formatAgainst(reading.value, reading, unit)} (${resultWord(reading.result)}), ${display.date(reading)} ${display.time(reading)}. ${describeDeletion(deletion)}`,
  );
  const unlisted = additions.deletions - deletions.length;
  if (deletions.length > 0 && unlisted > 0) deletions.push(`And ${unlisted} more`);

  return (
    <View className="gap-2">
      <ListRow
        title={name}
        detail={`${[location, counted(readings, 'reading')].filter(Boolean).join(' · ')}\n${effect}`}
        choice={{ role: 'checkbox', checked: !unticked }}
        onPress={onToggle}
      />
      {!unticked && (
        <>
          {profile.partial && (
            <Notice
              look="caution"
              text="The file holds only part of this record"
              detail="It was saved before a restore had finished."
            />
          )}
          {addsTo.length > 1 && (
            <Notice look="caution" text="Joins profiles on this device" detail={addsTo.join('\n')} />
          )}
          {limitChanges.length > 0 && (
            <Notice
              look="caution"
              text={`Changes the limits of ${counted(limitChanges.length, 'item')}`}
              detail={limitChanges.map((change) => describeLimitNews(change, unit, t)).join('\n')}
            />
          )}
          {additions.deletions > 0 && (
            <Notice
              look={deletions.length > 0 ? 'caution' : 'plain'}
              icon="delete-outline"
              text={`Brings ${counted(additions.deletions, 'deletion')}`}
              detail={deletions.join('\n')}
            />
          )}
        </>
      )}
    </View>
  );
}
