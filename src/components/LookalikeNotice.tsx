import { useMemo } from 'react';

import { lookalikeLabels } from '../domain/checklist/summary';
import { someOf } from '../domain/basics/text';
import { Notice } from './Notice';

export function LookalikeNotice({ items }: { items: readonly { label: string }[] }) {
  const labels = useMemo(() => lookalikeLabels(items).flat(), [items]);
  if (labels.length === 0) return null;
  return (
    <Notice
      look="caution"
      text="Some labels will look alike"
      detail={`The list of readings shows only the first 12 characters of ${someOf(labels)}.`}
    />
  );
}
