import { Notice } from '../../components/Notice';
import type { CsvDelivery } from '../../hooks/useExports';
import { useLayout } from '../../theme/layout';

const INSTEAD = 'Use Share or Save to files instead.';

export function DeliveryNotice({ error, delivery }: Pick<CsvDelivery, 'error' | 'delivery'>) {
  // In large text, a long name would fill the screen.
  const fileName = useLayout().cramped ? undefined : delivery?.fileName;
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
      return <Notice icon="attach-file" text="Attach the downloaded file to the e-mail" detail={fileName} />;
    case 'downloaded':
      return <Notice icon="download" text="Look in your downloads" detail={fileName} />;
    case 'saved':
      return <Notice icon="check" text="Saved to the chosen folder" detail={fileName} />;
    default:
      return null;
  }
}
