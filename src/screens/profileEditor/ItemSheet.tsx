import type { TFunction } from 'i18next';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '../../components/Button';
import { Chip, Chips } from '../../components/Chip';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { UnitSegments } from '../../components/Segments';
import { AppText } from '../../components/AppText';
import type { ItemFormRow } from '../../domain/checklist/form';
import { allGroups } from '../../domain/checklist/group';
import {
  blankDraft,
  checkDraft,
  COMMON_LIMITS,
  conversionsIn,
  draftOf,
  inUnit,
  withChoice,
  withFiguresKept,
  withTyped,
  type DraftField,
  type ReadyChoice,
} from '../../domain/checklist/itemDraft';
import type { Group } from '../../domain/profile/profile';
import { unitSign, type Unit } from '../../domain/basics/temperature';
import { describeFault } from '../../language/checklist';
import { UnlikelyNotice } from '../shared/checklist/LimitNotices';
import { FormRowSheet, type RowEditing } from './FormRowSheet';
import { FieldRow } from './FieldRow';
import { ItemOptions } from './ItemOptions';

function nameChoice({ figures: { low, high }, unit }: ReadyChoice, t: TFunction) {
  if (low != null && high != null) return t('common.limits.range', { low, high, unit: unitSign(unit) });
  return t(`common.limits.${low == null ? 'high' : 'low'}`, { limit: `${low ?? high} ${unitSign(unit)}` });
}

interface ItemSheetProps extends RowEditing<ItemFormRow> {
  groups: Group[];
  usualUnit: Unit;
}

export function ItemSheet({ groups, usualUnit, ...editing }: ItemSheetProps) {
  const { t } = useTranslation();
  const { rows, id } = editing;
  const lists = { items: [...rows], groups };
  const stored = rows.find((row) => row.id === id);
  const [original, setOriginal] = useState(() => (stored ? draftOf(stored) : blankDraft(usualUnit)));
  const [draft, setDraft] = useState(original);
  const [tried, setTried] = useState(false);
  const [unfolded, setUnfolded] = useState(!!(stored?.group ?? stored?.ask ?? stored?.cooling));
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const { row, faults } = checkDraft(lists, id, draft);
  const conversions = conversionsIn(draft).map(({ figure, degrees, unit }) =>
    t('profile.item.converted', {
      was: `${degrees} ${unitSign(unit)}`,
      now: `${draft.text[figure]} ${unitSign(draft.unit)}`,
    }),
  );
  const focus = (field: string) => inputs.get(field)?.focus();

  function check() {
    setTried(true);
    // Brings the first fault into view: with large text or a keyboard, it may be below the fold.
    const [faulty] = Object.entries(faults).find(([, fault]) => fault) ?? [];
    if (faulty) focus(faulty);
    return row;
  }

  // The limits are not carried over: a food must never get another's by a slip.
  function startNext() {
    const blank = blankDraft(draft.unit, draft.text.group);
    setOriginal(blank);
    setDraft(blank);
    setTried(false);
    focus('label');
  }

  const field = (name: DraftField, props: ComponentProps<typeof Field>) => (
    <Field
      ref={(input) => void inputs.set(name, input)}
      value={draft.text[name]}
      error={tried ? describeFault(faults[name], t) : undefined}
      onChangeText={(text) => setDraft(withTyped(draft, name, text))}
      blurOnSubmit={false}
      {...props}
    />
  );
  const degrees = { number: true, suffix: <AppText tone="muted">{unitSign(draft.unit)}</AppText> };
  const leadsTo = (next: DraftField) => ({
    returnKeyType: 'next' as const,
    onSubmitEditing: () => focus(next),
  });
  const contentOf = ({ text, unit, stages }: typeof draft) => JSON.stringify([text, unit, stages]);

  return (
    <FormRowSheet
      {...editing}
      list="items"
      retyped={contentOf(draft) !== contentOf(original)}
      check={check}
      onAdded={startNext}
    >
      {(submit) => (
        <>
          {field('label', { label: t('profile.item.label'), autoFocus: !stored, ...leadsTo('low') })}
          <UnitSegments
            label={t('profile.item.unit')}
            value={draft.unit}
            onChange={(unit) => setDraft(inUnit(draft, unit))}
          />
          {conversions.length > 0 && (
            <Notice
              look="caution"
              text={conversions.join(', ')}
              action={{
                label: t('profile.item.keepFigures'),
                onPress: () => setDraft(withFiguresKept(draft)),
              }}
            />
          )}
          <FieldRow>
            {field('low', {
              label: t('profile.item.low'),
              placeholder: t('profile.item.noLimit'),
              ...degrees,
              ...leadsTo('high'),
            })}
            {field('high', {
              label: t('profile.item.high'),
              placeholder: t('profile.item.noLimit'),
              ...degrees,
              returnKeyType: 'done',
              onSubmitEditing: submit,
            })}
          </FieldRow>
          {stored && row && contentOf(draft) === contentOf(original) && <UnlikelyNotice item={row} />}
          <Chips label={t('profile.item.commonLimits')}>
            {COMMON_LIMITS[draft.unit].map((choice, index) => (
              <Chip
                key={index}
                label={nameChoice(choice, t)}
                onPress={() => setDraft(withChoice(draft, choice))}
              />
            ))}
          </Chips>
          {unfolded ? (
            <ItemOptions
              draft={draft}
              groupNames={allGroups(lists).map(({ name }) => name)}
              field={field}
              degrees={degrees}
              onChange={setDraft}
            />
          ) : (
            <Button
              look="quiet"
              icon="expand-more"
              label={t('profile.item.more')}
              onPress={() => setUnfolded(true)}
            />
          )}
        </>
      )}
    </FormRowSheet>
  );
}
