import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Header, MissingData, type QueryState, Screen, ScrollContent, StaleDataNotice } from '../../../ui';
import type { ReportDates } from '../reportDates';
import { useShareReport } from '../useShareReport';

interface ReportScreenProps {
  /** The last segment of the report's API path. */
  name: 'collections' | 'arrears' | 'loans' | 'receipts-and-payments' | 'balance-sheet' | 'attendance';
  dates: ReportDates;
  canExport: boolean;
  children: ReactNode;
}

/** A report's header, and the button that shares it as CSV in the app's language. */
export function ReportScreen({ name, dates, canExport, children }: ReportScreenProps): ReactElement {
  const { t } = useTranslation();
  const { shareReport, isPending } = useShareReport(name, 'csv');
  const exportButton = (
    <Button
      variant="tonal"
      icon="file-table-outline"
      label={t('reports.export')}
      isBusy={isPending}
      onPress={() => shareReport(dates)}
    />
  );
  return (
    <Screen header={<Header title={t(`reports.${name}.title`)} />} footer={canExport && exportButton}>
      {children}
    </Screen>
  );
}

interface ReportBodyProps<Data> {
  query: QueryState<Data>;
  filter: ReactNode;
  children(data: Data): ReactNode;
}

/** Unlike a `QueryView`, it keeps `filter` on screen while `query` has no data. */
export function ReportBody<Data>({ query, filter, children }: ReportBodyProps<Data>): ReactElement {
  return (
    <ScrollContent onRefresh={query.refetch}>
      <StaleDataNotice query={query} />
      {filter}
      {query.data === undefined ? <MissingData query={query} /> : children(query.data)}
    </ScrollContent>
  );
}
