import { useNavigation } from '@react-navigation/native';
import { type ComponentRef, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import type { ScreenProps } from '../../../lib/routes';
import { useIsConnected } from '../../../lib/useIsConnected';
import { useActiveMembership } from '../../../session';
import { getItemError } from '../../../sync';
import { spacing } from '../../../theme';
import {
  Button,
  Card,
  Dialog,
  ErrorNotice,
  Header,
  ImagePreview,
  LinkButton,
  MissingData,
  Notice,
  Pill,
  QueryView,
  Row,
  Screen,
  StaleDataNotice,
  Text,
  useRefreshControl,
} from '../../../ui';
import { type InboxId, useCloseTicket } from '../api';
import { MessageBubble } from '../components/MessageBubble';
import { ReplyComposer } from '../components/ReplyComposer';
import { getCounterpartName, getTicketPill } from '../describeTicket';
import { useConversation } from '../useConversation';

export function OwnTicketScreen({ route: { params } }: ScreenProps<'Ticket'>): ReactElement {
  return <Conversation inboxId={null} ticketId={params.ticketId} />;
}

export function InboxTicketScreen({ route: { params } }: ScreenProps<'InboxTicket'>): ReactElement {
  return <Conversation inboxId={useActiveMembership().orgId} ticketId={params.ticketId} />;
}

function Conversation({ inboxId, ticketId }: { inboxId: InboxId; ticketId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isConnected = useIsConnected();
  const { query, ticket, messages, screenshot, isComplete } = useConversation(inboxId, ticketId);
  const closeTicket = useCloseTicket(inboxId);
  const refreshControl = useRefreshControl(query.refetch);
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isClosing, setIsClosing] = useState(false);
  if (!ticket) {
    return (
      <Screen header={<Header title={t('support.title')} />}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }

  const isInbox = inboxId !== null;
  const isClosed = ticket.status === 'closed';
  const refusal = ticket.unsentItem?.isFailed ? getItemError(ticket.unsentItem) : null;
  const scrollToEnd = (): void => scrollView.current?.scrollToEnd({ animated: false });
  const footer = (
    <>
      {isClosed && <Notice tone="neutral" message={t('support.ticket.closed')} />}
      {isClosed && !isInbox && (
        <Button variant="tonal" label={t('support.newTicket')} onPress={() => navigation.navigate('NewTicket')} />
      )}
      <ReplyComposer inboxId={inboxId} ticket={ticket} />
    </>
  );
  return (
    <Screen header={<Header title={getCounterpartName(t, ticket, isInbox)} />} footer={footer}>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onLayout={scrollToEnd}
        onContentSizeChange={scrollToEnd}
      >
        <Content>
          <StaleDataNotice query={query} />
          <Card $gap="sm">
            <Text variant="section" role="heading">
              {ticket.subject}
            </Text>
            <Row $wrap $gap="sm" $justify="space-between">
              <Pill {...getTicketPill(t, ticket, isInbox)} />
              {/* Closing first would make the server refuse an unsent reply. */}
              {!isClosed && !ticket.unsentItem && (
                <LinkButton label={t('support.ticket.close')} onPress={() => setIsClosing(true)} />
              )}
            </Row>
          </Card>
          {messages.map((message, index) => (
            <MessageBubble key={message.id} message={message}>
              {index === 0 && screenshot && (
                <ImagePreview hasZoomIcon source={screenshot} label={t('support.screenshot')} width={112} />
              )}
            </MessageBubble>
          ))}
          {!isComplete &&
            (isConnected ? (
              <MissingData query={query} skeletonRowCount={2} />
            ) : (
              <Notice tone="info" icon="cloud-off-outline" message={t('support.ticket.repliesNotCached')} />
            ))}
          <ErrorNotice
            error={refusal}
            action={{ label: t('support.ticket.review'), onPress: () => navigation.navigate('UnsyncedItems') }}
          />
        </Content>
      </ScrollView>
      {isClosing && (
        <Dialog
          title={t('support.ticket.closeTitle')}
          message={t('support.ticket.closeMessage', { subject: ticket.subject })}
          confirmLabel={t('support.ticket.close')}
          onConfirm={() => closeTicket.mutateAsync(ticketId)}
          onClose={() => setIsClosing(false)}
        />
      )}
    </Screen>
  );
}

const Content = styled.View`
  padding: ${spacing.xs}px ${spacing.lg}px;
  gap: ${spacing.md}px;
`;
