import { useTranslation } from 'react-i18next';

import { ErrorNotice, Notice } from '../../components/Notice';
import type { useCsvDelivery } from '../../hooks/useExports';
import { useLayout } from '../../theme/layout';

export function DeliveryNotice({ error, outcome }: ReturnType<typeof useCsvDelivery>) {
  const { t } = useTranslation();
  const { cramped } = useLayout();
  if (error) return <ErrorNotice text={t('export.email.failed')} error={error} />;
  if (!outcome || outcome.handover === 'opened' || outcome.handover === 'cancelled') return null;

  const { handover, fileNames } = outcome;
  const text = t(`export.email.handover.${handover}`, { count: fileNames.length });
  if (handover === 'noMailAccount' || handover === 'mailFailed')
    return <Notice look="caution" text={text} detail={t('export.email.useAnotherWay')} />;

  const [first, ...others] = fileNames;
  const named = others.length > 0 ? t('common.namesAndMore', { names: first!, count: others.length }) : first;
  // In large text, a long name would fill the screen.
  return <Notice icon="download" text={text} detail={cramped ? undefined : named} />;
}
