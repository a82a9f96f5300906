import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/useToast';
import type { ProfileForm } from '../../domain/checklist/form';
import type { ProfileHeading } from '../../domain/profile/profile';
import { useServices } from '../../hooks/useServices';
import { describeError } from '../../language/errors';
import { DeleteProfileDialog } from './DeleteProfileDialog';

interface ProfileActionsProps {
  stored: ProfileHeading | null;
  /** The form as it stands, or nothing after showing its faults. */
  check(): ProfileForm | undefined;
  onDeleted(): void;
}

/** They stand in the header, so that no list is in their way. */
export function ProfileActions({ stored, check, onDeleted }: ProfileActionsProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { checklists } = useServices();
  const [deleting, setDeleting] = useState(false);
  const exporting = useMutation({
    mutationFn: checklists.exportForm,
    onSuccess: ({ name, handover }) =>
      handover === 'downloaded' && toast(t('profile.export.downloaded', { name })),
  });

  function exportForm() {
    const form = check();
    if (form) exporting.mutate(form);
  }

  return (
    <>
      <IconButton
        icon="ios-share"
        label={t('profile.export.button')}
        disabled={exporting.isPending}
        onPress={exportForm}
      />
      {stored && (
        <IconButton
          icon="delete-outline"
          label={t('profile.delete.button')}
          onPress={() => setDeleting(true)}
        />
      )}
      {exporting.error && (
        <Dialog
          title={t('profile.export.failed')}
          text={describeError(exporting.error, t)}
          onDismiss={exporting.reset}
          footer={<Button label={t('profile.button.ok')} onPress={exporting.reset} />}
        />
      )}
      {stored && deleting && (
        <DeleteProfileDialog profile={stored} onDeleted={onDeleted} onCancel={() => setDeleting(false)} />
      )}
    </>
  );
}
