import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import type { Recipients } from '../../hooks/useRecipients';

/** The field comes first, so that a new row can never arrive under the finger that added it. */
export function RecipientList({ list, anyTicked, tick, tickError, address, type, add }: Recipients) {
  const { t } = useTranslation();
  const submit = () => address.blank || add();
  return (
    <>
      <Field
        label={t('export.email.address')}
        placeholder={t('export.email.addressPlaceholder')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={address.typed}
        error={address.error}
        hint={anyTicked ? undefined : t('export.email.needsRecipient')}
        suffix={<IconButton icon="add" label={t('export.email.addAddress')} onPress={submit} />}
        onChangeText={type}
        onSubmitEditing={submit}
      />
      {list.length > 0 && (
        <Section title={t('export.email.recipients')}>
          {tickError && <Notice look="alarm" text={t('export.email.tickFailed')} detail={tickError} />}
          {list.map(({ id, email, selected }) => (
            <ListRow
              key={id}
              title={email}
              choice={{ role: 'checkbox', checked: selected }}
              onPress={() => tick(id, !selected)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
