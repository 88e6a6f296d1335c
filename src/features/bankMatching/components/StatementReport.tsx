import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { Header, IconButton, PagedList, Screen } from '../../../ui';
import { getReportQuery, type Statement } from '../api';
import { buildLists, LIST_NAMES, type ListName, type ReportItem, type UnmatchedCredit } from '../reportLists';
import { CreditSheet } from './CreditSheet';
import { ReportHeader } from './ReportHeader';
import { ReportRow } from './ReportRow';
import { useMatchVerification } from './useMatchVerification';

const getItemKey = (item: ReportItem): string => item.key;

export function StatementReport({ statement, onClose }: { statement: Statement; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(getReportQuery(useActiveMembership().orgId, statement));
  const report = query.data;
  const lists = useMemo(() => buildLists(report, statement.credits), [report, statement]);
  const [chosenList, setChosenList] = useState<ListName | null>(null);
  const [openCredit, setOpenCredit] = useState<UnmatchedCredit | null>(null);
  const firstFilledList = LIST_NAMES.find(name => lists[name].length > 0);
  const listName = chosenList ?? firstFilledList ?? 'matches';
  const { footer, dialog, notices } = useMatchVerification(statement, lists.matches);

  const closeButton = <IconButton icon="file-replace-outline" label={t('bankMatching.another')} onPress={onClose} />;
  const emptyName = firstFilledList ? listName : 'all';
  return (
    <Screen
      header={<Header title={t('bankMatching.title')} trailing={closeButton} />}
      footer={listName === 'matches' && footer}
    >
      <PagedList<ReportItem>
        query={query}
        items={lists[listName]}
        getKey={getItemKey}
        renderItem={item => <ReportRow item={item} onOpenCredit={setOpenCredit} />}
        header={
          report && (
            <>
              {notices}
              <ReportHeader
                statement={statement}
                report={report}
                lists={lists}
                value={listName}
                onChange={setChosenList}
              />
            </>
          )
        }
        empty={{
          icon: 'check-decagram-outline',
          tone: 'success',
          title: t(firstFilledList ? 'bankMatching.emptyTitle' : 'bankMatching.doneTitle'),
          message: t(`bankMatching.empty.${emptyName}`),
        }}
      />
      {dialog}
      {openCredit && <CreditSheet statement={statement} {...openCredit} onClose={() => setOpenCredit(null)} />}
    </Screen>
  );
}
