import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useSession } from '../../../session';
import { radii, spacing } from '../../../theme';
import { Pill, Row, Text, useFormat, useIsLargeText } from '../../../ui';
import { getSyncPill } from '../../unsynced';
import type { Message } from '../mergeWrites';

export function MessageBubble({ message, children }: { message: Message; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isLargeText = useIsLargeText();
  const isOwn = useSession(state => state.userId) === message.authorUserId;
  const roleName = t(`support.author.${message.author}`);
  const otherName = [message.authorName, message.author !== 'requester' && roleName].filter(Boolean).join(' · ');
  return (
    <Bubble $isOwn={isOwn} $isWide={isLargeText}>
      <Text variant="label" color="primary">
        {isOwn ? t('support.author.you') : otherName || roleName}
      </Text>
      <Text selectable>{message.message}</Text>
      {children}
      <Row $wrap $gap="sm" $justify="flex-end">
        {message.unsentItem && <Pill {...getSyncPill(t, message.unsentItem)} />}
        <Text variant="caption" color="secondaryText">
          {formatDateTime(message.createdAt)}
        </Text>
      </Row>
    </Bubble>
  );
}

const Bubble = styled.View<{ $isOwn: boolean; $isWide: boolean }>`
  max-width: ${({ $isWide }) => ($isWide ? 100 : 86)}%;
  align-self: ${({ $isOwn }) => ($isOwn ? 'flex-end' : 'flex-start')};
  padding: 10px 14px;
  border: 1px solid ${({ theme, $isOwn }) => theme.colors[$isOwn ? 'primaryTint' : 'border']};
  border-radius: ${radii.card}px;
  border-bottom-left-radius: ${({ $isOwn }) => ($isOwn ? radii.card : spacing.xs)}px;
  border-bottom-right-radius: ${({ $isOwn }) => ($isOwn ? spacing.xs : radii.card)}px;
  background-color: ${({ theme, $isOwn }) => theme.colors[$isOwn ? 'primaryTint' : 'surface']};
  gap: ${spacing.xs}px;
`;
