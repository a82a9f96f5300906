import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Dialog } from '../../../components/Dialog';
import { DiscardDialog } from '../../../components/DiscardDialog';
import { Field } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { StepSheet } from '../../../components/StepSheet';
import { AppText } from '../../../components/AppText';
import { readManualEntry } from '../../../domain/measuring/manualEntry';
import { unitSign, type MilliC } from '../../../domain/basics/temperature';
import { useSelection, useSideStep, useUser } from '../../../hooks/useMeasuring';
import { useServices } from '../../../hooks/useServices';
import { useDisplay } from '../../../hooks/useSettings';
import { describeBreach } from '../../../language/common';
import { AccuracyCaution } from '../AccuracyCaution';
import { UserBox } from '../pickers/UserBox';
import { describeTarget } from '../readout/describeTarget';

export function ManualEntrySheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { measuring } = useServices();
  const { profile, subject } = useSelection();
  const user = useUser();
  useSideStep();
  const { unit } = useDisplay();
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
        title="Manual entry"
        onDismiss={text.trim() ? () => setDiscarding(true) : onClose}
        footer={
          <ButtonRow>
            <Button look="outline" label="Cancel" onPress={onClose} />
            <Button label="Store Reading" disabled={!user} onPress={submit} />
          </ButtonRow>
        }
      >
        {!user && (
          <>
            <Notice look="caution" text="Choose a user again: the phone has been idle" />
            <UserBox />
          </>
        )}
        <Field
          testID="manual-value"
          label={`Temperature of ${subject?.label}`}
          number
          large
          autoFocus
          value={text}
          onChangeText={(typed) => {
            setText(typed);
            setSubmitted(false);
          }}
          onSubmitEditing={submit}
          error={submitted && 'error' in entry ? entry.error : undefined}
          hint={subject ? describeTarget(subject, unit) : undefined}
          suffix={<AppText kind="display">{unitSign(unit)}</AppText>}
        />
        {breach && <Notice look="alarm" text={breach.alert} />}
        {profile && !subject?.water && <AccuracyCaution profileId={profile.id} probeId={null} />}
      </StepSheet>
      {discarding && <DiscardDialog onDiscard={onClose} onKeep={() => setDiscarding(false)} />}
      {submitted && 'asFahrenheit' in entry && (
        <Dialog
          title={`Did you mean ${entry.degrees} °F?`}
          text={`The app is set to °C, and ${entry.degrees} °C is hotter than boiling water.`}
          onDismiss={() => setSubmitted(false)}
          footer={
            <>
              <Button
                look="outline"
                label={`Store as ${entry.degrees} °F`}
                onPress={() => store(entry.asFahrenheit)}
              />
              <Button
                look="outline"
                label={`Store as ${entry.degrees} °C`}
                onPress={() => store(entry.value)}
              />
              <Button look="quiet" label="Change the value" onPress={() => setSubmitted(false)} />
            </>
          }
        />
      )}
    </>
  );
}
