import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services';
import { useActiveMembership } from '../../session';
import { useFormat, useToast } from '../../ui';
import { getOrganizationQuery } from '../organizations';

interface Reminder {
  name: string;
  /** E.164. */
  phone: string | null | undefined;
  amountPaise: number;
  /** Set when the amount is owed to this member instead of the organization. */
  creditorName?: string | null;
}

/** Returns a function that opens WhatsApp with the reminder typed, or the share sheet if it cannot. It never rejects. */
export function useReminder(): (reminder: Reminder) => Promise<void> {
  const { t } = useTranslation();
  const { links, sharing } = useServices();
  const { orgId, organization } = useActiveMembership();
  const { formatMoney } = useFormat();
  const toast = useToast();
  const upiId = useQuery(getOrganizationQuery(orgId)).data?.upiId;

  return async ({ name, phone, amountPaise, creditorName }) => {
    const request = t('dues.reminder', {
      name,
      amount: formatMoney(amountPaise),
      creditor: creditorName ?? organization.name,
    });
    const text = upiId && !creditorName ? `${request}\n${t('dues.reminderUpi', { upiId })}` : request;
    // Unlike a wa.me link, which a browser accepts, this scheme fails when WhatsApp is not installed.
    const isOpened =
      phone && (await links.openUrl(`whatsapp://send?phone=${phone.slice(1)}&text=${encodeURIComponent(text)}`));
    if (!isOpened) {
      await sharing.shareText(text).catch(toast.showError);
    }
  };
}
