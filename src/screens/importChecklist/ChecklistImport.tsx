import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { AppText } from '../../components/AppText';
import { ENTRY_NOUN, LIST_NAMES, type Checklist } from '../../domain/checklist/checklist';
import { describeSchedule } from '../../domain/checklist/group';
import { counted, someOf } from '../../domain/basics/text';
import { useNamesake } from '../../hooks/useNamesake';
import { ImportConfirmation } from './ImportConfirmation';
import { itemLine, ReviewList } from '../shared/checklist/ReviewList';

function Contents({ checklist }: { checklist: Checklist }) {
  const { listed } = useNamesake(checklist.name);
  return (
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
              ? `The ${list} stay as they are`
              : counted(checklist[list]?.length ?? 0, ENTRY_NOUN[list])}
          </AppText>
        ))}
      </View>
    </View>
  );
}

interface ChecklistImportProps {
  checklist: Checklist;
  ignoredKeys: string[];
  onChooseAnother(): void;
}

/** The review of a JSON checklist, which leaves nothing to ask. */
export function ChecklistImport({ checklist, ignoredKeys, onChooseAnother }: ChecklistImportProps) {
  const groups = (checklist.groups ?? []).map((group) => ({
    title: group.name,
    detail: group.times ? describeSchedule(group) : 'No times are given',
  }));
  return (
    <ImportConfirmation checklist={checklist} onChooseAnother={onChooseAnother}>
      {({ after, effects, footer }) => (
        <ReviewList
          title="Import checklist"
          sections={{ Items: after.map(itemLine), Groups: groups }}
          footer={footer}
          header={
            <>
              <Contents checklist={checklist} />
              {checklist.items.length === 0 && (
                <Notice
                  look="caution"
                  text="This checklist has no items"
                  detail="There will be nothing to measure."
                />
              )}
              {ignoredKeys.length > 0 && (
                <Notice
                  look="caution"
                  text={`${counted(ignoredKeys.length, 'key')} ignored`}
                  detail={`Check the spelling of ${someOf(ignoredKeys, 12)}.`}
                />
              )}
              {effects}
            </>
          }
        />
      )}
    </ImportConfirmation>
  );
}
