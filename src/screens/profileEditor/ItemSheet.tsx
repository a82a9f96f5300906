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
  filledIn,
  inUnit,
  withFiguresKept,
  withTyped,
  type DraftField,
} from '../../domain/checklist/itemDraft';
import type { Group } from '../../domain/profile/profile';
import { unitSign, type Unit } from '../../domain/basics/temperature';
import { describeFault } from '../../language/checklist';
import { UnlikelyNotice } from '../shared/checklist/LimitNotices';
import { FormRowSheet, type RowEditing } from './FormRowSheet';
import { FieldRow } from './FieldRow';
import { ItemOptions } from './ItemOptions';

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

  function nameLimits({ low, high }: { low: string; high: string }) {
    const unit = unitSign(draft.unit);
    if (low && high) return t('common.limits.range', { low, high, unit });
    return t(`common.limits.${low ? 'low' : 'high'}`, { limit: `${low || high} ${unit}` });
  }

  const field = (name: DraftField, props: Partial<ComponentProps<typeof Field>>) => (
    <Field
      label={t(`profile.item.field.${name}`)}
      ref={(input) => void inputs.set(name, input)}
      value={draft.text[name]}
      error={tried ? describeFault(faults[name], t) : undefined}
      onChangeText={(text) => setDraft(withTyped(draft, name, text))}
      blurOnSubmit={false}
      {...props}
    />
  );
  const degrees = { number: true, suffix: <AppText tone="muted">{unitSign(draft.unit)}</AppText> };
  const limit = { ...degrees, placeholder: t('profile.item.noLimit') };
  const leadsTo = (next: DraftField) => ({
    returnKeyType: 'next' as const,
    onSubmitEditing: () => focus(next),
  });
  const contentOf = ({ text, unit, stages }: typeof draft) => JSON.stringify([text, unit, stages]);
  const retyped = contentOf(draft) !== contentOf(original);

  return (
    <FormRowSheet {...editing} list="items" retyped={retyped} check={check} onAdded={startNext}>
      {(submit) => (
        <>
          {field('label', { autoFocus: !stored, ...leadsTo('low') })}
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
            {field('low', { ...limit, ...leadsTo('high') })}
            {field('high', { ...limit, returnKeyType: 'done', onSubmitEditing: submit })}
          </FieldRow>
          {stored && row && !retyped && <UnlikelyNotice item={row} />}
          <Chips label={t('profile.item.commonLimits')}>
            {COMMON_LIMITS[draft.unit].map((limits, index) => (
              <Chip
                key={index}
                label={nameLimits(limits)}
                onPress={() => setDraft(filledIn(draft, limits))}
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
