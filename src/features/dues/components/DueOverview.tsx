import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DueSummary } from '../../../api';
import { useActiveMembership } from '../../../session';
import {
  AmountText,
  Card,
  Column,
  Detail,
  Divider,
  type Figure,
  FigureRow,
  IconTile,
  Pill,
  ProgressBar,
  Text,
  useFormat,
} from '../../../ui';
import {
  getDueIcon,
  getDuePill,
  getDueState,
  getDueTimingText,
  getHeadlinePaise,
  getWaivedState,
} from '../describeDue';

export function DueOverview({ due }: { due: DueSummary }): ReactElement {
  const { t } = useTranslation();
  const { userId, organization } = useActiveMembership();
  const format = useFormat();
  const { formatMoney } = format;
  const today = format.getToday();
  const parties = {
    debtor: due.debtorDisplayName ?? organization.name,
    creditor: due.creditorDisplayName ?? organization.name,
  };
  const viewerRole = due.debtorUserId === userId ? 'debtor' : due.creditorUserId === userId ? 'creditor' : 'other';
  const dateTexts = [
    due.dueDate ? format.formatDate(due.dueDate) : t('dues.noDueDate'),
    ...(getDueState(due, today) === 'overdue' ? [getDueTimingText(t, format, due)] : []),
  ];
  const figures: Figure[] = [
    { label: t('common.amount'), value: formatMoney(due.amountPaise) },
    { label: t('dues.detail.settled'), value: formatMoney(due.settledPaise) },
    ...(due.waivedPaise > 0
      ? [
          {
            label: t(`dues.state.${getWaivedState(due)}`),
            value: formatMoney(due.waivedPaise),
          },
        ]
      : []),
    { label: t('dues.detail.remaining'), value: formatMoney(due.openPaise) },
  ];
  return (
    <>
      <Column $align="center" $gap="sm">
        <IconTile isRound size={60} {...getDueIcon(due, today)} />
        <Column $align="center">
          <AmountText variant="headline">{formatMoney(getHeadlinePaise(due))}</AmountText>
          <Text variant="secondary" color="secondaryText" align="center">
            {t(`dues.detail.parties.${due.openPaise > 0 ? viewerRole : 'closed'}`, parties)}
          </Text>
        </Column>
        <Pill {...getDuePill(t, due, today)} />
      </Column>
      <Card $gap="md">
        <FigureRow figures={figures} />
        {due.settledPaise > 0 && due.openPaise > 0 ? (
          <ProgressBar fraction={due.settledPaise / due.amountPaise} />
        ) : (
          <Divider />
        )}
        <Detail label={t('dues.categoryLabel')} value={t(`dues.category.${due.category}`)} />
        <Detail label={t('dues.dueDate')} value={dateTexts.join(' · ')} />
        <Detail label={t('dues.note')} value={due.note} />
      </Card>
    </>
  );
}
