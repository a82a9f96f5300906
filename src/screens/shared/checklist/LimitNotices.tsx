import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import type { ItemFormRow } from '../../../domain/checklist/form';
import { whyUnlikely } from '../../../domain/checklist/unlikely';
import { someOf, describeLimits } from '../../../language/common';

/** Names the items with unlikely limits beside the button that stores them, which is in view before they are. */
export function CheckLimitsNotice({ labels }: { labels: string[] }) {
  const { t } = useTranslation();
  return (
    labels.length > 0 && (
      <Notice look="caution" text={t('checklist.review.checkLimitsOf', { labels: someOf(labels, t, 1) })} />
    )
  );
}

/** A blank limit means none, so a figure in the wrong field is no error, and has to be pointed out. */
export function UnlikelyNotice({ item }: { item: ItemFormRow }) {
  const { t } = useTranslation();
  const why = whyUnlikely(item);
  return (
    !!why && (
      <Notice
        look="caution"
        text={`${item.label}: ${describeLimits(item, item.unit, t)}`}
        detail={t(`checklist.unlikely.${why}`)}
      />
    )
  );
}
