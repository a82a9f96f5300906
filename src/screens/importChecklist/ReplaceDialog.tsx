import { View } from 'react-native';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Words } from '../../components/Words';
import type { Proposal } from '../../domain/checklist/summary';
import { counted } from '../../domain/text';

function Lines({ title, lines }: { title: string; lines: string[] }) {
  if (lines.length === 0) return null;
  return (
    <View className="gap-1">
      <Words kind="label">{title}</Words>
      <Words kind="small" tone="muted">
        {lines.map((line) => `• ${line}`).join('\n')}
      </Words>
    </View>
  );
}

interface ReplaceDialogProps {
  replaces: NonNullable<Proposal['replaces']>;
  onConfirm(): void;
  onCancel(): void;
}

export function ReplaceDialog({
  replaces: { name, readingCount, limits, removed, added },
  ...answers
}: ReplaceDialogProps) {
  const kept = readingCount > 0 ? `It keeps its ${counted(readingCount, 'reading')}.` : 'It has no readings.';
  const unchanged = [limits, removed, added].every((lines) => lines.length === 0);
  return (
    <ConfirmDialog
      title={`Replace ${name}?`}
      text={unchanged ? `${kept} No limits change, and nothing is added or removed.` : kept}
      confirmLabel="Replace"
      {...answers}
    >
      <Lines title="Changed limits" lines={limits} />
      <Lines title="Removed" lines={removed} />
      <Lines title="Added" lines={added} />
    </ConfirmDialog>
  );
}
