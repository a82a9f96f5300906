import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { Section } from '../../components/Section';
import type { Profile, Recipient } from '../../domain/profile/profile';
import { useServices } from '../../hooks/useServices';

export function RecipientList({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { exports } = useServices();
  const toggle = useMutation({
    mutationFn: ({ id, selected }: Recipient) => exports.tickRecipient(profile.id, id, !selected),
  });
  return (
    <Section title={t('export.email.recipients')}>
      <ErrorNotice text={t('export.email.tickFailed')} error={toggle.error} />
      {profile.recipients.map((recipient) => (
        <ListRow
          key={recipient.id}
          title={recipient.email}
          choice={{ role: 'checkbox', checked: recipient.selected }}
          onPress={() => toggle.mutate(recipient)}
        />
      ))}
    </Section>
  );
}
