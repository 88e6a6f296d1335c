import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimelineEntry } from '../../../api';
import { Section, Timeline, useFormat } from '../../../ui';

const STEPS = {
  'payment.submitted': { key: 'submitted', tone: 'warning' },
  'payment.verified': { key: 'verified', tone: 'success' },
  'payment.rejected': { key: 'rejected', tone: 'danger' },
} as const;

export function PaymentTimeline({ entries }: { entries: TimelineEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const steps = entries
    .filter(entry => entry.action in STEPS)
    .map(({ action, actorName, reason, createdAt }) => {
      const { key, tone } = STEPS[action as keyof typeof STEPS];
      return {
        tone,
        title: t(`verification.step.${key}`, { name: actorName, reason }),
        subtitle: formatDateTime(createdAt),
      };
    });
  return (
    <Section title={t('verification.timeline')}>
      <Timeline steps={steps} />
    </Section>
  );
}
