import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { getColor, radii, spacing } from '../../../theme';
import { Avatar, Column, Pill, Row, Text } from '../../../ui';
import { getEventPill } from '../describeEvent';
import type { ListedEvent } from '../mergeWrites';
import { EventRow } from './EventRow';
import { ReplyButton } from './ReplyButton';

const AVATAR_SIZE = 28;

/** A scheduled event, with who is going and Join. */
export function EventCard({ event }: { event: ListedEvent }): ReactElement {
  const { t } = useTranslation();
  const pill = getEventPill(t, event);
  return (
    <Column>
      <EventRow event={event} status={null} trailing={null} />
      <Footer $wrap $gap="sm" $justify="space-between">
        <Row $gap="sm">
          {event.goingNames.length > 0 && (
            <Row>
              {event.goingNames.map((name, index) => (
                <AvatarRing key={index} $isOverlapping={index > 0}>
                  <Avatar name={name} size={AVATAR_SIZE} />
                </AvatarRing>
              ))}
            </Row>
          )}
          <Text variant="secondary" color="secondaryText">
            {event.goingCount > 0 ? t('events.goingCount', { count: event.goingCount }) : t('events.nobodyGoing')}
          </Text>
        </Row>
        <Row $gap="sm">
          {pill && <Pill {...pill} />}
          {!event.joined && <ReplyButton isCompact variant="tonal" event={event} />}
        </Row>
      </Footer>
    </Column>
  );
}

const Footer = styled(Row)`
  min-height: 52px;
  padding: 0px ${spacing.lg}px ${spacing.md}px;
  align-content: center;
`;

const AvatarRing = styled.View<{ $isOverlapping: boolean }>`
  margin-left: ${({ $isOverlapping }) => ($isOverlapping ? -6 : -2)}px;
  border: 2px solid ${getColor('surface')};
  border-radius: ${radii.pill}px;
`;
