import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useToast } from '../../components/useToast';
import type { ProfileForm } from '../../domain/checklist/form';
import type { ProfileHeading } from '../../domain/profile';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { DeleteProfileDialog } from './DeleteProfileDialog';

interface ProfileActionsProps {
  stored: ProfileHeading | null;
  /** The form as it stands, or nothing after showing its faults. */
  check(): ProfileForm | undefined;
  onDeleted(): void;
}

export function ProfileActions({ stored, check, onDeleted }: ProfileActionsProps) {
  const toast = useToast();
  const { checklists } = useServices();
  const [deleting, setDeleting] = useState(false);

  const exporting = useAction(async () => {
    const form = check();
    if (!form) return;
    const { name, handover } = await checklists.exportForm(form);
    if (handover === 'downloaded') toast(`Downloaded ${name}`);
  });

  return (
    <Section title="This profile">
      <ListRow
        icon="ios-share"
        title="Export checklist"
        detail="A file to import on other devices"
        onPress={exporting.run}
      />
      {exporting.error && <Notice look="alarm" text="Not exported" detail={exporting.error} />}
      {stored && <ListRow icon="delete-outline" title="Delete profile" onPress={() => setDeleting(true)} />}
      {stored && deleting && (
        <DeleteProfileDialog profile={stored} onDeleted={onDeleted} onCancel={() => setDeleting(false)} />
      )}
    </Section>
  );
}
