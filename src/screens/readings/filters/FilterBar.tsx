import type { Kitchen } from '../../../domain/profile';
import type { ReadingFilter } from '../../../domain/reading';

export const FilterBar = (_: {
  kitchen: Kitchen;
  filter: ReadingFilter;
  onChange(filter: ReadingFilter): void;
}) => null;
