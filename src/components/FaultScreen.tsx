import { Button } from './Button';
import { FaultFrame } from './FaultFrame';
import { AppText } from './AppText';

export function FaultScreen({ title, cause, onRetry }: { title: string; cause: string; onRetry(): void }) {
  return (
    <FaultFrame title={title} text={cause}>
      <Button label="Try again" onPress={onRetry} />
      <AppText kind="small" tone="muted" className="text-center">
        Nothing has been changed or removed.
      </AppText>
    </FaultFrame>
  );
}
