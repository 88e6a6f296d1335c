import type { TFunction } from 'i18next';
import type { Format } from '../../ui';
import { type Batch, getCollectedPaise, listAbsentees } from './batch';

/** The message that the treasurer shares with the group. */
export function buildSummaryText(t: TFunction, format: Format, groupName: string, batch: Batch): string {
  const absentNames = listAbsentees(batch.attendance).map(mark => mark.name);
  const memberCount = batch.attendance.length;
  const paragraphs = [
    [groupName, [batch.meeting?.title, format.formatDate(batch.collectedAt)].filter(Boolean).join(', ')],
    [
      t('collection.summary.collected', { amount: format.formatMoney(getCollectedPaise(batch)) }),
      ...batch.payments.map(({ name, amountPaise }) => `• ${name}: ${format.formatMoney(amountPaise)}`),
    ],
    [
      memberCount > 0 &&
        t('collection.summary.present', { presentCount: memberCount - absentNames.length, memberCount }),
      absentNames.length > 0 && t('collection.summary.absent', { names: absentNames.join(', ') }),
      batch.fine && t('collection.summary.fine', { amount: format.formatMoney(batch.fine.amountPaise) }),
    ],
  ];
  return paragraphs
    .map(lines => lines.filter(Boolean).join('\n'))
    .join('\n\n')
    .trim();
}
