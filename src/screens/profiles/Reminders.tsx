import { useLayerStack } from '../../components/layers/stack';
import { useReminders } from '../../hooks/useReminders';

/** It draws nothing. On its own, it spares Profiles a render each time that a sheet opens. */
export function Reminders() {
  useReminders(useLayerStack(({ layers }) => layers.size > 0));
  return null;
}
