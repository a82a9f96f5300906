import { ProfileDeletedError } from '../db/profiles';
import { loadProfile, saveProfile } from '../db/wholeProfiles';
import type { Display } from '../domain/display';
import { createCsvLines, CSV_START } from '../domain/export/csv';
import { csvFileName } from '../domain/export/fileName';
import { resultsMail } from '../domain/export/mail';
import { listPrint, MOST_PRINTED, printRow, type PrintRow } from '../domain/export/print/list';
import { withAddress, withTick } from '../domain/export/recipients';
import { summarise, type Destination } from '../domain/export/record';
import type { Recipient } from '../domain/profile';
import type { ReadingFilter } from '../domain/reading';
import type { Unit } from '../domain/temperature';
import { counted } from '../domain/text';
import type { Handover, ExportFiles } from '../platform/exportFiles.types';
import type { Printer } from '../platform/printer.types';
import type { Core } from './core';
import { withSnapshot, type Snapshot, type Watch } from './exportsSnapshot';

export interface Delivery {
  handover: Handover | 'mailFailed';
  fileName: string;
}

async function* csvOf({ profile, pages }: Snapshot, unit: Unit) {
  const lines = createCsvLines(profile, unit);
  yield CSV_START;
  for await (const page of pages()) yield lines(page);
}

export function createExports(
  core: Core,
  { exportFiles, printer }: { exportFiles: ExportFiles; printer: Printer },
) {
  const { db, clock } = core;

  const reporting = (code: string, watch?: Watch) => (error: unknown) => {
    if (!watch?.signal?.aborted) core.report(code, error);
    throw error;
  };

  async function changeRecipients(profileId: string, change: (list: Recipient[]) => Recipient[]) {
    await db.transaction(async (sql) => {
      const profile = await loadProfile(sql, profileId);
      if (!profile) throw new ProfileDeletedError();
      await saveProfile(sql, {
        ...profile,
        recipients: change(profile.recipients),
        updatedAt: clock.now().instant,
      });
    });
    core.changes.announce('profiles');
  }

  return {
    /** Writes the filter's CSV and hands it over. A mail is addressed to the ticked recipients. */
    deliverCsv: (destination: Destination, filter: ReadingFilter, display: Display, watch?: Watch) =>
      withSnapshot(db, filter, watch, async (snapshot): Promise<Delivery> => {
        const { profile, counts } = snapshot;
        const fileName = csvFileName(profile, clock.now().instant);
        const file = await exportFiles.write({
          name: fileName,
          mimeType: 'text/csv',
          pieces: csvOf(snapshot, display.unit),
        });
        if (destination !== 'mail') return { fileName, handover: await file[destination]() };

        const to = profile.recipients.filter(({ selected }) => selected).map(({ email }) => email);
        const message = resultsMail(to, summarise(profile, filter, counts, display), fileName);
        const handover = await file.mail(message).catch((error: unknown) => {
          core.report('mail_composer_failed', error);
          return 'mailFailed' as const;
        });
        return { fileName, handover };
      }).catch(reporting('csv_export_failed', watch)),

    print: (filter: ReadingFilter, display: Display, watch?: Watch) =>
      withSnapshot(db, filter, watch, async ({ profile, counts, pages }) => {
        if (counts.total > MOST_PRINTED)
          throw new Error(`A print holds up to ${counted(MOST_PRINTED, 'reading')}.`);
        const now = clock.now();
        const rows: PrintRow[] = [];
        for await (const page of pages()) rows.push(...page.map((reading) => printRow(reading, display)));
        const summary = summarise(profile, filter, counts, display);
        await printer.print(listPrint(summary, rows, `${display.date(now)} ${display.time(now)}`));
      }).catch(reporting('print_failed', watch)),

    tickRecipient: (profileId: string, id: string, selected: boolean) =>
      changeRecipients(profileId, (list) => withTick(list, id, selected)),

    addRecipient: (profileId: string, typed: string) =>
      changeRecipients(profileId, (list) => withAddress(list, typed, core.newId())),
  };
}
