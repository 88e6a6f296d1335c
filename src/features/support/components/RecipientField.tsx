import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnMembership, TicketRecipient } from '../../../api';
import { ChipGroup, Field, Notice, SegmentedControl } from '../../../ui';
import type { Destination, DestinationChoice } from '../resolveDestination';

const RECIPIENTS: TicketRecipient[] = ['admins', 'operator'];

interface RecipientFieldProps {
  memberships: OwnMembership[];
  destination: Destination;
  onChange(choice: DestinationChoice): void;
}

export function RecipientField({ memberships, destination, onChange }: RecipientFieldProps): ReactElement {
  const { t } = useTranslation();
  const { recipient, membership } = destination;
  if (!membership) {
    return <Notice tone="info" icon="lifebuoy" message={t('support.form.operatorOnly')} />;
  }
  const hint = t(`support.form.hint.${recipient}`, { name: membership.organization.name });
  return (
    <Field label={t('support.form.recipient')} hint={hint}>
      <SegmentedControl
        label={t('support.form.recipient')}
        choices={RECIPIENTS.map(value => ({ value, label: t(`support.recipient.${value}`) }))}
        value={recipient}
        onChange={value => onChange({ recipient: value, orgId: membership.orgId })}
      />
      {recipient === 'admins' && memberships.length > 1 && (
        <ChipGroup
          label={t('common.group')}
          choices={memberships.map(({ orgId, organization: { name, branch } }) => ({
            value: orgId,
            label: branch ? `${name} · ${branch}` : name,
          }))}
          value={membership.orgId}
          onChange={orgId => onChange({ recipient, orgId })}
        />
      )}
    </Field>
  );
}
