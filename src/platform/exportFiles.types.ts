import type { MailMessage } from '../domain/export/mail';

/**
 * All that is known after a hand-over. No system tells whether a mail or a share went out,
 * so `opened` means only that its dialog was shown.
 */
export type Handover = 'opened' | 'cancelled' | 'saved' | 'downloaded' | 'attachByHand' | 'noMailAccount';

/** A whole file that is ready to leave the app. */
interface OutgoingFile {
  name: string;
  mail(message: MailMessage): Promise<Handover>;
  share(): Promise<Handover>;
  save(): Promise<Handover>;
}

export interface ExportFiles {
  /** Writes the pieces as UTF-8. If the disk or the pieces fail, it rejects and leaves nothing behind. */
  write(name: string, mimeType: string, pieces: AsyncIterable<string> | string[]): Promise<OutgoingFile>;
}
