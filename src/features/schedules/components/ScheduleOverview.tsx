import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScheduleDetail } from '../../../api';
import { AmountText, Column, IconTile, ItemRow, Notice, Pill, RowGroup, Section, Text, useFormat } from '../../../ui';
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
            .join(' · ')}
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
    <Section title={t('schedules.detail.upcoming')}>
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
    </Section>
  ) : (
    <Notice tone="neutral" message={t(`schedules.detail.${status}Message`)} />
  );
}
