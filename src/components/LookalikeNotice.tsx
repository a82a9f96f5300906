import { useMemo } from 'react';

import { lookalikeLabels } from '../domain/checklist/summary';
import { Notice } from './Notice';

const MOST_NAMED = 4;

export function LookalikeNotice({ items }: { items: readonly { label: string }[] }) {
  const labels = useMemo(() => lookalikeLabels(items).flat(), [items]);
  if (labels.length === 0) return null;
  const named = labels.slice(0, MOST_NAMED).map((label) => `“${label}”`);
  const rest = labels.length > MOST_NAMED ? ` and ${labels.length - MOST_NAMED} more` : '';
  return (
    <Notice
      look="caution"
      text="Some labels will look alike"
      detail={`The list of readings shows only the first 12 characters of ${named.join(', ')}${rest}.`}
    />
  );
}
