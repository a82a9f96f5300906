import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { LookalikeNotice } from '../../components/LookalikeNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/useToast';
import { Words } from '../../components/Words';
import { ENTRY_NOUN, LIST_NAMES, type ListName } from '../../domain/checklist/checklist';
import { soleUnit, type Proposal } from '../../domain/checklist/summary';
import { unitSign } from '../../domain/temperature';
import { counted } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { ReplaceDialog } from './ReplaceDialog';

function countLine({ checklist, replaces }: Proposal, list: ListName) {
  const entries = checklist[list];
  return !entries && replaces
    ? `The ${list} stay as they are`
    : counted(entries?.length ?? 0, ENTRY_NOUN[list]);
}

export function ImportSummary({
  proposal,
  onChooseAnother,
}: {
  proposal: Proposal;
  onChooseAnother(): void;
}) {
  const { checklist, replaces } = proposal;
  const navigation = useNavigation();
  const toast = useToast();
  const { unit } = useSettings();
  const { checklists, settings } = useServices();
  const [outdated, setOutdated] = useState(false);
  const [asking, setAsking] = useState(false);
  const [switchUnit, setSwitchUnit] = useState(false);
  const fileUnit = soleUnit(checklist.items);

  const saving = useAction(async () => {
    setAsking(false);
    const saved = await checklists.confirm(proposal);
    setOutdated(!saved);
    if (!saved) return;
    // The checklist is stored, and the unit holds for this run even if it cannot be kept.
    if (switchUnit && fileUnit) await settings.change({ unit: fileUnit }).catch(() => {});
    navigation.dispatch(StackActions.popToTop());
    toast(`Imported ${checklist.name}`);
  });

  return (
    <Screen
      title="Import checklist"
      footer={
        <>
          {saving.error && (
            <Notice look="alarm" text="Not saved. Nothing was changed." detail={saving.error} />
          )}
          {outdated && (
            <Notice
              look="caution"
              text="Not saved yet: the profiles have changed. Check this summary, then confirm again."
            />
          )}
          <Button
            label="Confirm"
            busy={saving.busy}
            onPress={replaces ? () => setAsking(true) : saving.run}
          />
          <Button look="quiet" label="Choose another file" onPress={onChooseAnother} />
        </>
      }
    >
      <View className="gap-3 rounded-card bg-card p-4">
        <View>
          <Words role="heading" aria-level={2} kind="headline">
            {checklist.name}
          </Words>
          {!!checklist.location && <Words tone="muted">{checklist.location}</Words>}
        </View>
        <View className="gap-1 border-t border-line pt-3">
          {LIST_NAMES.map((list) => (
            <Words key={list}>{countLine(proposal, list)}</Words>
          ))}
        </View>
      </View>
      {replaces ? (
        <Notice
          look="caution"
          text={`Replaces the checklist of ${replaces.name}`}
          detail="Its readings are kept."
        />
      ) : (
        <Notice text="Creates a new profile" />
      )}
      {fileUnit && fileUnit !== unit && (
        <ListRow
          title={`Switch the app to ${unitSign(fileUnit)}`}
          detail={`Every limit in this file is in ${unitSign(fileUnit)}`}
          choice={{ role: 'checkbox', checked: switchUnit }}
          onPress={() => setSwitchUnit(!switchUnit)}
        />
      )}
      <LookalikeNotice items={checklist.items} />
      {asking && replaces && (
        <ReplaceDialog replaces={replaces} onConfirm={saving.run} onCancel={() => setAsking(false)} />
      )}
    </Screen>
  );
}
