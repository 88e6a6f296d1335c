import { useNavigation } from '@react-navigation/native';
import xor from 'lodash/xor';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { MembershipStatus, MemberSummary } from '../../../api';
import type { ScreenProps } from '../../../lib/routes';
import { spacing } from '../../../theme';
import {
  ChipGroup,
  EmptyState,
  type EmptyStateProps,
  FloatingButton,
  IconButton,
  LinkButton,
  Notice,
  PagedList,
  Row,
  Screen,
  SearchField,
  TabHeader,
  Text,
  useDebouncedValue,
} from '../../../ui';
import { SyncBadge } from '../../unsynced';
import { MAX_APPROVAL_COUNT } from '../api';
import { ApplicantButtons } from '../components/ApplicantButtons';
import { BulkApproveDialog } from '../components/BulkApproveDialog';
import { CheckRow } from '../components/CheckRow';
import { MemberDialog, type MemberDialogState } from '../components/MemberDialog';
import { MemberRow } from '../components/MemberRow';
import { describeMember } from '../describeMember';
import { useMembers } from '../useMembers';

const STATUSES: MembershipStatus[] = ['pending', 'active', 'deactivated', 'rejected'];
const EMPTY_ICONS = {
  search: 'account-search-outline',
  pending: 'account-check-outline',
  active: 'account-group-outline',
  deactivated: 'account-off-outline',
  rejected: 'account-cancel-outline',
} as const;

export function MembersScreen({ route: { params } }: ScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<MembershipStatus | undefined>(params?.status);
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [dialog, setDialog] = useState<MemberDialogState | null>(null);
  const [bulkApplicants, setBulkApplicants] = useState<MemberSummary[] | null>(null);
  useEffect(() => {
    setStatus(params?.status);
    setSearchText('');
    setSelectedIds(null);
  }, [params]);

  const search = useDebouncedValue(searchText.trim()) || undefined;
  const { query, members } = useMembers({ status, search });
  const applicants = useMembers({ status: 'pending' }).members;
  const selectedApplicants = applicants.filter(({ userId }) => selectedIds?.includes(userId));
  const isUnfiltered = !status && !search;
  const openInvite = (): void => navigation.navigate('Invite');
  const inviteAction = { label: t('members.shareCode'), onPress: openInvite };

  function changeStatus(newStatus: MembershipStatus | undefined): void {
    setStatus(newStatus);
    setSelectedIds(null);
  }

  function clearFilters(): void {
    changeStatus(undefined);
    setSearchText('');
  }

  function selectMembers(userIds: string[]): void {
    setSelectedIds(userIds.slice(0, MAX_APPROVAL_COUNT));
  }

  function getEmptyState(): EmptyStateProps {
    const key = search ? 'search' : (status ?? 'active');
    return {
      icon: EMPTY_ICONS[key],
      title: t(`members.empty.${key}.title`),
      message: t(`members.empty.${key}.message`),
      action: key === 'active' ? inviteAction : { label: t('members.showAll'), onPress: clearFilters },
    };
  }

  function renderMember(member: MemberSummary): ReactElement {
    if (selectedIds) {
      return (
        <CheckRow
          key={member.userId}
          member={member}
          subtitle={describeMember(t, member)}
          isChecked={selectedIds.includes(member.userId)}
          onPress={() => selectMembers(xor(selectedIds, [member.userId]))}
        />
      );
    }
    return (
      <>
        <MemberRow key={member.userId} member={member} isPillHidden={status === 'pending'} />
        {status === 'pending' && (
          <ButtonSlot>
            <ApplicantButtons isCompact name={member.name} onDecide={action => setDialog({ action, member })} />
          </ButtonSlot>
        )}
      </>
    );
  }

  const headerButtons = (
    <>
      <SyncBadge />
      <IconButton icon="share-variant-outline" label={t('members.invite')} onPress={openInvite} />
    </>
  );
  const listHeader = (
    <>
      <SearchField label={t('members.search')} value={searchText} onChangeText={setSearchText} />
      <ChipGroup
        label={t('members.filterLabel')}
        choices={[
          { value: undefined, label: t('common.all') },
          ...STATUSES.map(value => ({ value, label: t(`organizations.status.${value}`) })),
        ]}
        value={status}
        onChange={changeStatus}
      />
      {isUnfiltered && applicants.length > 0 && (
        <Notice
          tone="warning"
          icon="account-clock-outline"
          message={t('members.waiting', { count: applicants.length })}
          action={{ label: t('members.review'), onPress: () => changeStatus('pending') }}
        />
      )}
      {isUnfiltered && members.length === 1 && (
        <>
          <EmptyState {...getEmptyState()} />
          <Notice
            tone="info"
            icon="file-table-outline"
            message={t('memberImport.entryHint')}
            action={{ label: t('memberImport.title'), onPress: () => navigation.navigate('MemberImport') }}
          />
        </>
      )}
      {status === 'pending' && !selectedIds && members.length > 1 && (
        <Row $wrap $justify="space-between" $gap="md">
          <Text variant="label" color="secondaryText">
            {t('members.waiting', { count: applicants.length })}
          </Text>
          <LinkButton label={t('members.bulk.select')} onPress={() => selectMembers([])} />
        </Row>
      )}
      {selectedIds && (
        <Row $wrap $justify="space-between" $gap="md">
          <LinkButton
            label={t('members.bulk.selectAll')}
            onPress={() => selectMembers(members.map(member => member.userId))}
          />
          <LinkButton label={t('common.cancel')} onPress={() => setSelectedIds(null)} />
        </Row>
      )}
    </>
  );

  return (
    <Screen header={<TabHeader title={t('common.tabs.Members')} trailing={headerButtons} />}>
      <PagedList
        hasFloatingButton
        hasSeparateCards={status === 'pending' && !selectedIds}
        query={query}
        items={members}
        getKey={member => member.userId}
        renderItem={renderMember}
        header={listHeader}
        empty={getEmptyState()}
      />
      {status !== 'pending' && (
        <FloatingButton label={t('members.add.action')} onPress={() => navigation.navigate('AddMember')} />
      )}
      {selectedApplicants.length > 0 && (
        <FloatingButton
          icon="check"
          label={t('members.bulk.action', { count: selectedApplicants.length })}
          onPress={() => setBulkApplicants(selectedApplicants)}
        />
      )}
      {dialog && <MemberDialog {...dialog} onClose={() => setDialog(null)} />}
      {bulkApplicants && (
        <BulkApproveDialog
          applicants={bulkApplicants}
          onApproved={() => setSelectedIds(null)}
          onClose={() => setBulkApplicants(null)}
        />
      )}
    </Screen>
  );
}

const ButtonSlot = styled.View`
  padding: 0px ${spacing.lg}px ${spacing.md}px;
`;
