import type { Batch, BatchMeasurement } from '../../domain/cooling/batch';
import { describeMeasurement } from '../../domain/cooling/words';
import type { Profile } from '../../domain/profile/profile';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { DeleteDialog } from '../shared/readings/DeleteDialog';

interface DeleteMeasurementProps {
  batch: Batch;
  measurement: BatchMeasurement;
  profile: Profile;
  onClose(): void;
}

export function DeleteMeasurement({ batch, measurement, profile, onClose }: DeleteMeasurementProps) {
  const { batches } = useServices();
  const what = describeMeasurement(batch, measurement, useDisplay());
  const effect =
    measurement.id === batch.id
      ? `The batch began with ${what}, so the batch ends and counts as failed.`
      : `The batch is judged again without ${what}.`;
  return (
    <DeleteDialog
      noun="measurement"
      text={`${effect} The record still shows it, with who deleted it and why.`}
      profile={profile}
      write={(details) => batches.deleteMeasurement(batch, measurement.id, details)}
      onDeleted={onClose}
      onCancel={onClose}
    />
  );
}
