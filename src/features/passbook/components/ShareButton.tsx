import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { PassbookSummary } from '../../../api';
import { AppError } from '../../../lib/AppError';
import { useShareDownload } from '../../../sync';
import { IconButton, MenuSheet, useToast } from '../../../ui';
import type { PassbookFilter } from '../api';

// The server's limit. It is checked here too, because a failed download carries no error code.
const MAX_LINE_COUNT = 3000;
const FORMATS = [
  { extension: 'pdf', mimeType: 'application/pdf', icon: 'file-pdf-box' },
  { extension: 'csv', mimeType: 'text/csv', icon: 'file-table-outline' },
] as const;

export function ShareButton({ filter, summary }: { filter: PassbookFilter; summary: PassbookSummary }): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const toast = useToast();
  const download = useShareDownload();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const baseName = ['passbook', summary.memberNumber, summary.fromDate, summary.toDate].filter(Boolean).join('_');

  const actions = FORMATS.map(({ extension, mimeType, icon }) => ({
    icon,
    label: t(`passbook.format.${extension}`),
    subtitle: t(`passbook.formatHint.${extension}`),
    onPress: () =>
      download
        .mutateAsync({
          path: `passbook.${extension}`,
          query: { ...filter, language: i18n.language },
          fileName: `${baseName}.${extension}`,
          mimeType,
        })
        .catch(toast.showError),
  }));

  function openMenu(): void {
    if (summary.lineCount > MAX_LINE_COUNT) {
      const message = `lineCount ${summary.lineCount} exceeds ${MAX_LINE_COUNT}.`;
      toast.showError(new AppError('passbook_too_long', message, { maxLineCount: MAX_LINE_COUNT }));
    } else {
      setIsMenuOpen(true);
    }
  }

  return download.isPending ? (
    <ActivityIndicator aria-label={t('passbook.share')} color={colors.primary} />
  ) : (
    <>
      <IconButton icon="export-variant" label={t('passbook.share')} onPress={openMenu} />
      {isMenuOpen && <MenuSheet title={t('passbook.share')} actions={actions} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
