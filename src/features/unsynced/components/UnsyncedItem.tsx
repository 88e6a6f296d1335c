import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { ActiveMembershipContext } from '../../../session';
import { getItemError, type OutboxItem, useOutbox } from '../../../sync';
import { spacing } from '../../../theme';
import { Button, Column, Dialog, ErrorNotice, IconTile, ItemRow, Row, useFormat } from '../../../ui';
import { membershipsQuery } from '../../organizations';
import { useUpgradeAction } from '../../settings';
import { getSyncPill } from '../getSyncPill';

export function UnsyncedItem({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDateTime } = useFormat();
  const outbox = useOutbox();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const activeOrgId = useContext(ActiveMembershipContext)?.orgId;
  const memberships = useQuery(membershipsQuery).data;
  const otherGroupName = memberships?.find(({ orgId }) => orgId === item.orgId && orgId !== activeOrgId)?.organization
    .name;
  const isEditableHere = item.orgId === null || item.orgId === activeOrgId;
  const operation = outbox.findOperation(item);
  const { title, amountPaise } = operation?.describe(item.payload, t) ?? { title: t('unsynced.title') };
  const error = getItemError(item);
  const getUpgradeAction = useUpgradeAction();
  const isRetrying = !item.isFailed && item.attempts > 0;
  const pill = getSyncPill(t, item);
  return (
    <Column>
      <ItemRow
        title={title}
        subtitle={[otherGroupName, formatDateTime(item.createdAt), isRetrying && t('unsynced.retrying')]
          .filter(Boolean)
          .join(' · ')}
        leading={<IconTile name={item.isFailed ? 'cloud-alert-outline' : 'cloud-upload-outline'} tone={pill.tone} />}
        amount={amountPaise ? formatMoney(amountPaise) : undefined}
        status={pill}
      />
      {item.isFailed && (
        <Failure $gap="md">
          <ErrorNotice error={error} action={isEditableHere ? getUpgradeAction(error) : undefined} />
          <Row $wrap $gap="sm" $justify="flex-end">
            <Button isCompact variant="danger" label={t('common.discard')} onPress={() => setIsDiscarding(true)} />
            <Button isCompact variant="tonal" label={t('unsynced.retry')} onPress={() => outbox.retry(item.id)} />
            {operation?.openEditor && isEditableHere && (
              <Button isCompact label={t('common.edit')} onPress={() => operation.openEditor?.(navigation, item)} />
            )}
          </Row>
        </Failure>
      )}
      {isDiscarding && (
        <Dialog
          isDestructive
          title={t('unsynced.discardTitle')}
          message={t('unsynced.discardMessage', { title })}
          confirmLabel={t('common.discard')}
          onConfirm={() => outbox.discard(item.id)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Column>
  );
}

const Failure = styled(Column)`
  padding: 0px ${spacing.lg}px ${spacing.lg}px;
`;
