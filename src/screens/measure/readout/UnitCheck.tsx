import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { formatTemperature } from '../../../domain/basics/temperature';
import { useLink, useLinkState } from '../../../hooks/useLink';
import { useSideStep } from '../../../hooks/useMeasuring';
import { useLayout } from '../../../theme/layout';

/** Nobody knows for sure what an instrument set to °F sends. A wrong guess would pass 140 °F food as 140 °C. */
export function UnitCheck({ state }: { state: 'needed' | 'differs' }) {
  const { t } = useTranslation();
  const link = useLink();
  const { cramped } = useLayout();
  const sample = useLinkState((now) => now.sample);
  const [open, setOpen] = useState(false);
  useSideStep(open);

  const answerButton = (agrees: boolean) => (
    <Button
      look={agrees ? 'main' : 'outline'}
      label={t(agrees ? 'measuring.unitCheck.yes' : 'measuring.unitCheck.no')}
      disabled={!sample}
      onPress={() => {
        link.answerUnitCheck(agrees);
        setOpen(false);
      }}
    />
  );

  return (
    <>
      <Notice
        look="caution"
        text={t(`measuring.unitCheck.${state}`)}
        action={{ label: t('measuring.unitCheck.open'), onPress: () => setOpen(true) }}
      />
      {open && (
        <Dialog
          title={t('measuring.unitCheck.title')}
          text={t('measuring.unitCheck.text')}
          onDismiss={() => setOpen(false)}
          footer={
            <>
              {answerButton(true)}
              {answerButton(false)}
            </>
          }
        >
          <AppText kind={cramped ? 'headline' : 'display'} className="text-center">
            {sample ? formatTemperature(sample.value, 'F') : '– –'}
          </AppText>
        </Dialog>
      )}
    </>
  );
}
