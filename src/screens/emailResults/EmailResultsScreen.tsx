import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button, ButtonRow } from '../../components/Button';
import { DiscardDialog } from '../../components/ConfirmDialog';
import { ExportFooter } from '../../components/ExportFooter';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { ErrorNotice } from '../../components/Notice';
import { PendingScreen } from '../../components/Pending';
import { RecordCard } from '../../components/RecordCard';
import { Screen } from '../../components/Screen';
import type { Destination } from '../../domain/export/record';
import { useCsvDelivery, useRecordContents } from '../../hooks/useExports';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { describeError } from '../../language/errors';
import { summarise } from '../../reports/summary';
import { useLayout } from '../../theme/layout';
import { LagNotice } from '../shared/backup/LagNotice';
import { DeliveryNotice } from './DeliveryNotice';
import { RecipientList } from './RecipientList';

export function EmailResultsScreen({ route }: ScreenProps<'EmailResults'>) {
  const { filter } = route.params;
  const display = useDisplay();
  const { t } = display;
  const { exports } = useServices();
  const { cramped } = useLayout();
  const contents = useRecordContents(filter);
  const csv = useCsvDelivery(filter);
  const [typed, setTyped] = useState('');
  const typing = typed.trim() !== '';
  const guard = useLeaveGuard(typing);
  const add = useMutation({
    mutationFn: (_: { thenSend: boolean }) => exports.addRecipient(filter.profileId, typed),
    onSuccess(_, { thenSend }) {
      setTyped('');
      if (thenSend) csv.run('mail');
    },
  });
  if (!contents.data) return <PendingScreen title={t('export.email.title')} query={contents} />;

  const { profile } = contents.data;
  const anyTicked = profile.recipients.some(({ selected }) => selected);
  const addAddress = () => typing && add.mutate({ thenSend: false });
  // An address that is typed and not yet added is meant to get the mail too.
  const send = () => (typing ? add.mutate({ thenSend: true }) : csv.run('mail'));

  function onType(text: string) {
    add.reset();
    setTyped(text);
  }

  const buttonFor = (destination: Destination) => ({
    busy: csv.busy && csv.input === destination,
    disabled: csv.busy && csv.input !== destination,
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
          {add.variables?.thenSend && <ErrorNotice text={t('export.email.badAddress')} error={add.error} />}
          <DeliveryNotice {...csv} />
          {!cramped && otherWays}
          <Button
            icon="mail-outline"
            label={t('export.email.send')}
            {...buttonFor('mail')}
            {...(!typing && !anyTicked && { disabled: true })}
            onPress={send}
          />
        </ExportFooter>
      }
    >
      <LagNotice practice={profile.practice} />
      <RecordCard summary={summarise(filter, contents.data, display)} />
      {/* The field comes first, so that a new row can never arrive under the finger that added it. */}
      <Field
        label={t('export.email.address')}
        placeholder={t('export.email.addressPlaceholder')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={typed}
        error={add.error ? describeError(add.error, t) : undefined}
        hint={anyTicked ? undefined : t('export.email.needsRecipient')}
        suffix={<IconButton icon="add" label={t('export.email.addAddress')} onPress={addAddress} />}
        onChangeText={onType}
        onSubmitEditing={addAddress}
      />
      {profile.recipients.length > 0 && <RecipientList profile={profile} />}
      {cramped && otherWays}
      {guard.asking && <DiscardDialog onDiscard={guard.leave} onKeep={guard.stay} />}
    </Screen>
  );
}
