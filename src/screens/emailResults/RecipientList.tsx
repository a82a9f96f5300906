import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import type { Recipients } from '../../hooks/useRecipients';

export function RecipientList({ list, anyTicked, tick, tickError, address, type, add }: Recipients) {
  return (
    <>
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
        suffix={<IconButton icon="add" label="Add address" onPress={add} />}
        onChangeText={type}
        onSubmitEditing={add}
      />
    </>
  );
}
