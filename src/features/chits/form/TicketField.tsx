import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChitTicketSummary } from '../../../api';
import { Avatar, BottomSheet, type FieldProps, Icon, ItemRow, PickerField, useFormat } from '../../../ui';

interface TicketFieldProps extends FieldProps {
  tickets: ChitTicketSummary[];
  /** A ticket id, or empty. */
  value: string;
  onChange(ticketId: string): void;
}

export function TicketField({ tickets, value, onChange, ...fieldProps }: TicketFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const selected = tickets.find(ticket => ticket.id === value);
  const sortedTickets = [...tickets].sort((a, b) => a.holderDisplayName.localeCompare(b.holderDisplayName));
  const getOverdueText = (ticket?: ChitTicketSummary): string | undefined =>
    ticket?.overduePaise ? t('chits.record.overdue', { amount: formatMoney(ticket.overduePaise) }) : undefined;
  return (
    <>
      <PickerField
        {...fieldProps}
        text={selected && `${selected.holderDisplayName} · ${t('chits.ticketNumber', { number: selected.number })}`}
        hint={getOverdueText(selected)}
        placeholder={t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet isFlush title={fieldProps.label} onClose={() => setIsOpen(false)}>
          {sortedTickets.map(ticket => (
            <ItemRow
              key={ticket.id}
              title={ticket.holderDisplayName}
              subtitle={[t('chits.ticketNumber', { number: ticket.number }), getOverdueText(ticket)]
                .filter(Boolean)
                .join(' · ')}
              leading={<Avatar name={ticket.holderDisplayName} />}
              trailing={ticket.id === value && <Icon name="check-circle" color="primary" />}
              onPress={() => {
                setIsOpen(false);
                onChange(ticket.id);
              }}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
