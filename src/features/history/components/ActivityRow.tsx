import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { ActivityEntry } from '../../../api';
import { sizes, spacing } from '../../../theme';
import { Column, Icon, IconTile, Text, Touchable, useFormat, useIsLargeText } from '../../../ui';
import { describeActivity } from '../describeActivity';
import { getRecordOpener } from '../getRecordOpener';

/** Unlike an `ItemRow`, it never truncates its sentence. */
export function ActivityRow({ entry }: { entry: ActivityEntry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const openRecord = getRecordOpener(useNavigation(), entry);
  const { sentence, details, icon, tone } = describeActivity(t, format, entry);
  return (
    <Body disabled={!openRecord} onPress={openRecord}>
      {!isLargeText && <IconTile name={icon} tone={tone} />}
      <Column $fill>
        <Text font="medium">{sentence}</Text>
        <Text variant="secondary" color="secondaryText">
          {[...details, format.formatTime(entry.createdAt)].join('\n')}
        </Text>
      </Column>
      {openRecord && <Icon name="chevron-right" color="secondaryText" />}
    </Body>
  );
}

const Body = styled(Touchable)`
  min-height: ${sizes.row}px;
  padding: ${spacing.md}px ${spacing.sm}px ${spacing.md}px ${spacing.lg}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;
