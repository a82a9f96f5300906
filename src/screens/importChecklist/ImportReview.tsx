import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmDialog, DiscardDialog } from '../../components/ConfirmDialog';
import { ErrorNotice, Notice } from '../../components/Notice';
import { ListRow } from '../../components/ListRow';
import { LookalikeNotice } from '../../components/LookalikeNotice';
import { useToast } from '../../components/useToast';
import type { Checklist } from '../../domain/checklist/checklist';
import { countFault, formOf, proposedForm } from '../../domain/checklist/form';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNamesake } from '../../hooks/useChecklists';
import { useServices } from '../../hooks/useServices';
import { describeFault, describeSchedule } from '../../language/checklist';
import { areNone, differences } from '../../language/differences';
import { ChangeList } from '../shared/checklist/ChangeList';
import { itemLine, ReviewList } from '../shared/checklist/ReviewList';
import { SpreadsheetReview } from '../shared/checklist/SpreadsheetReview';
import type { SpreadsheetState } from '../shared/checklist/useSpreadsheet';
import { useUnitOffer } from '../shared/checklist/useUnitOffer';

interface ImportReviewProps {
  checklist: Checklist;
  /** The spreadsheet that the checklist is made from, if any. */
  source?: SpreadsheetState;
  /** Something is still to be answered or mended. */
  unfinished?: boolean;
  /** The user has entered something that leaving would lose. */
  answered?: boolean;
  /** Stands above the items. */
  children: ReactNode;
}

/** Shows what a checklist would do, and stores it on Confirm. */
export function ImportReview({ checklist, source, unfinished, answered, children }: ImportReviewProps) {
  const { t } = useTranslation();
  const guard = useLeaveGuard(!!answered);
  const toast = useToast();
  const { checklists } = useServices();
  const { listed, profile: replaces, known, error: loadError } = useNamesake(checklist.name);
  const [asking, setAsking] = useState(false);
  const [dropsExtras, setDropsExtras] = useState(false);
  const unitOffer = useUnitOffer(checklist.items);

  const { after, keepsExtras } = useMemo(() => {
    const shown = proposedForm({ checklist, replaces, dropsExtras }, () => '');
    const other = replaces && proposedForm({ checklist, replaces, dropsExtras: !dropsExtras }, () => '');
    return { after: shown, keepsExtras: other && !areNone(differences(shown, other, t)) };
  }, [checklist, replaces, dropsExtras, t]);
  const changes = asking && replaces && differences(formOf(replaces), after, t);
  const count = listed?.readingCount;
  const kept = count ? t('checklist.replace.keeps', { count }) : t('profile.editor.noReadings');
  const crowded = describeFault(countFault(after), t);

  const saving = useMutation({
    mutationFn: () => checklists.confirm({ checklist, replaces, dropsExtras }),
    onMutate: () => setAsking(false),
    async onSuccess(saved) {
      if (!saved) return;
      await unitOffer.apply();
      guard.finish();
      toast(t('checklist.import.done', { name: checklist.name }));
    },
  });

  const header = (
    <>
      {children}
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
      <ErrorNotice text={t('checklist.import.notSaved')} error={saving.error ?? loadError} />
      {!!crowded && <Notice look="alarm" text={crowded} />}
      {saving.data === false && <Notice look="caution" text={t('checklist.import.outdated')} />}
      <Button
        label={t('checklist.import.confirm')}
        busy={saving.isPending || saving.data}
        disabled={unfinished || !!crowded || !known}
        onPress={replaces ? () => setAsking(true) : saving.mutate}
      />
      <Button look="quiet" label={t('checklist.import.chooseAnother')} onPress={checklists.choose} />
    </>
  );
  const frame = { title: t('checklist.import.title'), header, footer };
  const groups = after.groups.map((group) => ({ title: group.name, detail: describeSchedule(group, t) }));

  return (
    <>
      {source ? (
        <SpreadsheetReview {...frame} state={source} after={after.items} />
      ) : (
        <ReviewList {...frame} sections={{ items: after.items.map((item) => itemLine(item, t)), groups }} />
      )}
      {guard.asking && <DiscardDialog onDiscard={guard.leave} onKeep={guard.stay} />}
      {listed && changes && (
        <ConfirmDialog
          title={t('checklist.replace.title', { name: listed.name })}
          text={areNone(changes) ? `${kept} ${t('checklist.replace.unchanged')}` : kept}
          confirmLabel={t('checklist.replace.confirm')}
          onConfirm={() => saving.mutate()}
          onCancel={() => setAsking(false)}
        >
          <ChangeList changes={changes} />
        </ConfirmDialog>
      )}
    </>
  );
}
