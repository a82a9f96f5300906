import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../components/Button';
import { DiscardDialog } from '../../components/ConfirmDialog';
import { ExportFooter } from '../../components/ExportFooter';
import { Notice } from '../../components/Notice';
import { PendingScreen } from '../../components/Pending';
import { RecordCard } from '../../components/RecordCard';
import { Screen } from '../../components/Screen';
import type { Destination, RecordSummary } from '../../domain/export/record';
import type { Profile } from '../../domain/profile/profile';
import { useCsvDelivery, useRecord } from '../../hooks/useExports';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRecipients } from '../../hooks/useRecipients';
import { useLayout } from '../../theme/layout';
import { LagNotice } from '../shared/backup/LagNotice';
import { DeliveryNotice } from './DeliveryNotice';
import { RecipientList } from './RecipientList';

type Props = ScreenProps<'EmailResults'>;

export function EmailResultsScreen(props: Props) {
  const { t } = useTranslation();
  const record = useRecord(props.route.params.filter);
  return record.data ? (
    <EmailForm {...props} {...record.data} />
  ) : (
    <PendingScreen title={t('export.email.title')} query={record} />
  );
}

function EmailForm({ route, profile, summary }: Props & { profile: Profile; summary: RecordSummary }) {
  const { t } = useTranslation();
  const csv = useCsvDelivery(route.params.filter);
  const recipients = useRecipients(profile);
  const { cramped } = useLayout();
  const typing = !recipients.address.blank;
  const [sendTried, setSendTried] = useState(false);
  const guard = useLeaveGuard(typing);

  function send() {
    setSendTried(typing);
    // An address that is typed and not yet added is meant to get the mail too.
    if (typing) recipients.add(() => csv.run('mail'));
    else csv.run('mail');
  }

  const buttonFor = (destination: Destination) => ({
    busy: csv.busy && csv.destination === destination,
    disabled: csv.busy && csv.destination !== destination,
    onPress: () => csv.run(destination),
  });
  const otherWays = (
    <ButtonRow>
      <Button look="outline" icon="share" label={t('export.email.share')} {...buttonFor('share')} />
      <Button look="outline" icon="save-alt" label={t('export.email.save')} {...buttonFor('save')} />
    </ButtonRow>
  );

  return (
    <Screen
      title={t('export.email.title')}
      footer={
        <ExportFooter {...csv}>
          {/* Above a long list, the field and its error may be out of sight. */}
          {sendTried && recipients.address.error && (
            <Notice look="alarm" text={t('export.email.badAddress')} detail={recipients.address.error} />
          )}
          <DeliveryNotice {...csv} />
          {!cramped && otherWays}
          <Button
            icon="mail-outline"
            label={t('export.email.send')}
            {...buttonFor('mail')}
            {...(!typing && !recipients.anyTicked && { disabled: true })}
            onPress={send}
          />
        </ExportFooter>
      }
    >
      <LagNotice practice={profile.practice} />
      <RecordCard summary={summary} />
      <RecipientList {...recipients} />
      {cramped && otherWays}
      {guard.asking && <DiscardDialog onDiscard={guard.leave} onKeep={guard.stay} />}
    </Screen>
  );
}
