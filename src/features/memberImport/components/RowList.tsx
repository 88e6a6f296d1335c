import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberImportPreview, PreviewRow } from '../../../api';
import { BottomSheet, IconTile, ItemRow, RowGroup, useFormat } from '../../../ui';
import { MemberSearchList } from '../../organizations';
import { describeIdentity } from '../describeRow';
import { ListSection } from './ListSection';

const STATUS_TONES = { new: 'success', updated: 'info', unchanged: 'neutral', undecided: 'warning' } as const;

interface RowListProps {
  preview: MemberImportPreview;
  onAnswer(rowNumber: number, userId: string | null): void;
}

export function RowList({ preview, onAnswer }: RowListProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [openRow, setOpenRow] = useState<PreviewRow | null>(null);

  function describeRow(row: PreviewRow): string {
    const isRenamed = row.member && row.member.name !== row.name;
    return [
      isRenamed ? t('memberImport.matchedWith', { name: row.member?.name }) : describeIdentity(t, row),
      row.arrearsPaise > 0 && t('memberImport.rowArrears', { amount: formatMoney(row.arrearsPaise) }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  function answerRow(row: PreviewRow, userId: string | null): void {
    setOpenRow(null);
    onAnswer(row.rowNumber, userId);
  }

  return (
    <>
      <ListSection
        title={t('memberImport.rowsTitle')}
        items={preview.rows}
        totalCount={preview.rowCount}
        renderItems={rows => (
          <RowGroup>
            {rows.map(row => (
              <ItemRow
                key={row.rowNumber}
                title={row.name}
                subtitle={describeRow(row)}
                amount={row.savingsPaise > 0 ? formatMoney(row.savingsPaise) : undefined}
                status={{ label: t(`memberImport.status.${row.status}`), tone: STATUS_TONES[row.status] }}
                onPress={row.canRematch ? () => setOpenRow(row) : undefined}
              />
            ))}
          </RowGroup>
        )}
      />
      {openRow && (
        <BottomSheet isFlush title={t('memberImport.whoIs', { name: openRow.name })} onClose={() => setOpenRow(null)}>
          <ItemRow
            title={t('memberImport.question.addAsNew')}
            leading={<IconTile isRound name="account-plus-outline" />}
            onPress={() => answerRow(openRow, null)}
          />
          <MemberSearchList
            isEligible={({ userId }) => !preview.rows.some(row => row !== openRow && row.member?.userId === userId)}
            renderRow={(userId, rowProps) => <ItemRow {...rowProps} onPress={() => answerRow(openRow, userId)} />}
          />
        </BottomSheet>
      )}
    </>
  );
}
