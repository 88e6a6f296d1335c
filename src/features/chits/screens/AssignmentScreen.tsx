import countBy from 'lodash/countBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import {
  Button,
  DiscardGuard,
  Header,
  PagedList,
  ProgressBar,
  Screen,
  SearchField,
  SubmitFooter,
  Text,
  toLocalQuery,
  useSubmission,
  useToast,
} from '../../../ui';
import { useDirectory } from '../../organizations';
import { useAssignTickets } from '../api';
import { HolderRow } from '../components/HolderRow';
import { assignOneEach, removeTicket } from '../holders';

export function AssignmentScreen({ route: { params } }: ScreenProps<'ChitAssignment'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { id, ticketCount, tickets } = params.chit;
  const savedUserIds = tickets.map(ticket => ticket.holderUserId);
  const [holderUserIds, setHolderUserIds] = useState(savedUserIds);
  const [searchText, setSearchText] = useState('');
  const assignTickets = useAssignTickets(useActiveMembership().orgId, id);
  const { submit, ...submission } = useSubmission(async () => {
    await assignTickets.mutateAsync(holderUserIds);
    toast.showSuccess(t('chits.assign.done'));
  });
  const ticketCounts = countBy(holderUserIds);
  const isFull = holderUserIds.length >= ticketCount;
  // A deactivated holder stays listed, so that their tickets can be removed.
  const members = [...useDirectory().values()].filter(
    ({ userId, name, status }) =>
      (status === 'active' || userId in ticketCounts) && name.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  const unassignedUserIds = members.map(member => member.userId).filter(userId => !(userId in ticketCounts));

  return (
    <Screen
      header={<Header title={t('chits.assign.open')} />}
      footer={
        <>
          <Text variant="label" aria-live="polite">
            {t('chits.assignedProgress', { done: holderUserIds.length, total: ticketCount })}
          </Text>
          <ProgressBar fraction={holderUserIds.length / ticketCount} />
          <SubmitFooter submission={submission} label={t('chits.assign.submit')} onPress={submit} />
        </>
      }
    >
      <PagedList
        query={toLocalQuery(members)}
        items={members}
        getKey={member => member.userId}
        renderItem={member => (
          <HolderRow
            member={member}
            ticketCount={ticketCounts[member.userId] ?? 0}
            canAdd={!isFull && member.status === 'active'}
            onAdd={() => setHolderUserIds(userIds => [...userIds, member.userId].slice(0, ticketCount))}
            onRemove={() => setHolderUserIds(userIds => removeTicket(userIds, member.userId))}
          />
        )}
        header={
          <>
            <SearchField label={t('organizations.searchMembers')} value={searchText} onChangeText={setSearchText} />
            <Button
              variant="tonal"
              icon="account-multiple-plus-outline"
              label={t('chits.assign.oneEach')}
              isDisabled={isFull || unassignedUserIds.length === 0}
              onPress={() => setHolderUserIds(userIds => assignOneEach(userIds, unassignedUserIds, ticketCount))}
            />
          </>
        }
        empty={{ icon: 'account-search-outline', title: t('organizations.noMatch'), message: t('chits.assign.empty') }}
      />
      <DiscardGuard isDirty={holderUserIds.join() !== savedUserIds.join()} isSaved={submission.isSaved} />
    </Screen>
  );
}
