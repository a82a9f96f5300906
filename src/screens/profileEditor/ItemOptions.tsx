import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips, ToggleChip } from '../../components/Chip';
import type { Field } from '../../components/Field';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { AppText } from '../../components/AppText';
import { withStages, withTyped, type DraftField, type ItemDraft } from '../../domain/checklist/itemDraft';
import { unitSign } from '../../domain/basics/temperature';
import { nameKey } from '../../domain/basics/text';
import { FieldRow } from './FieldRow';

type FieldProps = Partial<ComponentProps<typeof Field>>;

/** By their number of stages. */
const TIMINGS = ['none', 'oneStage', 'twoStages'] as const;

interface ItemOptionsProps {
  draft: ItemDraft;
  groupNames: string[];
  /** Draws one of the draft's fields. */
  field(name: DraftField, props: FieldProps): ReactNode;
  /** What makes a field a temperature. */
  degrees: FieldProps;
  onChange(draft: ItemDraft): void;
}

/** What an item may have besides its limits. */
export function ItemOptions({ draft, groupNames, field, degrees, onChange }: ItemOptionsProps) {
  const { t } = useTranslation();
  const timings = TIMINGS.map((timing, value) => ({ label: t(`profile.cooling.${timing}`), value }));
  const minutes = {
    inputMode: 'numeric',
    suffix: <AppText tone="muted">{t('profile.cooling.minutesSign')}</AppText>,
  } as const;
  const high = draft.text.high && `${draft.text.high} ${unitSign(draft.unit)}`;
  const counted = high ? t('profile.cooling.countedTo', { high }) : t('profile.cooling.counted');
  return (
    <>
      {field('group', { placeholder: t('profile.item.noGroup') })}
      {groupNames.length > 0 && (
        <Chips label={t('profile.item.groupsInUse')}>
          {groupNames.map((name) => {
            const chosen = nameKey(name) === nameKey(draft.text.group);
            return (
              <ToggleChip
                key={name}
                label={name}
                on={chosen}
                onPress={() => onChange(withTyped(draft, 'group', chosen ? '' : name))}
              />
            );
          })}
        </Chips>
      )}
      {field('ask', { placeholder: t('profile.item.noAsk'), hint: t('profile.item.askHint') })}
      <Section title={t('profile.cooling.title')}>
        <Segments
          label={t('profile.cooling.title')}
          options={timings}
          value={draft.stages}
          onChange={(stages) => onChange(withStages(draft, stages))}
        />
        {draft.stages > 0 && field('from', { placeholder: t('profile.cooling.fromFirst'), ...degrees })}
        {draft.stages > 1 && (
          <FieldRow>
            {field('firstTo', degrees)}
            {field('firstMinutes', minutes)}
          </FieldRow>
        )}
        {draft.stages > 0 && field('minutes', { hint: counted, ...minutes })}
      </Section>
    </>
  );
}
