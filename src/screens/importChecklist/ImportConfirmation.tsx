import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmDialog, DiscardDialog } from '../../components/ConfirmDialog';
import { ErrorNotice, Notice } from '../../components/Notice';
import { ListRow } from '../../components/ListRow';
import { LookalikeNotice } from '../../components/LookalikeNotice';
import { useToast } from '../../components/useToast';
import type { Checklist, ChecklistItem } from '../../domain/checklist/checklist';
import { countFault, formOf, proposedForm } from '../../domain/checklist/form';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNamesake } from '../../hooks/useChecklists';
import { useServices } from '../../hooks/useServices';
import { describeFault } from '../../language/checklist';
import { areNone, differences, type Differences } from '../../language/differences';
import { ChangeList } from '../shared/checklist/ChangeList';
import { useUnitOffer } from '../shared/checklist/useUnitOffer';

interface ReplaceDialogProps {
  name: string;
  readingCount: number;
  changes: Differences;
  onConfirm(): void;
  onCancel(): void;
}

function ReplaceDialog({ name, readingCount, changes, ...answers }: ReplaceDialogProps) {
  const { t } = useTranslation();
  const kept =
    readingCount > 0 ? t('checklist.replace.keeps', { count: readingCount }) : t('profile.editor.noReadings');
  return (
    <ConfirmDialog
      title={t('checklist.replace.title', { name })}
      text={areNone(changes) ? `${kept} ${t('checklist.replace.unchanged')}` : kept}
      confirmLabel={t('checklist.replace.confirm')}
      {...answers}
    >
      <ChangeList changes={changes} />
    </ConfirmDialog>
  );
}

interface ImportConfirmationProps {
  checklist: Checklist;
  /** Something is still to be answered or mended. */
  unfinished?: boolean;
  /** The user has entered something that leaving would lose. */
  answered?: boolean;
  onChooseAnother(): void;
  /** Lays out the items as they will be stored, what else the import would do, and its buttons. */
  children(parts: { after: ChecklistItem[]; effects: ReactNode; footer: ReactNode }): ReactNode;
}

/** Says what a checklist would do, and stores it on Confirm. */
export function ImportConfirmation({
  checklist,
  unfinished,
  answered = false,
  onChooseAnother,
  children,
}: ImportConfirmationProps) {
  const { t } = useTranslation();
  const guard = useLeaveGuard(answered);
  const toast = useToast();
  const { checklists } = useServices();
  const { listed, profile: replaces, error: loadError } = useNamesake(checklist.name);
  const [asking, setAsking] = useState(false);
  const [dropsExtras, setDropsExtras] = useState(false);
  const unitOffer = useUnitOffer(checklist.items);
  const proposal = { checklist, replaces: replaces ?? null, dropsExtras };

  const { after, keepsExtras } = useMemo(() => {
    const preview = (drops: boolean) =>
      proposedForm({ checklist, replaces: replaces ?? null, dropsExtras: drops }, () => '');
    const shown = preview(dropsExtras);
    return {
      after: shown,
      keepsExtras: !!replaces && !areNone(differences(shown, preview(!dropsExtras), t)),
    };
  }, [checklist, replaces, dropsExtras, t]);
  const crowded = describeFault(countFault(after), t);

  const saving = useMutation({
    mutationFn: () => checklists.confirm(proposal),
    onMutate: () => setAsking(false),
    async onSuccess(saved) {
      if (!saved) return;
      await unitOffer.apply();
      guard.finish();
      toast(t('checklist.import.done', { name: checklist.name }));
    },
  });
  const error = saving.error ?? loadError;

  const effects = (
    <>
      {listed ? (
        <Notice
          look="caution"
          text={t('checklist.import.replaces', { name: listed.name })}
          detail={t('checklist.import.readingsKept')}
        />
      ) : (
        <Notice text={t('checklist.import.creates')} />
      )}
      {keepsExtras && (
        <ListRow
          title={t('checklist.import.clear')}
          detail={t('checklist.import.clearText')}
          choice={{ role: 'checkbox', checked: dropsExtras }}
          onPress={() => setDropsExtras(!dropsExtras)}
        />
      )}
      {unitOffer.row}
      <LookalikeNotice items={checklist.items} />
    </>
  );
  const footer = (
    <>
      <ErrorNotice text={t('checklist.import.notSaved')} error={error} />
      {!!crowded && <Notice look="alarm" text={crowded} />}
      {saving.data === false && <Notice look="caution" text={t('checklist.import.outdated')} />}
      <Button
        label={t('checklist.import.confirm')}
        busy={saving.isPending || saving.data}
        disabled={unfinished || !!crowded || replaces === undefined}
        onPress={replaces ? () => setAsking(true) : saving.mutate}
      />
      <Button look="quiet" label={t('checklist.import.chooseAnother')} onPress={onChooseAnother} />
    </>
  );

  return (
    <>
      {children({ after: after.items, effects, footer })}
      {guard.asking && <DiscardDialog onDiscard={guard.leave} onKeep={guard.stay} />}
      {asking && listed && replaces && (
        <ReplaceDialog
          name={listed.name}
          readingCount={listed.readingCount}
          changes={differences(formOf(replaces), after, t)}
          onConfirm={() => saving.mutate()}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
