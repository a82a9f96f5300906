import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { lookalikeLabels } from '../domain/checklist/item';
import { someOf } from '../language/common';
import { Notice } from './Notice';

export function LookalikeNotice({ items }: { items: readonly { label: string }[] }) {
  const { t } = useTranslation();
  const labels = useMemo(() => lookalikeLabels(items).flat(), [items]);
  if (labels.length === 0) return null;
  return (
    <Notice
      look="caution"
      text={t('common.lookalike.title')}
      detail={t('common.lookalike.text', { labels: someOf(labels, t) })}
    />
  );
}
