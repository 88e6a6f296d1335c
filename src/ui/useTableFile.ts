import { useEffect, useRef, useState } from 'react';
import { AppError } from '../lib/AppError';
import { type PickedFile, useServices } from '../services';
import { useToast } from './Toast';

export interface TableFileState {
  file: PickedFile | null;
  /** Resolves with null, keeping `file`, when the user cancels and when the pick is refused with a toast. */
  pickFile(): Promise<PickedFile | null>;
  clearFile(): void;
}

/** Holds a picked spreadsheet, and deletes its copy when it is replaced or cleared, or the screen closes. */
export function useTableFile(): TableFileState {
  const { filePicker } = useServices();
  const toast = useToast();
  const [file, setFile] = useState<PickedFile | null>(null);
  const isMounted = useRef(true);
  const isPicking = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  useEffect(() => () => void (file && filePicker.removeCopy(file)), [file, filePicker]);

  async function pickFile(): Promise<PickedFile | null> {
    // The native picker rejects a second call, as from a double tap.
    if (isPicking.current) {
      return null;
    }
    isPicking.current = true;
    try {
      const pickedFile = await filePicker.pickFile();
      if (pickedFile && !isMounted.current) {
        await filePicker.removeCopy(pickedFile);
        return null;
      }
      setFile(previous => pickedFile ?? previous);
      return pickedFile;
    } catch (error) {
      toast.showError(error instanceof AppError ? error : new AppError('file_unreadable', String(error)));
      return null;
    } finally {
      isPicking.current = false;
    }
  }

  return { file, pickFile, clearFile: () => setFile(null) };
}
