import { prepareDatabase } from '../db/prepare';
import type { CrashReporter } from '../platform/crashReporter.types';
import type { Notifier } from '../platform/notifier.types';
import { createCloudBackup } from './backup';
import { createBackupFile } from './backup/file';
import { createBatches } from './day/batches';
import { createChecklists } from './checklist/checklists';
import { createCore, type Core } from './core';
import { createDay } from './day/day';
import { createDiagnostics } from './diagnostics';
import { createExports } from './export';
import { createMeasuring, type MeasuringParts } from './measuring';
import { createProbeLink, shareProbeLog } from './measuring/probeLink';
import { createProfileEditing } from './profile/profileEditing';
import { createProfiles } from './profile/profiles';
import { createReadings } from './readings/readings';
import type { Recovery } from './recovery';
import { createReminders } from './day/reminders';
import { createLanguage, type Region } from './language';
import type { SettingsService } from './settings';
import { createCurrentUser } from './measuring/currentUser';

type Devices = Pick<Core, 'clock' | 'newId'> &
  Parameters<typeof createProbeLink>[0] &
  Parameters<typeof createChecklists>[1] &
  Parameters<typeof createExports>[1] &
  Parameters<typeof createBackupFile>[1] &
  Pick<MeasuringParts, 'buzzer' | 'screenReader' | 'foreground'> & {
    recovery: Recovery;
    onUpgrade?(): void;
    settings: SettingsService;
    region: Region;
    crashReporter: CrashReporter;
    notifier: Notifier;
    backupDevices: Parameters<typeof createCloudBackup>[1];
  };

export async function createServices(devices: Devices) {
  const { clock, newId, foreground, settings } = devices;
  const db = await prepareDatabase(await devices.recovery.open(), devices.onUpgrade);
  const diagnostics = createDiagnostics(devices.crashReporter, settings);
  const core = createCore({ db, clock, newId, report: diagnostics.report });
  await devices.recovery.watchForReadings(core);
  await core.serverClock.keepIn(devices.storage, (error) => core.report('clock_not_kept', error));
  const link = await createProbeLink(devices);
  const currentUser = createCurrentUser(clock, foreground);
  const language = createLanguage(devices.region, settings, currentUser);
  const day = createDay(core, foreground, () => link.store.getState().device?.identity);
  return {
    clock,
    foreground,
    language,
    changes: core.changes,
    settings,
    diagnostics,
    link,
    shareProbeLog: () => shareProbeLog(link.logLines(), devices.exportFiles),
    currentUser,
    day,
    profiles: createProfiles(core),
    readings: createReadings(core),
    measuring: createMeasuring(core, { ...devices, link, language, currentUser, day }),
    batches: createBatches(core),
    reminders: createReminders(core, { ...devices, day, language }),
    profileEditing: createProfileEditing(core),
    checklists: createChecklists(core, devices),
    exports: createExports(core, devices),
    recovery: devices.recovery,
    backupFile: createBackupFile(core, devices),
    backup: createCloudBackup(core, devices.backupDevices),
  };
}

export type Services = Awaited<ReturnType<typeof createServices>>;
