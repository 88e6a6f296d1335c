import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { v4 as createUuid } from 'uuid';
import type { TicketSummary } from '../../../api';
import { useOutbox } from '../../../sync';
import { sizes } from '../../../theme';
import { Button, Column, DiscardGuard, ErrorNotice, Input, Row, useSubmission } from '../../../ui';
import { type InboxId, MAX_MESSAGE_LENGTH, replyToTicketOperation } from '../api';

interface ReplyComposerProps {
  inboxId: InboxId;
  ticket: TicketSummary;
}

/** On a closed ticket it shows only while it holds text, so that a draft is not lost when the other side closes. */
export function ReplyComposer({ inboxId, ticket }: ReplyComposerProps): ReactElement | null {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const [text, setText] = useState('');
  const message = text.trim();
  const isClosed = ticket.status === 'closed';
  const { submit, isBusy, error } = useSubmission(async () => {
    // The Outbox shows the reply at once, and the field is free for the next one.
    setText('');
    const body = { id: createUuid(), message };
    const payload = { orgId: inboxId, ticketId: ticket.id, subject: ticket.subject, body };
    try {
      await outbox.submit(replyToTicketOperation, { orgId: inboxId, recordId: ticket.id, payload });
    } catch (refusal) {
      setText(nextText => `${message}\n${nextText}`.trim());
      throw refusal;
    }
  });
  if (isClosed && message === '') {
    return null;
  }
  return (
    <>
      <ErrorNotice error={error} />
      <Row $gap="sm" $align="flex-end">
        <Column $fill>
          <ReplyInput
            multiline
            label={t('support.ticket.reply')}
            placeholder={t('support.ticket.reply')}
            maxLength={MAX_MESSAGE_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </Column>
        <Button label={t('support.send')} isBusy={isBusy} isDisabled={isClosed || message === ''} onPress={submit} />
      </Row>
      <DiscardGuard isDirty={message !== ''} isSaved={false} />
    </>
  );
}

const ReplyInput = styled(Input)`
  min-height: ${sizes.touchTarget}px;
  max-height: 120px;
`;
