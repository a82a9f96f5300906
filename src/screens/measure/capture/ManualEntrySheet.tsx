import { useState } from 'react';

import { Button, ButtonRow } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { DiscardDialog } from '../../../components/ConfirmDialog';
import { Field } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { StepSheet } from '../../../components/StepSheet';
import { AppText } from '../../../components/AppText';
import { readManualEntry } from '../../../domain/measuring/manualEntry';
import { unitSign, type MilliC } from '../../../domain/basics/temperature';
import { useMeasuring, useSelection, useSideStep, useUser } from '../../../hooks/useMeasuring';
import { useDisplay } from '../../../hooks/useSettings';
import { describeBreach, describeRange } from '../../../language/common';
import { nameOf } from '../../../language/measuring';
import { AccuracyCaution } from '../Guidance';
import { UserBox } from '../pickers/UserBox';
import { describeTarget } from '../readout/Readout';

export function ManualEntrySheet({ onClose }: { onClose(): void }) {
  const measuring = useMeasuring();
  const { profile, subject } = useSelection();
  const user = useUser();
  useSideStep();
  const display = useDisplay();
  const { t, unit } = display;
  const [text, setText] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const [discarding, setDiscarding] = useState(false);

  const entry = readManualEntry(text, unit);
  const breach =
    subject && !subject.aim && 'value' in entry && describeBreach(entry.value, subject.limits, unit, t);

  function store(value: MilliC) {
    if (measuring.storeManual(value)) onClose();
    else setSubmitted(false);
  }

  function submit() {
    if ('value' in entry && !('asFahrenheit' in entry)) store(entry.value);
    else setSubmitted(true);
  }

  return (
    <>
      <StepSheet
        title={t('measuring.manualEntry')}
        onDismiss={text.trim() ? () => setDiscarding(true) : onClose}
        footer={
          <ButtonRow>
            <Button look="outline" label={t('common.cancel')} onPress={onClose} />
            <Button label={t('measuring.store.label')} disabled={!user} onPress={submit} />
          </ButtonRow>
        }
      >
        {!user && (
          <>
            <Notice look="caution" text={t('measuring.manual.idle')} />
            <UserBox />
          </>
        )}
        <Field
          testID="manual-value"
          label={t('measuring.manual.label', { label: subject ? nameOf(subject, t) : '' })}
          number
          large
          autoFocus
          value={text}
          onChangeText={(typed) => {
            setText(typed);
            setSubmitted(false);
          }}
          onSubmitEditing={submit}
          error={
            submitted && 'error' in entry
              ? t(`measuring.manual.${entry.error}`, { range: describeRange(unit, t) })
              : undefined
          }
          hint={subject ? describeTarget(subject, display) : undefined}
          suffix={<AppText kind="display">{unitSign(unit)}</AppText>}
        />
        {breach && <Notice look="alarm" text={breach.alert} />}
        {profile && !subject?.water && <AccuracyCaution profileId={profile.id} probeId={null} />}
      </StepSheet>
      {discarding && <DiscardDialog onDiscard={onClose} onKeep={() => setDiscarding(false)} />}
      {submitted && 'asFahrenheit' in entry && (
        <Dialog
          title={t('measuring.manual.meant', { degrees: entry.degrees })}
          text={t('measuring.manual.overBoiling', { degrees: entry.degrees })}
          onDismiss={() => setSubmitted(false)}
          footer={
            <>
              <Button
                look="outline"
                label={t('measuring.manual.storeAs', { degrees: entry.degrees, unit: unitSign('F') })}
                onPress={() => store(entry.asFahrenheit)}
              />
              <Button
                look="outline"
                label={t('measuring.manual.storeAs', { degrees: entry.degrees, unit: unitSign('C') })}
                onPress={() => store(entry.value)}
              />
              <Button look="quiet" label={t('measuring.manual.change')} onPress={() => setSubmitted(false)} />
            </>
          }
        />
      )}
    </>
  );
}
