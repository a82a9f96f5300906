import type { Batch, BatchMeasurement } from '../../domain/cooling/batch';
import type { Profile } from '../../domain/profile/profile';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { describeMeasurement } from '../../language/cooling';
import { DeleteDialog } from '../shared/readings/DeleteDialog';

interface DeleteMeasurementProps {
  batch: Batch;
  measurement: BatchMeasurement;
  profile: Profile;
  onClose(): void;
}

export function DeleteMeasurement({ batch, measurement, profile, onClose }: DeleteMeasurementProps) {
  const { batches } = useServices();
  const display = useDisplay();
  const effect = display.t(
    measurement.id === batch.id ? 'cooling.measurement.deleteFirst' : 'cooling.measurement.deleteLater',
    { measurement: describeMeasurement(batch, measurement, display) },
  );
  return (
    <DeleteDialog
      noun="measurement"
      text={`${effect} ${display.t('cooling.measurement.staysOnRecord')}`}
      profile={profile}
      write={(details) => batches.deleteMeasurement(batch, measurement.id, details)}
      onDeleted={onClose}
      onCancel={onClose}
    />
  );
}
