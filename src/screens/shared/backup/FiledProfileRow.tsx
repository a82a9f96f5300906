import type { TFunction } from 'i18next';
import { View } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { formatAgainst } from '../../../domain/basics/limits';
import { dotted, lines } from '../../../domain/basics/text';
import type { FiledProfile } from '../../../hooks/useBackupFile';
import { useDisplay } from '../../../hooks/useSettings';
import { describeEntries } from '../../../language/backup';
import { resultWord } from '../../../language/common';
import { describeLimitNews } from '../../../language/limitNews';
import { describeDeletion } from '../../../language/readings';

interface FiledProfileRowProps {
  profile: FiledProfile;
  unticked?: boolean;
  sameKitchen?: boolean;
  onToggle(): void;
}

function describeAdditions({ additions, addsTo }: FiledProfile, t: TFunction) {
  if (addsTo.length === 0) return t('backup.preview.isNew');
  const counts = describeEntries(additions, t);
  return counts ? t('backup.preview.adds', { counts }) : t('backup.preview.addsNothing');
}

/** A profile in a backup file, and below it whatever restoring it would alter on this device. */
export function FiledProfileRow({ profile, unticked, sameKitchen, onToggle }: FiledProfileRowProps) {
  const display = useDisplay();
  const { unit, t } = display;
  const { name, location, readings, additions, addsTo, namesake } = profile;
  const joining = sameKitchen ? namesake : undefined;
  const { limitChanges } = joining ?? profile;

  const effect = joining ? t('backup.preview.joins', { name: joining.name }) : describeAdditions(profile, t);
  const deletions = additions.struckOut.map(
    ({ reading, deletion }) =>
      `${reading.label}, ${formatAgainst(reading.value, reading, unit)} (${resultWord(reading.result, t)}), ${display.date(reading)} ${display.time(reading)}. ${describeDeletion(deletion, display)}`,
  );
  const unlisted = additions.deletions - deletions.length;
  if (deletions.length > 0 && unlisted > 0) deletions.push(t('backup.andMore', { more: unlisted }));

  return (
    <View className="gap-2">
      <ListRow
        title={name}
        detail={lines(dotted(location, t('backup.counts.readings', { count: readings })), effect)}
        choice={{ role: 'checkbox', checked: !unticked }}
        onPress={onToggle}
      />
      {!unticked && (
        <>
          {profile.partial && (
            <Notice
              look="caution"
              text={t('backup.preview.partial.title')}
              detail={t('backup.preview.partial.text')}
            />
          )}
          {addsTo.length > 1 && (
            <Notice look="caution" text={t('backup.preview.joinsSeveral')} detail={addsTo.join('\n')} />
          )}
          {limitChanges.length > 0 && (
            <Notice
              look="caution"
              text={t('backup.preview.limits', { count: limitChanges.length })}
              detail={limitChanges.map((change) => describeLimitNews(change, unit, t)).join('\n')}
            />
          )}
          {additions.deletions > 0 && (
            <Notice
              look={deletions.length > 0 ? 'caution' : 'plain'}
              icon="delete-outline"
              text={t('backup.preview.deletions', { count: additions.deletions })}
              detail={deletions.join('\n')}
            />
          )}
        </>
      )}
    </View>
  );
}
