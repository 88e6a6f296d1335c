import { useTranslation } from 'react-i18next';
import { useShareDownload } from '../../sync';
import { useToast } from '../../ui';
import type { ReportDates } from './reportDates';

const MIME_TYPES = { csv: 'text/csv', pdf: 'application/pdf' };

/** Shares `reports/{name}.{extension}` in the app's language, and shows a failure as a toast. */
export function useShareReport(
  name: string,
  extension: keyof typeof MIME_TYPES,
): { shareReport(dates: ReportDates): void; isPending: boolean } {
  const { i18n } = useTranslation();
  const toast = useToast();
  const { mutateAsync, isPending } = useShareDownload();

  function shareReport(dates: ReportDates): void {
    mutateAsync({
      path: `reports/${name}.${extension}`,
      query: { ...dates, language: i18n.language },
      fileName: `${[name, ...Object.values(dates)].join('_')}.${extension}`,
      mimeType: MIME_TYPES[extension],
    }).catch(toast.showError);
  }

  return { shareReport, isPending };
}
