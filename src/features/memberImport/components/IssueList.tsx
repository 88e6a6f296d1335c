import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { RowError, RowWarning } from '../../../api';
import { spacing } from '../../../theme';
import { Column, RowGroup, Text, useFormat } from '../../../ui';
import { ListSection } from './ListSection';

interface IssueListProps {
  kind: 'error' | 'warning';
  issues: (RowError | RowWarning)[];
  totalCount: number;
}

export function IssueList({ kind, issues, totalCount }: IssueListProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <ListSection
      title={t(`memberImport.${kind}Title`)}
      items={issues}
      totalCount={totalCount}
      renderItems={items => (
        <RowGroup>
          {items.map((issue, index) => (
            <IssueBody key={index} $gap="xs">
              <Text variant="label" color={kind === 'error' ? 'danger' : 'text'}>
                {t(issue.column ? 'memberImport.cell' : 'memberImport.row', { replace: issue })}
              </Text>
              <Text variant="secondary" color={kind === 'error' ? 'text' : 'secondaryText'}>
                {t(`memberImport.issue.${issue.code}`, {
                  replace: { ...issue, amount: formatMoney(issue.amountPaise ?? 0) },
                })}
              </Text>
            </IssueBody>
          ))}
        </RowGroup>
      )}
    />
  );
}

const IssueBody = styled(Column)`
  padding: ${spacing.md}px ${spacing.lg}px;
`;
