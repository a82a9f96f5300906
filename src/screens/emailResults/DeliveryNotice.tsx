import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { CsvDelivery } from '../../hooks/useExports';
import { useLayout } from '../../theme/layout';

export function DeliveryNotice({ error, delivery }: Pick<CsvDelivery, 'error' | 'delivery'>) {
  const { t } = useTranslation();
  const [first, ...others] = delivery?.fileNames ?? [];
  const named = others.length > 0 ? t('common.namesAndMore', { names: first!, count: others.length }) : first;
  // In large text, a long name would fill the screen.
  const fileNames = useLayout().cramped ? undefined : named;
  if (error) return <Notice look="alarm" text={t('export.email.failed')} detail={error} />;
  switch (delivery?.handover) {
    case 'noMailAccount':
    case 'mailFailed':
      return (
        <Notice
          look="caution"
          text={t(`export.email.handover.${delivery.handover}`)}
          detail={t('export.email.useAnotherWay')}
        />
      );
    case 'attachByHand':
      return (
        <Notice
          icon="attach-file"
          text={t(others.length > 0 ? 'export.email.attachFiles' : 'export.email.attachFile')}
          detail={fileNames}
        />
      );
    case 'downloaded':
      return <Notice icon="download" text={t('export.email.downloaded')} detail={fileNames} />;
    case 'saved':
      return <Notice icon="check" text={t('export.email.saved')} detail={fileNames} />;
    default:
      return null;
  }
}
