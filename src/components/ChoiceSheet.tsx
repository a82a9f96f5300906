import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { searchKey } from '../domain/basics/text';
import { Button } from './Button';
import { Field } from './Field';
import { ListRow } from './ListRow';
import { StepSheet } from './StepSheet';
import { AppText } from './AppText';

interface ChoiceSheetProps<Value> {
  title: string;
  choices: { value: Value; name: string; detail?: string }[];
  chosen: Value;
  onChoose(value: Value): void;
  onDismiss(): void;
}

const SEARCH_FROM = 12;
// A sheet draws all of its rows at once.
const PAGE = 60;

/** One of a list, which can be searched when it is long. */
export function ChoiceSheet<Value>({ title, choices, chosen, onChoose, onDismiss }: ChoiceSheetProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(PAGE);
  const wanted = searchKey(search);
  const matches = choices.filter(({ name }) => searchKey(name).includes(wanted));
  const unshown = matches.length - shown;
  return (
    <StepSheet
      title={title}
      onDismiss={onDismiss}
      footer={
        choices.length >= SEARCH_FROM && (
          <Field
            hideLabel
            label={t('common.search')}
            placeholder={t('common.search')}
            autoCorrect={false}
            value={search}
            onChangeText={setSearch}
          />
        )
      }
    >
      <View role="radiogroup" aria-label={title} className="gap-2">
        {matches.slice(0, shown).map(({ value, name, detail }) => (
          <ListRow
            key={String(value)}
            title={name}
            detail={detail}
            choice={{ role: 'radio', checked: value === chosen }}
            onPress={() => onChoose(value)}
          />
        ))}
      </View>
      {unshown > 0 && (
        <Button
          look="quiet"
          label={t('common.showMore', { more: unshown })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
      {matches.length === 0 && (
        <AppText kind="small" tone="muted" className="py-2 text-center">
          {t('common.nothingFound')}
        </AppText>
      )}
    </StepSheet>
  );
}
