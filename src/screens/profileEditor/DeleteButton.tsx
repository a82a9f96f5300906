import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';

interface DeleteButtonProps {
  label: string;
  /** Of what is deleted. */
  name: string;
  consequence: string;
  onDelete(): void;
}

/** It asks first. */
export function DeleteButton({ label, name, consequence, onDelete }: DeleteButtonProps) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button look="quiet" icon="delete-outline" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          danger
          title={t('profile.entry.delete', { name })}
          text={consequence}
          confirmLabel={t('profile.button.delete')}
          onConfirm={onDelete}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
