import { QueryClient, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FaultFrame } from '../../components/FaultScreen';
import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/Notice';

type Loss = 'damaged' | 'emptied';
type WayOut = 'openAnyway' | 'startAfresh';

interface LostRecordsScreenProps {
  /** The symptom is in SQLite's words. */
  error: { loss: Loss; symptom?: string };
  recovery: Record<WayOut, (loss: Loss) => Promise<void>>;
  onSettled(): void;
}

/** Shown in place of the whole app, before any service exists. */
export function LostRecordsScreen({ error, recovery, onSettled }: LostRecordsScreenProps) {
  const { t } = useTranslation();
  const { loss, symptom } = error;
  const [client] = useState(() => new QueryClient());
  const [asking, setAsking] = useState(false);
  const step = useMutation(
    {
      mutationFn: (way: WayOut) => recovery[way](loss),
      networkMode: 'always',
      onSuccess: onSettled,
      onError: () => setAsking(false),
    },
    client,
  );
  const damaged = loss === 'damaged';

  return (
    <>
      <FaultFrame title={t(`errors.lost.${loss}.title`)} text={t(`errors.lost.${loss}.text`)}>
        {step.isError && <ErrorNotice text={t(`errors.lost.failed.${step.variables}`)} error={step.error} />}
        {damaged && <Button label={t('errors.lost.tryToOpen')} onPress={() => step.mutate('openAnyway')} />}
        <Button
          look={damaged ? 'outline' : 'main'}
          label={t('errors.lost.startAgain')}
          onPress={() => (damaged ? setAsking(true) : step.mutate('startAfresh'))}
        />
        {!!symptom && (
          <AppText kind="small" tone="muted" className="text-center">
            {t('errors.lost.symptom', { symptom })}
          </AppText>
        )}
      </FaultFrame>
      {asking && (
        <ConfirmDialog
          danger
          title={t('errors.lost.confirm.title')}
          text={t('errors.lost.confirm.text')}
          confirmLabel={t('errors.lost.confirm.button')}
          busy={step.isPending}
          onConfirm={() => step.mutate('startAfresh')}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
