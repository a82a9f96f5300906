import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import type { Recipients } from '../../hooks/useRecipients';

/** The field comes first, so that a new row can never arrive under the finger that added it. */
export function RecipientList({ list, anyTicked, tick, tickError, address, type, add }: Recipients) {
  const submit = () => address.blank || add();
  return (
    <>
      <Field
        label="E-mail address"
        placeholder="Add an address"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={address.typed}
        error={address.error}
        hint={anyTicked ? undefined : 'Tick or add at least one recipient to send.'}
        suffix={<IconButton icon="add" label="Add address" onPress={submit} />}
        onChangeText={type}
        onSubmitEditing={submit}
      />
      {list.length > 0 && (
        <Section title="Recipients">
          {tickError && <Notice look="alarm" text="The tick was not saved" detail={tickError} />}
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
