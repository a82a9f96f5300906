import { QueryClient, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FaultFrame } from '../../components/FaultScreen';
import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/Notice';

interface LostRecordsScreenProps {
  loss: 'damaged' | 'emptied';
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
  const { t } = useTranslation();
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
      <FaultFrame title={t(`errors.lost.${loss}.title`)} text={t(`errors.lost.${loss}.text`)}>
        <ErrorNotice text={t('errors.lost.failed')} error={step.error} />
        <Button
          label={t('errors.lost.startAgain')}
          onPress={() => (damaged ? setAsking(true) : step.mutate(startAfresh))}
        />
        {damaged && (
          <Button look="outline" label={t('errors.lost.tryToOpen')} onPress={() => step.mutate(openAnyway)} />
        )}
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
          onConfirm={() => step.mutate(startAfresh)}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
