import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton, Notice, PagedList, type QueryState, SegmentedControl } from '../../../ui';
import type { Member } from '../memberRules';
import { type RecordKind, type RecordList, useMemberRecords } from '../useMemberRecords';
import { MemberCard } from './MemberCard';
import { MemberProfile } from './MemberProfile';

type Segment = RecordKind | 'profile';

const SEGMENTS: Segment[] = ['dues', 'payments', 'attendance', 'profile'];

interface JoinedMemberProps {
  member: Member;
  query: QueryState;
  onReactivate(): void;
}

/** The detail of an active or deactivated member. One list serves every segment, so the card stays mounted. */
export function JoinedMember({ member, query, onReactivate }: JoinedMemberProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [segment, setSegment] = useState<Segment>('dues');
  const records = useMemberRecords(member.userId);
  const list: RecordList =
    segment === 'profile'
      ? {
          ...records.dues,
          query: { ...query, isFetching: false },
          items: [{ key: 'profile', element: <MemberProfile member={member} /> }],
        }
      : records[segment];
  const isMoneySegment = segment === 'dues' || segment === 'payments';

  const header = (
    <>
      <MemberCard member={member} />
      {member.status === 'deactivated' && (
        <Notice
          tone="warning"
          icon="account-off-outline"
          message={t('members.deactivate.notice')}
          action={{ label: t('members.reactivate.action'), onPress: onReactivate }}
        />
      )}
      <SegmentedControl
        label={t('members.segmentLabel')}
        choices={SEGMENTS.map(value => ({ value, label: t(`members.segment.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
    </>
  );
  return (
    <>
      <PagedList
        {...list}
        hasFloatingButton={isMoneySegment}
        query={{ ...list.query, refetch: () => Promise.all([list.query.refetch(), query.refetch()]) }}
        getKey={row => row.key}
        renderItem={row => row.element}
        header={header}
      />
      {isMoneySegment && (
        <FloatingButton
          label={t('members.recordPayment')}
          onPress={() => navigation.navigate('UploadPayment', { memberUserId: member.userId })}
        />
      )}
    </>
  );
}
