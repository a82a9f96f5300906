import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type TextInput } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { MOST_CHARACTERS } from '../../../domain/basics/fields';
import { tidy } from '../../../domain/basics/text';
import { activeOnly, type Profile } from '../../../domain/profile/profile';
import { useCurrentUser } from '../../../hooks/useMeasuring';

/**
 * The name that goes on a later note, a deletion or a sign-off. It starts as the user on Measure, unless the choice
 * must be `deliberate`. Where the profile has no users, the name is typed.
 */
export function useSigner({ id, users }: Profile, deliberate = false) {
  const { t } = useTranslation();
  const current = useCurrentUser(id);
  const [name, setName] = useState(deliberate ? undefined : current?.name);
  const [open, setOpen] = useState(false);
  const field = useRef<TextInput>(null);
  const choices = activeOnly(users).map((user) => ({ value: user.name, name: user.name }));
  const label = name ? t('common.signer.signedBy', { name }) : t('common.signer.question');
  const ask = () => (field.current ? field.current.focus() : setOpen(true));

  const nameField = (
    <Field
      ref={field}
      label={t('common.signer.question')}
      defaultValue={name}
      maxLength={MOST_CHARACTERS.userName}
      onChangeText={(typed) => setName(tidy(typed) || undefined)}
    />
  );
  const nameList = (
    <>
      <Pressable
        testID="signer"
        role="button"
        aria-label={label}
        onPress={ask}
        className={`min-h-12 flex-row items-center gap-3 rounded-field border bg-control px-4 active:bg-raised ${name ? 'border-control' : 'border-action'}`}
      >
        <Icon name="person-outline" size={24} />
        <AppText kind="title" numberOfLines={2} className="flex-1">
          {label}
        </AppText>
        <Icon name="expand-more" size={24} />
      </Pressable>
      {open && (
        <ChoiceSheet
          title={t('common.signer.question')}
          choices={choices}
          chosen={name}
          onChoose={(chosen) => {
            setOpen(false);
            setName(chosen);
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );

  return {
    picker: choices.length > 0 ? nameList : nameField,
    /** Takes the step under that name, or asks for one. */
    signed: (step: (by: string) => void) => (name ? step(name) : ask()),
  };
}
