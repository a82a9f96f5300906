import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { AppText } from '../../components/AppText';
import { formatTemperature } from '../../domain/basics/temperature';
import { useLink, useLinkState, useSideStep } from '../../hooks/useMeasuring';

/** Nobody knows for sure what an instrument set to °F sends. A wrong guess would pass 140 °F food as 140 °C. */
export function ConfirmUnitDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  useSideStep();
  const link = useLink();
  const sample = useLinkState((state) => state.sample);
  const answer = (agrees: boolean) => {
    link.answerUnitCheck(agrees);
    onClose();
  };
  return (
    <Dialog
      title={t('measuring.unitCheck.title')}
      text={t('measuring.unitCheck.text')}
      onDismiss={onClose}
      footer={
        <>
          <Button label={t('measuring.unitCheck.yes')} disabled={!sample} onPress={() => answer(true)} />
          <Button
            look="outline"
            label={t('measuring.unitCheck.no')}
            disabled={!sample}
            onPress={() => answer(false)}
          />
        </>
      }
    >
      <AppText kind="display" className="text-center">
        {sample ? formatTemperature(sample.value, 'F') : '– –'}
      </AppText>
    </Dialog>
  );
}
