import { loadProfile, saveProfile } from '../../db/profiles/wholeProfiles';
import { contentsOf } from '../../db/readings/exports';
import { UserError } from '../../domain/basics/errors';
import type { PrintLayout } from '../../domain/export/paper';
import { withAddress, withTick } from '../../domain/export/recipients';
import { canSend, type Destination } from '../../domain/export/record';
import type { Recipient } from '../../domain/profile/profile';
import type { ReadingFilter } from '../../domain/readings/reading';
import type { Display } from '../../language/display';
import type { ExportFiles } from '../../platform/exportFiles.types';
import type { Printer } from '../../platform/printer.types';
import { resultsMail, summarise } from '../../reports/summary';
import type { Watch } from '../backup/file/watch';
import { reportAndRethrow, type Core } from '../core';
import { csvFiles } from './files';
import { makeList, readList } from './list';
import { takeSnapshot } from './snapshot';
import { makeWeekSheets } from './weekSheet';

export function createExports(
  core: Core,
  { exportFiles, printer }: { exportFiles: ExportFiles; printer: Printer },
) {
  const { db, clock } = core;

  async function changeRecipients(profileId: string, change: (list: Recipient[]) => Recipient[]) {
    await db.transaction(async (sql) => {
      const profile = await loadProfile(sql, profileId);
      if (!profile) throw new UserError('profileDeleted');
      await saveProfile(sql, {
        ...profile,
        recipients: change(profile.recipients),
        updatedAt: clock.now().instant,
      });
    });
    core.changes.announce('profiles');
  }

  /** Writes the filter's CSV files and hands them over. A mail is addressed to the ticked recipients. */
  async function deliverCsv(destination: Destination, filter: ReadingFilter, display: Display, watch: Watch) {
    const snapshot = await takeSnapshot(core, filter, watch);
    if (!canSend(filter, snapshot)) throw new UserError('nothingToSend');
    const files = csvFiles(snapshot, display.unit, clock.now().instant);
    const fileNames = files.map(({ name }) => name);
    const written = await exportFiles.write(...files);
    if (destination !== 'mail') return { fileNames, handover: await written[destination]() };

    const to = snapshot.profile.recipients.filter(({ selected }) => selected).map(({ email }) => email);
    const message = resultsMail(to, summarise(filter, snapshot, display), fileNames, display.t);
    const handover = await written.mail(message).catch((error: unknown) => {
      core.report('mail_composer_failed', error);
      return 'mailFailed' as const;
    });
    return { fileNames, handover };
  }

  return {
    contents: (filter: ReadingFilter) => db.run((sql) => contentsOf(sql, filter, clock.now())),

    list: (filter: ReadingFilter) => readList(core, filter),

    deliverCsv: (destination: Destination, filter: ReadingFilter, display: Display, watch: Watch = {}) =>
      deliverCsv(destination, filter, display, watch).catch(
        reportAndRethrow(core, 'csv_export_failed', watch.signal),
      ),

    print: (layout: PrintLayout, filter: ReadingFilter, display: Display, watch: Watch = {}) =>
      (layout === 'list' ? makeList : makeWeekSheets)(core, filter, display, watch)
        .then((printout) => printer.print(printout))
        .catch(reportAndRethrow(core, 'print_failed', watch.signal)),

    tickRecipient: (profileId: string, id: string, selected: boolean) =>
      changeRecipients(profileId, (list) => withTick(list, id, selected)),

    addRecipient: (profileId: string, typed: string) =>
      changeRecipients(profileId, (list) => withAddress(list, typed, core.newId())),
  };
}
