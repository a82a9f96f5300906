import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { useShield } from './layers/shield';
import { Progress } from './Progress';

interface ExportFooterProps {
  progress: { done: number; total: number } | null;
  submittedAt: number;
  stop(): void;
  children: ReactNode;
}

/** An export's buttons, or its progress in their place. */
export function ExportFooter({ progress, submittedAt, stop, children }: ExportFooterProps) {
  const { t } = useTranslation();
  // Send and Cancel take each other's place, and a short export is over before a double tap is.
  useShield(progress ? 'progress' : submittedAt);
  if (!progress) return children;
  return (
    <>
      <Progress label={t('common.preparing', { count: progress.total })} {...progress} />
      <Button look="outline" label={t('common.cancel')} onPress={stop} />
    </>
  );
}
