import { Notice } from '../../../components/Notice';
import { someOf } from '../../../domain/basics/text';

/** Names the items with unlikely limits beside the button that stores them, which is in view before they are. */
export function CheckLimitsNotice({ labels }: { labels: string[] }) {
  return labels.length > 0 && <Notice look="caution" text={`Check the limits of ${someOf(labels, 1)}`} />;
}
