import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ReadingFilter } from '../domain/readings/reading';
import type { TaskRef } from '../domain/measuring/task';
import type { Day } from '../domain/basics/time';

export type Routes = {
  Profiles: undefined;
  ImportChecklist: undefined;
  ProfileEditor: { profileId?: string; list?: 'users' | 'items' };
  Measure: { profileId: string; task?: TaskRef };
  Today: { profileId: string };
  PairProbe: undefined;
  Readings: { profileId: string; day?: Day };
  ReadingDetail: { readingId: string };
  Batch: { batchId: string };
  EmailResults: { filter: ReadingFilter };
  Print: { filter: ReadingFilter };
  Settings: undefined;
  Privacy: undefined;
  SignIn: undefined;
  Restore: undefined;
  SaveFile: undefined;
  RestoreFile: undefined;
};

// Declared globally, so that screens need not import from the navigator that imports them.
declare global {
  type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's interface
    interface RootParamList extends Routes {}
  }
}
