import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimelineEntry } from '../../../api';
import { Section, Timeline, useFormat } from '../../../ui';

const STEP_TONES = {
  submitted: 'warning',
  edited: 'info',
  resubmitted: 'warning',
  verified: 'success',
  selfVerified: 'success',
  rejected: 'danger',
  reversed: 'danger',
  targets_changed: 'info',
  other: 'neutral',
} as const;

type StepKey = keyof typeof STEP_TONES;

/** A newer server can write an action that this version of the app has no text for. */
function getStepKey({ action, isSelfDecided }: TimelineEntry): StepKey {
  const name = action === 'payment.verified' && isSelfDecided ? 'selfVerified' : action.replace('payment.', '');
  return name in STEP_TONES ? (name as StepKey) : 'other';
}

export function PaymentTimeline({ entries }: { entries: TimelineEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const steps = entries.map(entry => {
    const key = getStepKey(entry);
    const isSelfReversed = key === 'reversed' && entry.isSelfDecided;
    const time = formatDateTime(entry.createdAt);
    return {
      tone: STEP_TONES[key],
      title: t(`verification.step.${key}`, { name: entry.actorName ?? t('common.appName'), reason: entry.reason }),
      subtitle: isSelfReversed ? `${time} · ${t('verification.ownPayment')}` : time,
    };
  });
  return (
    <Section title={t('verification.timeline')}>
      <Timeline steps={steps} />
    </Section>
  );
}
