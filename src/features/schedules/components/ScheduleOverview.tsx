import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { ScheduleDetail } from '../../../api';
import { spacing } from '../../../theme';
import { AmountText, Column, IconTile, ItemRow, Notice, Pill, RowGroup, Text, useFormat } from '../../../ui';
import { CATEGORY_ICONS } from '../../dues';
import { getRecurrenceText, getStatusPill } from '../describeSchedule';

export function ScheduleOverview({ schedule }: { schedule: ScheduleDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { category, status, note } = schedule;
  return (
    <Column $align="center" $gap="sm">
      <IconTile isRound size={60} name={CATEGORY_ICONS[category]} tone={status === 'active' ? 'primary' : 'neutral'} />
      <Column $align="center">
        <AmountText variant="headline">{format.formatMoney(schedule.amountPaise)}</AmountText>
        <Text font="medium" align="center">
          {getRecurrenceText(t, format, schedule)}
        </Text>
        <Text variant="secondary" color="secondaryText" align="center">
          {[t('schedules.detail.perMember', { category: t(`dues.category.${category}`) }), note]
            .filter(Boolean)
            .join('\n')}
        </Text>
      </Column>
      <Pill {...getStatusPill(t, status)} />
    </Column>
  );
}

export function UpcomingPeriods({ schedule: { status, upcomingPeriods } }: { schedule: ScheduleDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useFormat();
  return status === 'active' ? (
    <Column $gap="sm">
      <ListTitle variant="label" color="secondaryText" role="heading">
        {t('schedules.detail.upcoming')}
      </ListTitle>
      <RowGroup>
        {upcomingPeriods.map(({ dueDate, billingDate }) => (
          <ItemRow
            key={dueDate}
            title={formatDate(dueDate)}
            subtitle={t('schedules.detail.billingDate', { date: formatShortDate(billingDate) })}
            leading={<IconTile name="calendar-clock-outline" tone="neutral" />}
          />
        ))}
      </RowGroup>
    </Column>
  ) : (
    <Notice tone="neutral" message={t(`schedules.detail.${status}Message`)} />
  );
}

// Aligned with the section title of the list that follows.
const ListTitle = styled(Text)`
  padding: 0px ${spacing.xs}px;
`;
