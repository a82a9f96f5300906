import { useState } from 'react';

import { Field } from '../../../components/Field';
import { userNameField } from '../../../domain/basics/fields';
import { faultOf, isBlank } from '../../../domain/checklist/checklist';

/** A new profile can store no reading until it has a user, so it is asked for one. */
export function useFirstUser(asked: boolean) {
  const [text, setText] = useState('');
  const checked = asked && !isBlank(text) ? userNameField.safeParse(text) : undefined;
  return {
    name: checked?.data,
    faulty: checked?.success === false,
    field: asked && (
      <Field
        label="First user"
        placeholder="Who takes the readings?"
        autoCapitalize="words"
        autoCorrect={false}
        value={text}
        error={checked && faultOf(checked)}
        onChangeText={setText}
      />
    ),
  };
}
