import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getNow } from '../../../lib/serverClock';
import { useServices } from '../../../services';
import { useActiveMembership } from '../../../session';
import { getCorrection, useOutbox, usePendingWrites } from '../../../sync';
import { Button, type ButtonProps, useToast } from '../../../ui';
import type { ListedEvent } from '../mergeWrites';
import { replyToEventOperation } from '../operations';

interface ReplyButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact'> {
  event: ListedEvent;
}

/** Joins the event, or leaves it. */
export function ReplyButton({ event, ...props }: ReplyButtonProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { orgId } = useActiveMembership();
  const outbox = useOutbox();
  const toast = useToast();
  const { id: eventId, title } = event;
  const replies = usePendingWrites(replyToEventOperation, orgId).filter(item => item.recordId === eventId);

  function sendReply(): void {
    haptics.trigger('selection');
    outbox
      .submit(replyToEventOperation, {
        orgId,
        recordId: eventId,
        payload: { orgId, eventId, title, joined: !event.joined, updatedAt: getNow().toISOString() },
        ...getCorrection(replies),
      })
      .catch(toast.showError);
  }

  return (
    <Button
      {...props}
      label={t(event.joined ? 'events.leave' : 'events.join')}
      accessibilityLabel={t(event.joined ? 'events.leaveTitled' : 'events.joinTitled', { title })}
      onPress={sendReply}
    />
  );
}
