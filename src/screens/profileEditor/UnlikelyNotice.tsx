import { Notice } from '../../components/Notice';
import type { Entry } from '../../domain/checklist/form';
import { whyUnlikely } from '../../domain/checklist/unlikely';
import { describeLimits } from '../../domain/limits';

/** Points out the last of these with a doubtful limit. A blank means none, so a figure in the wrong field is no error. */
export function UnlikelyNotice({ entries }: { entries: readonly Entry[] }) {
  const item = entries.filter((entry) => 'label' in entry).findLast(whyUnlikely);
  return (
    item && (
      <Notice
        look="caution"
        text={`${item.label}: ${describeLimits(item, item.unit)}`}
        detail={whyUnlikely(item)}
      />
    )
  );
}
