import type { TFunction } from 'i18next';
import type { ActivityEntry } from '../../api';
import type { Tone } from '../../theme';
import type { Format, IconName } from '../../ui';

const ACTION_TONES = {
  'payment.submitted': 'warning',
  'payment.edited': 'info',
  'payment.resubmitted': 'warning',
  'payment.verified': 'success',
  'payment.rejected': 'danger',
  'payment.reversed': 'danger',
  'payment.targets_changed': 'info',
  'due.created': 'primary',
  'due.waived': 'warning',
  'due_batch.created': 'primary',
  'due.cancelled': 'neutral',
  'contract.billed': 'primary',
  'loan.requested': 'warning',
  'loan.offered': 'warning',
  'loan.approved': 'success',
  'loan.accepted': 'success',
  'loan.rejected': 'danger',
  'loan.cancelled': 'danger',
  'loan.entered': 'primary',
  'loan.prepaid': 'primary',
  'loan.written_off': 'danger',
  'chit.created': 'primary',
  'chit.edited': 'info',
  'chit.discarded': 'neutral',
  'chit.tickets_assigned': 'info',
  'chit.started': 'success',
  'chit.auction_recorded': 'primary',
  'chit.auction_corrected': 'warning',
  'chit.ticket_transferred': 'info',
  'chit.finished': 'success',
  'schedule.created': 'primary',
  'schedule.edited': 'info',
  'schedule.paused': 'warning',
  'schedule.resumed': 'success',
  'schedule.ended': 'danger',
  'schedule.billed': 'primary',
  'cash_entry.created': 'primary',
  'cash_entry.reversed': 'danger',
  'import.committed': 'primary',
  'bank_statement.confirmed': 'success',
  'membership.requested': 'warning',
  'membership.approved': 'success',
  'membership.rejected': 'danger',
  'membership.added': 'primary',
  'membership.edited': 'info',
  'membership.deactivated': 'danger',
  'membership.reactivated': 'success',
  'membership.promoted': 'primary',
  'membership.demoted': 'warning',
  'membership.linked': 'info',
  'membership.unlinked': 'warning',
  'membership.anonymized': 'neutral',
  'event.created': 'primary',
  'event.requested': 'warning',
  'event.approved': 'success',
  'event.rejected': 'danger',
  'event.edited': 'info',
  'event.cancelled': 'danger',
  'event.attendance_marked': 'info',
  'organization.created': 'primary',
  'organization.edited': 'info',
  'organization.join_code_regenerated': 'info',
  'organization.plan_changed': 'primary',
} as const satisfies Record<string, Tone>;

const RESOURCE_ICONS: Record<string, IconName> = {
  payment: 'receipt-text-outline',
  due: 'clipboard-text-outline',
  due_batch: 'clipboard-text-multiple-outline',
  contract: 'clipboard-text-multiple-outline',
  loan: 'hand-coin-outline',
  chit: 'ticket-outline',
  schedule: 'calendar-sync-outline',
  cash_entry: 'book-open-outline',
  import: 'file-import-outline',
  bank_statement: 'bank-check',
  membership: 'account-outline',
  event: 'calendar-blank-outline',
  organization: 'cog-outline',
};

const COMPARED_FIELDS = ['amountPaise', 'referenceId', 'name', 'branch', 'upiId', 'currency', 'timeZone'] as const;

export interface ActivityDescription {
  sentence: string;
  /** One line each for the event title, the chit name, the changed values, the reason and the warnings. */
  details: string[];
  icon: IconName;
  tone: Tone;
}

const isKnownAction = (action: string): action is keyof typeof ACTION_TONES => action in ACTION_TONES;
export const getResource = ({ action }: ActivityEntry): string => action.slice(0, action.indexOf('.'));

export function describeActivity(t: TFunction, format: Format, entry: ActivityEntry): ActivityDescription {
  const { action, reason } = entry;
  const values = {
    actor: entry.actorName ?? t('common.appName'),
    subject: entry.subjectName ?? t('history.unnamedMember'),
    amount: format.formatMoney(entry.amountPaise ?? 0),
    // Selects the `_onBehalf` text of an action that has one.
    context: entry.subjectName && entry.subjectName !== entry.actorName ? 'onBehalf' : undefined,
    count: Number(entry.newValues?.dueCount ?? 0),
  };
  return {
    // A newer server can write an action that this version of the app has no text for.
    sentence: isKnownAction(action) ? t(`history.action.${action}`, values) : t('history.otherAction', values),
    details: [
      ...(entry.eventTitle ? [entry.eventTitle] : []),
      ...(entry.chitName ? [entry.chitName] : []),
      ...listChanges(t, format, entry),
      ...(reason ? [`${t('common.reason')}: ${reason}`] : []),
      ...(entry.isSelfDecided ? [t('history.selfDecided')] : []),
      ...(entry.newValues?.isDuplicateConfirmed ? [t('history.duplicateConfirmed')] : []),
    ],
    icon: RESOURCE_ICONS[getResource(entry)] ?? 'timeline-text-outline',
    tone: isKnownAction(action) ? ACTION_TONES[action] : 'neutral',
  };
}

function listChanges(t: TFunction, format: Format, { oldValues, newValues }: ActivityEntry): string[] {
  if (!oldValues || !newValues) {
    return [];
  }
  return COMPARED_FIELDS.filter(field => oldValues[field] !== newValues[field]).map(field => {
    const [before, after] = [oldValues[field], newValues[field]].map(value =>
      field === 'amountPaise' ? format.formatMoney(Number(value)) : (value ?? t('history.noValue')),
    );
    return `${t(`history.field.${field}`)}: ${before} → ${after}`;
  });
}
