import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { getItemError, type OutboxItem } from '../../../sync';
import { Notice, useErrorText } from '../../../ui';
import { useDirectory } from '../../organizations';
import type { ListedEvent } from '../mergeWrites';
import { editEventOperation } from '../operations';
import { getSupersededMarksQuery, setSupersededMarks } from '../supersededMarks';
import { useEventWrites } from '../useEvents';

/** Explains an admin's decision, and the viewer's writes that did not apply. */
export function EventNotices({ event }: { event: ListedEvent }): ReactElement {
  const { t } = useTranslation();
  const { orgId, isAdmin } = useActiveMembership();
  const queryClient = useQueryClient();
  const directory = useDirectory();
  const supersededUserIds = useQuery(getSupersededMarksQuery(orgId, event.id)).data ?? [];
  const supersededNames = supersededUserIds.map(userId => directory.get(userId)?.name).join(', ');
  const { status, outboxItem } = event;
  return (
    <>
      {outboxItem?.isFailed && <RefusalNotice event={event} item={outboxItem} />}
      {supersededUserIds.length > 0 && (
        <Notice
          tone="warning"
          message={t('events.conflict.marks', { names: supersededNames })}
          action={{ label: t('common.close'), onPress: () => setSupersededMarks(queryClient, orgId, event.id, []) }}
        />
      )}
      {(status === 'rejected' || status === 'cancelled') && (
        <Notice tone="danger" title={t(`events.decision.${status}`)} message={event.reason ?? t('events.noReason')} />
      )}
      {status === 'requested' && !isAdmin && !outboxItem && (
        <Notice tone="info" message={t('events.awaitingApproval')} />
      )}
    </>
  );
}

function RefusalNotice({ event, item }: { event: ListedEvent; item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorText = useErrorText();
  const seenStatus = useEventWrites().edits.find(({ id }) => id === item.id)?.payload.body.status;

  function explainRefusal(): string {
    if (item.lastError?.code !== 'edit_conflict') {
      return getErrorText(getItemError(item));
    }
    if (item.op !== editEventOperation.name) {
      return t('events.conflict.reply');
    }
    if (event.status === 'rejected' || event.status === 'cancelled') {
      return t(`events.conflict.${event.status}`);
    }
    const isApprovedSince = seenStatus === 'requested' && event.status !== 'requested';
    return t(isApprovedSince ? 'events.conflict.approved' : 'events.conflict.edited');
  }

  return (
    <Notice
      tone="danger"
      title={t('events.conflict.title')}
      message={explainRefusal()}
      action={{ label: t('events.conflict.review'), onPress: () => navigation.navigate('UnsyncedItems') }}
    />
  );
}
