import { Button } from './Button';
import { Progress } from './Progress';
import { counted } from '../domain/text';

export function Preparing({ done, total, onCancel }: { done: number; total: number; onCancel(): void }) {
  return (
    <>
      <Progress label={`Preparing ${counted(total, 'reading')}`} done={done} total={total} />
      <Button look="outline" label="Cancel" onPress={onCancel} />
    </>
  );
}
