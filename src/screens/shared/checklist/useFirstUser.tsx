import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../../components/Field';
import { userNameField } from '../../../domain/basics/fields';
import { isBlank } from '../../../domain/checklist/checklist';
import { faultOf } from '../../../domain/checklist/fault';
import { describeFault } from '../../../language/checklist';

/** A new profile can store no reading until it has a user, so it is asked for one. */
export function useFirstUser(asked: boolean) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const checked = asked && !isBlank(text) ? userNameField.safeParse(text) : undefined;
  return {
    name: checked?.data,
    faulty: checked?.success === false,
    field: asked && (
      <Field
        label={t('checklist.review.firstUser')}
        placeholder={t('checklist.review.firstUserHint')}
        autoCapitalize="words"
        autoCorrect={false}
        value={text}
        error={checked && describeFault(faultOf(checked), t)}
        onChangeText={setText}
      />
    ),
  };
}
