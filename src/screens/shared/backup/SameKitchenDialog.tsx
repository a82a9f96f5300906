import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import type { JoinPreview } from '../../../domain/journal/sameKitchen';
import { areNone, differences } from '../../../language/differences';
import { ChangeList } from '../checklist/ChangeList';

interface SameKitchenDialogProps {
  profile: { name: string; location: string };
  /** Where the other profile is. */
  source: 'backup' | 'file';
  preview: JoinPreview;
  onAnswer(same: boolean): void;
  onDismiss(): void;
}

export function SameKitchenDialog({ profile, source, preview, onAnswer, onDismiss }: SameKitchenDialogProps) {
  const { t } = useTranslation();
  const kitchen = [profile.name, profile.location].filter(Boolean).join(', ');
  const changes = differences(preview.before, preview.after, t);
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
    >
      <AppText>
        {t(areNone(changes) ? 'common.sameKitchen.changesNothing' : 'common.sameKitchen.changes')}
      </AppText>
      <ChangeList changes={changes} />
    </Dialog>
  );
}
