import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { IconTile, ItemRow, type MenuAction, MenuSheet, useFormat } from '../../../ui';
import { listStatementYears } from '../reportDates';
import { useShareReport } from '../useShareReport';

export function AnnualStatementRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getToday, formatDate } = useFormat();
  const { shareReport, isPending } = useShareReport('annual-statement', 'pdf');
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const actions = listStatementYears(getToday()).map(({ name, range }, index): MenuAction => ({
    label: index === 0 ? t('reports.annualStatement.currentYear', { name }) : name,
    subtitle: `${formatDate(range.from)} – ${formatDate(range.to)}`,
    icon: 'file-pdf-box',
    onPress: () => shareReport(range),
  }));
  return (
    <>
      <ItemRow
        title={t('reports.annualStatement.title')}
        subtitle={t('reports.annualStatement.subtitle')}
        leading={<IconTile name="file-document-outline" />}
        trailing={isPending ? <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} /> : undefined}
        onPress={isPending ? undefined : () => setIsChoosingYear(true)}
      />
      {isChoosingYear && (
        <MenuSheet
          title={t('reports.annualStatement.chooseYear')}
          actions={actions}
          onClose={() => setIsChoosingYear(false)}
        />
      )}
    </>
  );
}
