import type { MailMessage } from '../domain/export/mail';

/**
 * All that is known after a hand-over. No system tells whether a mail or a share went out,
 * so `opened` means only that its dialog was shown.
 */
export type Handover = 'opened' | 'cancelled' | 'saved' | 'downloaded' | 'attachByHand' | 'noMailAccount';

/** Text is written as UTF-8. */
type Piece = string | Uint8Array<ArrayBuffer>;

export interface FileToWrite {
  name: string;
  mimeType: string;
  pieces: AsyncIterable<Piece> | Piece[];
}

/** Whole files that are ready to leave the app together. */
interface WrittenFiles {
  mail(message: MailMessage): Promise<Handover>;
  share(): Promise<Handover>;
  save(): Promise<Handover>;
}

export interface ExportFiles {
  /** If the disk or the pieces fail, it rejects and leaves nothing behind. */
  write(...files: FileToWrite[]): Promise<WrittenFiles>;
}
