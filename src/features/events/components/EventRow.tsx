import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { EventSummary } from '../../../api';
import { getColor } from '../../../theme';
import { ItemRow, Text, useFormat } from '../../../ui';

export function EventRow({ event }: { event: EventSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPattern, formatTime } = useFormat();
  return (
    <ItemRow
      title={event.title}
      subtitle={`${formatTime(event.startsAt)} · ${event.place ?? t('events.goingCount', { count: event.goingCount })}`}
      leading={
        <DateTile>
          <Text variant="pill" color="primary" numberOfLines={1} allowFontScaling={false}>
            {formatPattern(event.startsAt, 'LLL').toUpperCase()}
          </Text>
          <Text variant="section" color="primary" allowFontScaling={false}>
            {formatPattern(event.startsAt, 'd')}
          </Text>
        </DateTile>
      }
      status={event.joined ? { label: t('events.going'), tone: 'success' } : null}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  );
}

const DateTile = styled.View`
  width: 46px;
  height: 50px;
  border-radius: 13px;
  background-color: ${getColor('primaryTint')};
  align-items: center;
  justify-content: center;
`;
