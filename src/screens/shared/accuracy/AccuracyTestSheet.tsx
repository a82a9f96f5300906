import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../../components/Button';
import { Chip, Chips } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { ListRow } from '../../../components/ListRow';
import { Pending } from '../../../components/Pending';
import { StepSheet } from '../../../components/StepSheet';
import { AppText } from '../../../components/AppText';
import { ACCURATE_WITHIN, type LastTest } from '../../../domain/accuracy/accuracyTest';
import { firstPlan, readPlan } from '../../../domain/accuracy/plan';
import { formatDifference, unitSign } from '../../../domain/basics/temperature';
import { useAgenda } from '../../../hooks/useDay';
import { useServices } from '../../../hooks/useServices';
import { useDisplay } from '../../../hooks/useSettings';
import { describeProblem } from '../../../language/errors';

interface AccuracyTestSheetProps {
  profileId: string;
  /** Starts with this typed thermometer chosen. */
  typedName?: string;
  onClose(): void;
}

interface PlanSheetProps extends AccuracyTestSheetProps {
  lastTests: LastTest[];
  probeName?: string;
}

function PlanSheet({ profileId, lastTests, probeName, typedName, onClose }: PlanSheetProps) {
  const navigation = useNavigation<ScreenProps<'Today'>['navigation']>();
  const { t, unit } = useDisplay();
  const [form, setForm] = useState(() =>
    firstPlan(lastTests, unit, typedName ?? (probeName ? undefined : '')),
  );
  const [tried, setTried] = useState(false);
  const change = (changes: Partial<typeof form>) => setForm({ ...form, ...changes });
  const { plan, problems } = readPlan(form, unit);
  const names = lastTests.filter(({ typed }) => typed).map(({ thermometerName }) => thermometerName);

  function start() {
    if (!plan) return setTried(true);
    onClose();
    navigation.popTo('Measure', { profileId, task: { kind: 'accuracy', ...plan } });
  }

  return (
    <StepSheet
      title={t('accuracy.check')}
      onDismiss={onClose}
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
          <ButtonRow>
            <Button look="outline" label={t('common.cancel')} onPress={onClose} />
            <Button label={t('accuracy.plan.start')} onPress={start} />
          </ButtonRow>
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
    </StepSheet>
  );
}

/** Asks which thermometer and which water, and hands the test to Measure. */
export function AccuracyTestSheet(props: AccuracyTestSheetProps) {
  const { t } = useTranslation();
  const agenda = useAgenda(props.profileId);
  const { measuring } = useServices();
  if (agenda.data) {
    const probe = measuring.linkOf(agenda.data.profile).store.getState().device;
    return <PlanSheet {...props} lastTests={agenda.data.accuracy} probeName={probe?.name} />;
  }
  return (
    agenda.error && (
      <StepSheet title={t('accuracy.check')} onDismiss={props.onClose}>
        <Pending query={agenda} />
      </StepSheet>
    )
  );
}
