import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Display } from '../domain/basics/time';
import { useServices } from './useServices';

export const useSettings = () => useStore(useServices().settings.store);

export function useDisplay(): Display {
  const { settings, dateStyle } = useServices();
  const unit = useStore(settings.store, (state) => state.unit);
  return useMemo(() => ({ ...dateStyle, unit }), [dateStyle, unit]);
}
