import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { unitSign } from '../../../domain/basics/temperature';
import type { ChecklistItem } from '../../../domain/checklist/checklist';
import { soleUnit } from '../../../domain/checklist/item';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';

/** Offers to switch the app's unit when every one of these items is in the other. */
export function useUnitOffer(items: readonly ChecklistItem[]) {
  const { t } = useTranslation();
  const { settings } = useServices();
  const appUnit = useSettings().unit;
  const [checked, setChecked] = useState(false);
  const shared = soleUnit(items);
  const unit = shared === appUnit ? undefined : shared;
  return {
    row: unit && (
      <ListRow
        title={t('checklist.review.switchUnit', { unit: unitSign(unit) })}
        detail={t('checklist.review.switchUnitText', { unit: unitSign(unit) })}
        choice={{ role: 'checkbox', checked }}
        onPress={() => setChecked(!checked)}
      />
    ),
    /** For after the profile is stored. The unit holds for this run even if it cannot be kept. */
    async apply() {
      if (checked && unit) await settings.change({ unit }).catch(() => {});
    },
  };
}
