import { QueryClient, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FaultFrame } from '../../components/FaultFrame';
import { Notice } from '../../components/Notice';
import { AppText } from '../../components/AppText';

const RESTORE = 'Start afresh, then restore from a backup file or your backup server.';

const WORDS = {
  damaged: {
    title: 'The records are damaged',
    text: `Some or all of the database on this device cannot be read. ${RESTORE} If it still opens, first save a backup file or export what you can.`,
  },
  emptied: {
    title: 'The records are gone',
    text: `This device held readings, and its database is now empty. The system has cleared it, or the file was damaged. ${RESTORE}`,
  },
};

interface LostRecordsScreenProps {
  loss: keyof typeof WORDS;
  /** In SQLite's words. */
  symptom?: string;
  startAfresh(): Promise<void>;
  openAnyway(): Promise<void>;
  onSettled(): void;
}

/** Shown in place of the whole app, before any service exists. */
export function LostRecordsScreen({
  loss,
  symptom,
  startAfresh,
  openAnyway,
  onSettled,
}: LostRecordsScreenProps) {
  const [client] = useState(() => new QueryClient());
  const [asking, setAsking] = useState(false);
  const step = useMutation(
    {
      mutationFn: (work: () => Promise<void>) => work(),
      networkMode: 'always',
      onSuccess: onSettled,
      onError: () => setAsking(false),
    },
    client,
  );
  const damaged = loss === 'damaged';

  return (
    <>
      <FaultFrame {...WORDS[loss]}>
        {step.error && <Notice look="alarm" text="That did not work" detail={step.error.message} />}
        <Button label="Start afresh" onPress={() => (damaged ? setAsking(true) : step.mutate(startAfresh))} />
        {damaged && (
          <Button look="outline" label="Try to open them" onPress={() => step.mutate(openAnyway)} />
        )}
        {!!symptom && (
          <AppText kind="small" tone="muted" className="text-center">
            SQLite reports: {symptom}
          </AppText>
        )}
      </FaultFrame>
      {asking && (
        <ConfirmDialog
          danger
          title="Start with no records?"
          text="The damaged database is set aside, in place of any earlier one. The app will not open it again, but Settings can save it for repair."
          confirmLabel="Set it aside"
          busy={step.isPending}
          onConfirm={() => step.mutate(startAfresh)}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
