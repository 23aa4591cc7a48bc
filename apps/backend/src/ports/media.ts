export interface MediaStore {
  /** Resolves once the whole file would survive a crash. */
  write(id: string, bytes: Uint8Array): Promise<void>;
  read(id: string): Promise<Uint8Array | null>;
  /** Succeeds if the file is already gone. */
  remove(id: string): Promise<void>;
  /** The ids of files written between two instants, in batches. */
  listWritten(from: Date, to: Date): AsyncIterable<string[]>;
}
