import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { DirectoryEntry } from '../../../api';
import { spacing } from '../../../theme';
import { IconButton, ItemRow, Row, Text, useIsLargeText } from '../../../ui';

interface HolderRowProps {
  member: DirectoryEntry;
  ticketCount: number;
  canAdd: boolean;
  onAdd(): void;
  onRemove(): void;
}

export function HolderRow({ member, ticketCount, canAdd, onAdd, onRemove }: HolderRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { name, memberNumber } = member;
  const stepper = (
    <Row $gap="sm">
      {ticketCount > 0 && (
        <>
          <IconButton icon="minus" label={t('chits.assign.remove', { name })} onPress={onRemove} />
          <Text variant="section">{ticketCount}</Text>
        </>
      )}
      <IconButton
        icon="plus"
        color="primary"
        label={t('chits.assign.add', { name })}
        isDisabled={!canAdd}
        onPress={onAdd}
      />
    </Row>
  );
  return (
    <>
      <ItemRow
        title={name}
        subtitle={t('organizations.memberNumber', { number: memberNumber })}
        trailing={!isLargeText && stepper}
      />
      {isLargeText && <StepperLine>{stepper}</StepperLine>}
    </>
  );
}

const StepperLine = styled.View`
  padding: 0px ${spacing.lg}px ${spacing.md}px;
  align-items: flex-end;
`;
