import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type TextInput } from 'react-native';

import { MOST_CHARACTERS } from '../domain/basics/fields';
import { activeOnly, type User } from '../domain/profile/profile';
import { tidy } from '../domain/basics/text';
import { ChoiceSheet } from './ChoiceSheet';
import { Field } from './Field';
import { Icon } from './Icon';
import { AppText } from './AppText';

export interface SignerHandle {
  /** Puts the question, as a tap on the picker would. */
  ask(): void;
}

interface SignerPickerProps {
  /** The profile's users. Only the active ones are offered. */
  users: readonly User[];
  name: string | undefined;
  onChange(name: string | undefined): void;
  ref?: Ref<SignerHandle>;
}

/** The name that goes on a later note, a deletion or a sign-off. It is typed where the profile has no users. */
export function SignerPicker({ users, name, onChange, ref }: SignerPickerProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ ask: () => (field.current ? field.current.focus() : setOpen(true)) }));
  const choices = activeOnly(users).map((user) => ({ value: user.name, name: user.name }));
  if (choices.length === 0) {
    return (
      <Field
        ref={field}
        label={t('common.signer.question')}
        defaultValue={name}
        maxLength={MOST_CHARACTERS.userName}
        onChangeText={(typed) => onChange(tidy(typed) || undefined)}
      />
    );
  }
  const face = name ? t('common.signer.signedBy', { name }) : t('common.signer.question');
  return (
    <>
      <Pressable
        testID="signer"
        role="button"
        aria-label={face}
        onPress={() => setOpen(true)}
        className={`min-h-12 flex-row items-center gap-3 rounded-field border bg-control px-4 active:bg-raised ${name ? 'border-control' : 'border-action'}`}
      >
        <Icon name="person-outline" size={24} />
        <AppText kind="title" numberOfLines={2} className="flex-1">
          {face}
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
            onChange(chosen);
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
