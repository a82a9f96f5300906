import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';

interface SameKitchenDialogProps {
  name: string;
  location: string;
  /** Where the other profile is. */
  source: 'backup' | 'file';
  onAnswer(same: boolean): void;
  onDismiss(): void;
}

export function SameKitchenDialog({ name, location, source, onAnswer, onDismiss }: SameKitchenDialogProps) {
  const { t } = useTranslation();
  const kitchen = [name, location].filter(Boolean).join(', ');
  return (
    <Dialog
      title={t('common.sameKitchen.title')}
      text={`${t(`common.sameKitchen.foundIn.${source}`, { kitchen })} ${t('common.sameKitchen.effect')}`}
      onDismiss={onDismiss}
      footer={
        <>
          <Button label={t('common.sameKitchen.same')} onPress={() => onAnswer(true)} />
          <Button look="outline" label={t('common.sameKitchen.apart')} onPress={() => onAnswer(false)} />
        </>
      }
    />
  );
}
