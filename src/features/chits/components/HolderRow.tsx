import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DirectoryEntry } from '../../../api';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { IconButton, ItemRow, Row, Text } from '../../../ui';

interface HolderRowProps {
  member: DirectoryEntry;
  ticketCount: number;
  canAdd: boolean;
  onAdd(): void;
  onRemove(): void;
}

export function HolderRow({ member, ticketCount, canAdd, onAdd, onRemove }: HolderRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, memberNumber } = member;
  return (
    <ItemRow
      title={name}
      subtitle={t('organizations.memberNumber', { number: memberNumber })}
      trailing={
        <Row $gap="sm">
          {ticketCount > 0 && (
            <>
              <IconButton icon="minus" label={t('chits.assign.remove', { name })} onPress={onRemove} />
              <Text variant="section" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {ticketCount}
              </Text>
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
      }
    />
  );
}
