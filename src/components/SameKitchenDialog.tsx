import { Button } from './Button';
import { Dialog } from './Dialog';

interface SameKitchenDialogProps {
  name: string;
  location: string;
  /** Where the other profile is: "the backup", "this file". */
  source: string;
  onAnswer(same: boolean): void;
  onDismiss(): void;
}

export function SameKitchenDialog({ name, location, source, onAnswer, onDismiss }: SameKitchenDialogProps) {
  return (
    <Dialog
      title="Is this the same kitchen?"
      text={`"${[name, location].filter(Boolean).join(', ')}" is both on this phone and in ${source}. As the same kitchen they become one profile with all the readings, which cannot be undone. If they are two sites, keep them apart.`}
      onDismiss={onDismiss}
      footer={
        <>
          <Button label="Same kitchen" onPress={() => onAnswer(true)} />
          <Button look="outline" label="Keep apart" onPress={() => onAnswer(false)} />
        </>
      }
    />
  );
}
