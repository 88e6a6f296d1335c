import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { ChitTicketSummary } from '../../../api';
import { spacing } from '../../../theme';
import {
  Avatar,
  BottomSheet,
  type FieldProps,
  Icon,
  ItemRow,
  PickerField,
  SearchField,
  Text,
  useFormat,
} from '../../../ui';
import { searchTickets } from '../holders';

const MAX_COUNT_WITHOUT_SEARCH = 6;

interface TicketFieldProps extends FieldProps {
  tickets: ChitTicketSummary[];
  /** A ticket id, or empty. */
  value: string;
  onChange(ticketId: string): void;
}

export function TicketField({ tickets, value, onChange, ...fieldProps }: TicketFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selected = tickets.find(ticket => ticket.id === value);
  const getOverdueText = useOverdueText();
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
          <TicketSearchList
            tickets={tickets}
            value={value}
            onChange={ticketId => {
              setIsOpen(false);
              onChange(ticketId);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}

function TicketSearchList({ tickets, value, onChange }: Omit<TicketFieldProps, keyof FieldProps>): ReactElement {
  const { t } = useTranslation();
  const getOverdueText = useOverdueText();
  const [searchText, setSearchText] = useState('');
  const matches = searchTickets(tickets, searchText);
  return (
    <>
      {tickets.length > MAX_COUNT_WITHOUT_SEARCH && (
        <SearchSection>
          <SearchField label={t('chits.record.search')} value={searchText} onChangeText={setSearchText} />
          {matches.length === 0 && (
            <Text variant="secondary" color="secondaryText" align="center">
              {t('chits.record.noMatch')}
            </Text>
          )}
        </SearchSection>
      )}
      {matches.map(ticket => (
        <ItemRow
          key={ticket.id}
          title={ticket.holderDisplayName}
          subtitle={[t('chits.ticketNumber', { number: ticket.number }), getOverdueText(ticket)]
            .filter(Boolean)
            .join(' · ')}
          leading={<Avatar name={ticket.holderDisplayName} />}
          trailing={ticket.id === value && <Icon name="check-circle" color="primary" />}
          onPress={() => onChange(ticket.id)}
        />
      ))}
    </>
  );
}

function useOverdueText(): (ticket?: ChitTicketSummary) => string | undefined {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return ticket =>
    ticket?.overduePaise ? t('chits.record.overdue', { amount: formatMoney(ticket.overduePaise) }) : undefined;
}

const SearchSection = styled.View`
  padding: ${spacing.sm}px ${spacing.lg}px;
  gap: ${spacing.lg}px;
`;
