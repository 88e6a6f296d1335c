import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DueAllocation, TimelineEntry } from '../../../api';
import type { Tone } from '../../../theme';
import { Section, Timeline, useFormat } from '../../../ui';
import type { LoadedDue } from '../useDue';

interface Step {
  title: string;
  tone: Tone;
  occurredAt: string;
  details?: (string | null)[];
}

export function DueTimeline({ due, entries }: { due: LoadedDue; entries: TimelineEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormat();

  function toAllocationSteps({ amountPaise, receiptNumber, createdAt, releasedAt }: DueAllocation): Step[] {
    const values = { amount: formatMoney(amountPaise), number: receiptNumber };
    const settlement: Step = { title: t('dues.step.settled', values), tone: 'success', occurredAt: createdAt };
    return releasedAt
      ? [{ title: t('dues.step.released', values), tone: 'danger', occurredAt: releasedAt }, settlement]
      : [settlement];
  }

  function toWaiverStep({ action, actorName, reason, isSelfDecided, createdAt }: TimelineEntry): Step {
    const isWaiver = due.debtorUserId && action === 'due.waived';
    return {
      title: t(isWaiver ? 'dues.step.waived' : 'dues.step.cancelled', { name: actorName ?? t('common.group') }),
      tone: 'neutral',
      occurredAt: createdAt,
      details: [reason, isSelfDecided ? t('dues.step.selfDecided') : null],
    };
  }

  const changes = [
    ...entries.filter(entry => ['due.waived', 'due.cancelled'].includes(entry.action)).map(toWaiverStep),
    ...(due.allocations ?? []).flatMap(toAllocationSteps),
  ];
  const creatorName = entries.find(entry => entry.action === 'due.created')?.actorName;
  const creation: Step = {
    title: due.contract
      ? t(`dues.contract.created.${due.contract.kind}`)
      : t('dues.step.created', { name: creatorName ?? t('common.group') }),
    tone: 'warning',
    occurredAt: due.createdAt,
  };
  // The creation is not sorted, because an advance settles a due at the same instant.
  const steps = [...sortBy(changes, step => -Date.parse(step.occurredAt)), creation];
  return (
    <Section title={t('dues.detail.timeline')}>
      <Timeline
        steps={steps.map(({ title, tone, occurredAt, details = [] }) => ({
          title,
          tone,
          subtitle: [formatDateTime(occurredAt), ...details].filter(Boolean).join(' · '),
        }))}
      />
    </Section>
  );
}
