import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Chips } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { FormSheet } from '../../../components/FormSheet';
import { ListRow } from '../../../components/ListRow';
import { Pending } from '../../../components/Pending';
import { StepSheet } from '../../../components/StepSheet';
import { AppText } from '../../../components/AppText';
import { ACCURATE_WITHIN } from '../../../domain/accuracy/accuracyTest';
import { firstPlan, readPlan } from '../../../domain/accuracy/plan';
import { formatDifference, unitSign } from '../../../domain/basics/temperature';
import type { Agenda } from '../../../domain/day/agenda';
import { useAgenda, useStartTask } from '../../../hooks/useDay';
import { useLinkState } from '../../../hooks/useLink';
import { useDisplay } from '../../../hooks/useSettings';
import { describeProblem } from '../../../language/errors';

interface AccuracyTestSheetProps {
  profileId: string;
  /** Starts with this typed thermometer chosen. */
  typedName?: string;
  onClose(): void;
}

function PlanSheet({ agenda, profileId, typedName, onClose }: AccuracyTestSheetProps & { agenda: Agenda }) {
  const startTask = useStartTask(profileId);
  const { t, unit } = useDisplay();
  const probeName = useLinkState(({ device }) => device?.name);
  const [form, setForm] = useState(() =>
    firstPlan(agenda.accuracy, unit, typedName ?? (probeName ? undefined : '')),
  );
  const [tried, setTried] = useState(false);
  const change = (changes: Partial<typeof form>) => setForm({ ...form, ...changes });
  const { plan, problems } = readPlan(form, unit);
  const names = agenda.accuracy.filter(({ typed }) => typed).map(({ thermometerName }) => thermometerName);

  function start() {
    if (!plan) return setTried(true);
    onClose();
    startTask({ kind: 'accuracy', ...plan });
  }

  return (
    <FormSheet
      title={t('accuracy.check')}
      submitLabel={t('accuracy.plan.start')}
      onSubmit={start}
      onClose={onClose}
      footer={
        <>
          {form.typed && (
            <Field
              label={t('accuracy.plan.name')}
              returnKeyType="done"
              value={form.name}
              error={tried ? describeProblem(problems.name, t) : undefined}
              onChangeText={(name) => change({ name })}
            />
          )}
          {form.boils && (
            <Field
              number
              label={t('accuracy.plan.boilsAt')}
              hint={t('accuracy.plan.altitude')}
              returnKeyType="done"
              suffix={<AppText tone="muted">{unitSign(unit)}</AppText>}
              value={form.boilingAt}
              error={
                tried && problems.boilingAt ? t('accuracy.plan.boilingRange', problems.boilingAt) : undefined
              }
              onChangeText={(boilingAt) => change({ boilingAt })}
            />
          )}
        </>
      }
    >
      <AppText kind="small" tone="muted">
        {t('accuracy.plan.steps', { gap: formatDifference(ACCURATE_WITHIN, unit) })}
      </AppText>
      {!!probeName && (
        <>
          <ListRow
            title={probeName}
            choice={{ role: 'radio', checked: !form.typed }}
            onPress={() => change({ typed: false })}
          />
          <ListRow
            title={t('accuracy.plan.withoutBluetooth')}
            choice={{ role: 'radio', checked: form.typed }}
            onPress={() => change({ typed: true })}
          />
        </>
      )}
      {form.typed && names.length > 0 && (
        <Chips label={t('accuracy.plan.checkedBefore')}>
          {names.map((name) => (
            <Chip key={name} label={name} selected={name === form.name} onPress={() => change({ name })} />
          ))}
        </Chips>
      )}
      <ListRow
        title={t('accuracy.plan.boilingToo')}
        choice={{ role: 'switch', checked: form.boils }}
        onPress={() => change({ boils: !form.boils })}
      />
    </FormSheet>
  );
}

/** Asks which thermometer and which water, and hands the test to Measure. */
export function AccuracyTestSheet(props: AccuracyTestSheetProps) {
  const { t } = useTranslation();
  const agenda = useAgenda(props.profileId);
  if (agenda.data) return <PlanSheet {...props} agenda={agenda.data} />;
  return (
    agenda.error && (
      <StepSheet title={t('accuracy.check')} onDismiss={props.onClose}>
        <Pending query={agenda} />
      </StepSheet>
    )
  );
}
