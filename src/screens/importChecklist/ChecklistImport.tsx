import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { AppText } from '../../components/AppText';
import { LIST_NAMES, type Checklist } from '../../domain/checklist/checklist';
import { useNamesake } from '../../hooks/useChecklists';
import { someOf } from '../../language/common';
import { ImportReview } from './ImportReview';

/** The review of a JSON checklist, which leaves nothing to ask. */
export function ChecklistImport({ checklist, ignoredKeys }: { checklist: Checklist; ignoredKeys: string[] }) {
  const { t } = useTranslation();
  const { listed } = useNamesake(checklist.name);
  return (
    <ImportReview checklist={checklist}>
      <View className="gap-3 rounded-card bg-card p-4">
        <View>
          <AppText role="heading" aria-level={2} kind="headline">
            {checklist.name}
          </AppText>
          {!!checklist.location && <AppText tone="muted">{checklist.location}</AppText>}
        </View>
        <View className="flex-row flex-wrap gap-x-4 gap-y-1 border-t border-line pt-3">
          {LIST_NAMES.map((list) => (
            <AppText key={list}>
              {!checklist[list] && listed
                ? t(`checklist.import.kept.${list}`)
                : t(`checklist.count.${list}`, { count: checklist[list]?.length ?? 0 })}
            </AppText>
          ))}
        </View>
      </View>
      {checklist.items.length === 0 && (
        <Notice
          look="caution"
          text={t('checklist.import.noItems')}
          detail={t('checklist.import.noItemsText')}
        />
      )}
      {ignoredKeys.length > 0 && (
        <Notice
          look="caution"
          text={t('checklist.import.ignored', { count: ignoredKeys.length })}
          detail={t('checklist.import.checkSpelling', { keys: someOf(ignoredKeys, t, 12) })}
        />
      )}
    </ImportReview>
  );
}
