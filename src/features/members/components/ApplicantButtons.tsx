import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row } from '../../../ui';

interface ApplicantButtonsProps {
  name: string;
  /** For a list row. */
  isCompact?: boolean;
  onDecide(decision: 'approve' | 'reject'): void;
}

export function ApplicantButtons({ name, isCompact = false, onDecide }: ApplicantButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row $gap="md">
      <Button
        variant="danger"
        isCompact={isCompact}
        label={t('members.reject.action')}
        accessibilityLabel={t('members.reject.label', { name })}
        onPress={() => onDecide('reject')}
      />
      <Column $fill>
        <Button
          variant={isCompact ? 'tonal' : 'primary'}
          isCompact={isCompact}
          label={t('members.approve.action')}
          accessibilityLabel={t('members.approve.label', { name })}
          onPress={() => onDecide('approve')}
        />
      </Column>
    </Row>
  );
}
