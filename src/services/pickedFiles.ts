import { AppError } from '../lib/AppError';

const MAX_FILE_MEGABYTES = 10;

/** A private copy of the user's file. `name` is the original's. */
export interface PickedFile {
  uri: string;
  name: string;
  size: number;
}

export interface FilePicker {
  /** Resolves with null when the user cancels. Rejects as `checkFileSize` does, leaving no copy. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copy, never the original. */
  removeCopy(file: PickedFile): Promise<void>;
}

export function checkFileSize(size: number): void {
  if (size === 0) {
    throw new AppError('file_empty', 'The file has 0 bytes.');
  }
  if (size > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new AppError('file_too_large', `The file has ${size} bytes.`, { maxMegabytes: MAX_FILE_MEGABYTES });
  }
}
