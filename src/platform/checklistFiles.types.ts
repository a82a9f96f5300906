/** A file that someone has handed to the app. Nothing of it is read until it is asked for. */
export interface OfferedFile {
  /** An attachment on Android comes without one. */
  name?: string;
  /** Null where the system does not tell. */
  size(): number | null;
  bytes(): Promise<Uint8Array>;
  /** A part of the file. Fewer bytes at its end. */
  bytesAt(start: number, length: number): Promise<Uint8Array>;
  /** Deletes the copy that the system made for the app, if it made one. Never the original. */
  release(): void;
}

export interface ChecklistFiles {
  /** Null when the picker is closed without a choice. */
  pick(): Promise<OfferedFile | null>;
  /** Hears each file that arrives by "Open with", from the one that started the app. Returns the way to stop. */
  onOpened(listener: (file: OfferedFile) => void): () => void;
}
