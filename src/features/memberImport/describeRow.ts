import type { TFunction } from 'i18next';
import type { PreviewRow } from '../../api';
import { formatPhone } from '../../lib/phone';

/** "Member no. 4 · 90000 41744" */
export function describeIdentity(
  t: TFunction,
  { memberNumber, phone }: Pick<PreviewRow, 'memberNumber' | 'phone'>,
): string {
  return [memberNumber && t('organizations.memberNumber', { number: memberNumber }), phone && formatPhone(phone)]
    .filter(Boolean)
    .join(' · ');
}
