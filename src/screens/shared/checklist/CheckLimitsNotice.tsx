import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { someOf } from '../../../language/common';

/** Names the items with unlikely limits beside the button that stores them, which is in view before they are. */
export function CheckLimitsNotice({ labels }: { labels: string[] }) {
  const { t } = useTranslation();
  return (
    labels.length > 0 && (
      <Notice look="caution" text={t('checklist.review.checkLimitsOf', { labels: someOf(labels, t, 1) })} />
    )
  );
}
