import { useState } from 'react';
import type { MemberImportPreview } from '../../api';
import { getErrorCode } from '../../lib/AppError';
import type { PickedFile } from '../../services';
import { type Submission, useSubmission, useTableFile } from '../../ui';
import { type Answers, type ImportQuery, useCommitImport, usePreviewImport } from './api';

// The members have changed since the preview.
const STALE_PREVIEW_CODES = ['import_changed', 'import_undecided', 'import_has_errors', 'not_found'];

export interface MemberImport {
  file: PickedFile | null;
  answers: Answers;
  preview: MemberImportPreview | undefined;
  /** The refusal of the file, or the failure of its upload. */
  previewError: unknown;
  isPreviewing: boolean;
  isPreviewStale: boolean;
  uploadedFraction: number;
  commit: Submission<ImportQuery>;
  chooseFile(): Promise<void>;
  /** Previews the file again, with `answers` in place of the earlier ones. */
  refreshPreview(answers: Answers): void;
}

export function useMemberImport(): MemberImport {
  const { file, pickFile } = useTableFile();
  const [answers, setAnswers] = useState<Answers>({});
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const previewing = usePreviewImport();
  const committing = useCommitImport();
  const commit = useSubmission((query: ImportQuery) => {
    setUploadedFraction(0);
    return committing.mutateAsync({ ...previewing.variables!, query });
  });

  function requestPreview(pickedFile: PickedFile, newAnswers: Answers): void {
    setAnswers(newAnswers);
    setUploadedFraction(0);
    committing.reset();
    previewing.mutate({ file: pickedFile, answers: newAnswers, onProgress: setUploadedFraction });
  }

  async function chooseFile(): Promise<void> {
    const pickedFile = await pickFile();
    if (pickedFile) {
      requestPreview(pickedFile, {});
    }
  }

  return {
    file,
    answers,
    preview: previewing.data,
    previewError: previewing.error,
    isPreviewing: previewing.isPending,
    isPreviewStale: STALE_PREVIEW_CODES.includes(getErrorCode(committing.error) ?? ''),
    uploadedFraction,
    commit: { ...commit, error: committing.error },
    chooseFile,
    refreshPreview: newAnswers => file && requestPreview(file, newAnswers),
  };
}
