import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { LookalikeNotice } from '../../components/LookalikeNotice';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/useToast';
import type { Checklist } from '../../domain/checklist/checklist';
import { areNone, differences } from '../../domain/checklist/differences';
import { countFault, formOf } from '../../domain/checklist/form';
import { proposedForm, type Proposal } from '../../domain/checklist/proposal';
import { soleUnit } from '../../domain/checklist/summary';
import { unitSign } from '../../domain/basics/temperature';
import { useNamesake } from '../../hooks/useNamesake';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { ReplaceDialog } from './ReplaceDialog';

const preview = (proposal: Proposal) => proposedForm(proposal, () => '');

interface ImportConfirmationProps {
  checklist: Checklist;
  /** Something is still to be answered or mended. */
  unfinished?: boolean;
  onChooseAnother(): void;
  /** Lays out what the import would do, and its buttons. */
  children(parts: { effects: ReactNode; footer: ReactNode }): ReactNode;
}

/** Says what a checklist would do, and stores it on Confirm. */
export function ImportConfirmation({
  checklist,
  unfinished,
  onChooseAnother,
  children,
}: ImportConfirmationProps) {
  const navigation = useNavigation();
  const toast = useToast();
  const { unit } = useSettings();
  const { checklists, settings } = useServices();
  const { listed, profile: replaces, error: loadError } = useNamesake(checklist.name);
  const [asking, setAsking] = useState(false);
  const [switchUnit, setSwitchUnit] = useState(false);
  const [dropsExtras, setDropsExtras] = useState(false);
  const fileUnit = soleUnit(checklist.items);
  const proposal = { checklist, replaces: replaces ?? null, dropsExtras };

  const { keepsExtras, crowded } = useMemo(() => {
    if (!replaces) return {};
    const [kept, dropped] = [false, true].map((drops) =>
      preview({ checklist, replaces, dropsExtras: drops }),
    );
    return {
      keepsExtras: !areNone(differences(kept!, dropped!)),
      crowded: !dropsExtras && countFault(kept!),
    };
  }, [checklist, replaces, dropsExtras]);

  const saving = useMutation({
    mutationFn: () => checklists.confirm(proposal),
    onMutate: () => setAsking(false),
    async onSuccess(saved) {
      if (!saved) return;
      // The checklist is stored, and the unit holds for this run even if it cannot be kept.
      if (switchUnit && fileUnit) await settings.change({ unit: fileUnit }).catch(() => {});
      navigation.dispatch(StackActions.popToTop());
      toast(`Imported ${checklist.name}`);
    },
  });
  const error = saving.error ?? loadError;

  const effects = (
    <>
      {listed ? (
        <Notice
          look="caution"
          text={`Replaces the checklist of ${listed.name}`}
          detail="Its readings are kept."
        />
      ) : (
        <Notice text="Creates a new profile" />
      )}
      {keepsExtras && (
        <ListRow
          title="Clear groups, times, questions and cooling"
          detail="Only those that this file does not mention"
          choice={{ role: 'checkbox', checked: dropsExtras }}
          onPress={() => setDropsExtras(!dropsExtras)}
        />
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
    </>
  );
  const footer = (
    <>
      {error && <Notice look="alarm" text="Not saved. Nothing was changed." detail={error.message} />}
      {!!crowded && <Notice look="alarm" text={crowded} />}
      {saving.data === false && (
        <Notice
          look="caution"
          text="Not saved yet: the profiles have changed. Check this summary, then confirm again."
        />
      )}
      <Button
        label="Confirm"
        busy={saving.isPending || saving.data}
        disabled={unfinished || !!crowded || replaces === undefined}
        onPress={replaces ? () => setAsking(true) : saving.mutate}
      />
      <Button look="quiet" label="Choose another file" onPress={onChooseAnother} />
    </>
  );

  return (
    <>
      {children({ effects, footer })}
      {asking && listed && replaces && (
        <ReplaceDialog
          name={listed.name}
          readingCount={listed.readingCount}
          changes={differences(formOf(replaces), preview(proposal))}
          onConfirm={() => saving.mutate()}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
