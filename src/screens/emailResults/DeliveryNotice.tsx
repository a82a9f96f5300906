import { Notice } from '../../components/Notice';
import type { CsvDelivery } from '../../hooks/useExports';
import { useLayout } from '../../theme/layout';

const INSTEAD = 'Use Share or Save to files instead.';

export function DeliveryNotice({ error, delivery }: Pick<CsvDelivery, 'error' | 'delivery'>) {
  const [first, ...others] = delivery?.fileNames ?? [];
  const files = others.length > 0 ? 'files' : 'file';
  const named = others.length > 0 ? `${first} and ${others.length} more` : first;
  // In large text, a long name would fill the screen.
  const fileNames = useLayout().cramped ? undefined : named;
  if (error)
    return (
      <Notice look="alarm" text="Could not export. Check the free space and try again." detail={error} />
    );
  switch (delivery?.handover) {
    case 'noMailAccount':
      return <Notice look="caution" text="No mail account is set up" detail={INSTEAD} />;
    case 'mailFailed':
      return <Notice look="caution" text="The mail app did not take the message" detail={INSTEAD} />;
    case 'attachByHand':
      return (
        <Notice icon="attach-file" text={`Attach the downloaded ${files} to the e-mail`} detail={fileNames} />
      );
    case 'downloaded':
      return <Notice icon="download" text="Look in your downloads" detail={fileNames} />;
    case 'saved':
      return <Notice icon="check" text="Saved to the chosen folder" detail={fileNames} />;
    default:
      return null;
  }
}
