import { prepareDatabase } from '../db/prepare';
import type { Unit } from '../domain/temperature';
import type { DateStyle } from '../domain/time';
import type { CrashReporter } from '../platform/crashReporter.types';
import type { Notifier } from '../platform/notifier.types';
import { createAccuracy } from './accuracy';
import { createCloudBackup } from './backup';
import { createBackupFile } from './backupFile';
import { createBatches } from './batches';
import { createChecklists } from './checklists';
import { createCore, type Core } from './core';
import { createDay } from './day';
import { createDiagnostics } from './diagnostics';
import { createExports } from './exports';
import { createMeasuring, type MeasuringParts } from './measuring';
import { createProbes } from './probes';
import { createProfileEditing } from './profileEditing';
import { createProfiles } from './profiles';
import { createReadings } from './readings';
import type { Recovery } from './recovery';
import { createReminders } from './reminders';
import { createSettings } from './settings';
import { createUserInHand } from './userInHand';

type Devices = Pick<Core, 'clock' | 'newId'> &
  Parameters<typeof createProbes>[0] &
  Parameters<typeof createChecklists>[1] &
  Parameters<typeof createExports>[1] &
  Parameters<typeof createBackupFile>[1] &
  Pick<MeasuringParts, 'buzzer' | 'screenReader'> & {
    recovery: Recovery;
    /** The region's unit, used until one is chosen. */
    unit: Unit;
    dateStyle: DateStyle;
    crashReporter: CrashReporter;
    notifier: Notifier;
    backupDevices: Parameters<typeof createCloudBackup>[1];
  };

export async function createServices(devices: Devices) {
  const { clock, newId, foreground, dateStyle } = devices;
  const db = await prepareDatabase(await devices.recovery.open());
  const settings = await createSettings(devices.storage, devices.unit);
  const diagnostics = createDiagnostics(devices.crashReporter, settings);
  const core = createCore({ db, clock, newId, report: diagnostics.report });
  await devices.recovery.watchForReadings(core);
  const probes = await createProbes(devices);
  const userInHand = createUserInHand(clock, foreground);
  const day = createDay(core, foreground);
  return {
    clock,
    foreground,
    dateStyle,
    changes: core.changes,
    settings,
    diagnostics,
    probes,
    userInHand,
    day,
    profiles: createProfiles(core),
    readings: createReadings(core),
    measuring: createMeasuring(core, { ...devices, probes, settings, userInHand, day }),
    batches: createBatches(core),
    accuracy: createAccuracy(core),
    reminders: createReminders(core, { ...devices, settings }),
    profileEditing: createProfileEditing(core),
    checklists: createChecklists(core, devices),
    exports: createExports(core, devices),
    recovery: devices.recovery,
    backupFile: createBackupFile(core, devices),
    backup: createCloudBackup(core, devices.backupDevices),
  };
}

export type Services = Awaited<ReturnType<typeof createServices>>;
