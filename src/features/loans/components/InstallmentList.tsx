import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { PlannedInstallment, ScheduleRow } from '../../../api';
import { type ColorName, type Tone, toneColorNames } from '../../../theme';
import {
  BottomSheet,
  Button,
  Column,
  IconTile,
  ItemRow,
  LinkButton,
  RowGroup,
  Section,
  Text,
  useFormat,
  ValueList,
} from '../../../ui';

const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_STEP = 24;
const MIN_COLLAPSED_ROW_COUNT = 2;
const BADGE_SIZE = 32;
const STATE_TONES: Record<ScheduleRow['state'], Tone> = {
  upcoming: 'neutral',
  due: 'warning',
  late: 'danger',
  paid: 'success',
  waived: 'neutral',
};

type Installment = PlannedInstallment | ScheduleRow;

interface ListProps {
  rows: Installment[];
  onCancelPrepayment?(prepayment: { id: string; amountPaise: number }): void;
}

type RowProps<Row> = Omit<ListProps, 'rows'> & { row: Row };

function isBilled(row: Installment): row is ScheduleRow {
  return 'state' in row && row.state !== 'upcoming';
}

function getTitle(t: TFunction, row: Installment): string {
  return t(`loans.schedule.kind.${'kind' in row ? row.kind : 'scheduled'}`, { number: row.number });
}

/** The leading paid rows collapse into one, so that the first unpaid row is in view. */
export function InstallmentList({ rows, onCancelPrepayment }: ListProps): ReactElement {
  const { t } = useTranslation();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const [isPaidShown, setIsPaidShown] = useState(false);
  const paidCount = rows.findIndex(row => !isBilled(row) || row.state !== 'paid');
  const collapsedCount = paidCount >= MIN_COLLAPSED_ROW_COUNT ? paidCount : 0;
  const startIndex = isPaidShown ? 0 : collapsedCount;
  const endIndex = collapsedCount + rowLimit;
  return (
    <Section title={t('loans.schedule.title')}>
      <RowGroup>
        {startIndex > 0 && (
          <ItemRow
            title={t('loans.schedule.paid', { count: collapsedCount })}
            leading={<IconTile name="check-all" tone="success" />}
            onPress={() => setIsPaidShown(true)}
          />
        )}
        {rows.slice(startIndex, endIndex).map((row, index) => (
          <InstallmentRow key={startIndex + index} row={row} onCancelPrepayment={onCancelPrepayment} />
        ))}
      </RowGroup>
      {endIndex < rows.length && (
        <Column $align="center">
          <LinkButton
            label={t('loans.schedule.showMore', { count: Math.min(ROW_COUNT_STEP, rows.length - endIndex) })}
            onPress={() => setRowLimit(rowLimit + ROW_COUNT_STEP)}
          />
        </Column>
      )}
    </Section>
  );
}

function InstallmentRow({ row, onCancelPrepayment }: RowProps<Installment>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatShortDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { principalPaise, interestPaise } = row;
  const date = formatShortDate(row.dueDate);
  const splitText =
    interestPaise > 0
      ? t('loans.schedule.split', { principal: formatMoney(principalPaise), interest: formatMoney(interestPaise) })
      : null;
  const isPartlyPaid = isBilled(row) && row.openPaise > 0 && row.paidPaise > 0;
  return (
    <>
      <ItemRow
        title={row.number === null ? `${getTitle(t, row)} · ${date}` : date}
        leading={<NumberBadge row={row} />}
        subtitle={isPartlyPaid ? t('loans.schedule.remaining', { amount: formatMoney(row.openPaise) }) : splitText}
        amount={formatMoney(principalPaise + interestPaise)}
        status={isBilled(row) ? { label: t(`loans.schedule.state.${row.state}`), tone: STATE_TONES[row.state] } : null}
        onPress={isBilled(row) ? () => setIsOpen(true) : undefined}
      />
      {isOpen && isBilled(row) && (
        <InstallmentSheet row={row} onCancelPrepayment={onCancelPrepayment} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

function NumberBadge({ row }: { row: Installment }): ReactElement {
  const { t } = useTranslation();
  const tone = isBilled(row) ? STATE_TONES[row.state] : 'neutral';
  const { foreground, tint } = toneColorNames[tone];
  return row.number === null ? (
    <IconTile isRound name="cash" tone={tone} size={BADGE_SIZE} />
  ) : (
    <Badge $tint={tint} accessible role="img" aria-label={getTitle(t, row)}>
      <Text variant="label" color={foreground} allowFontScaling={false}>
        {row.number}
      </Text>
    </Badge>
  );
}

function InstallmentSheet({
  row,
  onCancelPrepayment,
  onClose,
}: RowProps<ScheduleRow> & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDate } = useFormat();
  const { waivedPaise, openPaise, paidAt, cancellablePrepaymentId } = row;
  const dueLinks = [
    { label: t('loans.schedule.openPrincipal'), dueId: row.principalDueId },
    { label: t('loans.schedule.openInterest'), dueId: row.interestDueId },
  ];
  return (
    <BottomSheet title={getTitle(t, row)} onClose={onClose}>
      <ValueList
        figures={[
          { label: t('loans.schedule.dueDate'), value: formatDate(row.dueDate) },
          { label: t('loans.principal'), value: formatMoney(row.principalPaise) },
          { label: t('loans.interest'), value: formatMoney(row.interestPaise) },
          { label: t('loans.schedule.state.paid'), value: formatMoney(row.paidPaise) },
          paidAt !== null && { label: t('loans.schedule.paidAt'), value: formatDate(paidAt) },
          waivedPaise > 0 && { label: t('loans.schedule.state.waived'), value: formatMoney(waivedPaise) },
          openPaise > 0 && { label: t('loans.schedule.state.due'), value: formatMoney(openPaise), color: 'danger' },
        ]}
      />
      {dueLinks.map(
        ({ label, dueId }) =>
          dueId && (
            <Button
              key={dueId}
              variant="tonal"
              label={label}
              onPress={() => {
                onClose();
                navigation.navigate('DueDetail', { dueId });
              }}
            />
          ),
      )}
      {cancellablePrepaymentId && onCancelPrepayment && (
        <Button
          variant="danger"
          label={t('loans.cancelPrepayment.open')}
          onPress={() => {
            onClose();
            onCancelPrepayment({ id: cancellablePrepaymentId, amountPaise: row.principalPaise });
          }}
        />
      )}
    </BottomSheet>
  );
}

const Badge = styled.View<{ $tint: ColorName }>`
  width: ${BADGE_SIZE}px;
  height: ${BADGE_SIZE}px;
  border-radius: ${BADGE_SIZE / 2}px;
  background-color: ${({ theme, $tint }) => theme.colors[$tint]};
  align-items: center;
  justify-content: center;
`;
